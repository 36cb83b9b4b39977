import { test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

test('the tutorial card over the Object editor', async ({ app, objectEditor, tutorialCard }) => {
  await tutorialCard.launchTutorial('first-game');
  await app.captureScreen('tutorial-hub');
  await app.tapButton('Take me there');
  await app.tapButton('New event');
  await objectEditor.closeSheet('Step');
  await app.captureScreen('tutorial-step-done');
  await app.tapButton('Next');
  await app.captureScreen('tutorial-step');
  // Only a small phone has the menu.
  if (await app.getButton('Step options').isVisible()) {
    await app.tapButton('Step options');
    await app.captureScreen('tutorial-step-menu');
    await objectEditor.closeSheet('Close');
  }
  await tutorialCard.title.tap();
  await app.captureScreen('tutorial-collapsed');
});

test('the tutorial card over the Code editor', async ({ app, tutorialCard }) => {
  await tutorialCard.launchTutorial('actions-to-code');
  await tutorialCard.skipSteps(4);
  await app.tapButton('Take me there');
  await app.captureScreen('tutorial-code');
  await app.getField('Code').tap();
  await app.captureScreen('tutorial-typing');
  await app.tapButton('Back');
  await tutorialCard.skipSteps(3);
  await app.captureScreen('tutorial-complete');
});

test('the tutorial card over the other editors', async ({ app, tutorialCard }) => {
  const { project, media } = readContentProject('tutorials/first-platformer');
  await app.launchProject(project, media);
  await tutorialCard.skipSteps(10);
  for (const noun of ['room', 'sprite', 'sound', 'background']) {
    await app.openResource(noun, project[`${noun}s`][0].name);
    await app.captureScreen(`tutorial-${noun}`);
    await app.tapButton('Back');
  }
});
