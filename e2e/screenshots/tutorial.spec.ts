import { test } from '../support/fixtures';

test('the tutorial card over the Object editor', async ({ app, objectEditor, tutorialCard }) => {
  await tutorialCard.launchTutorial('first-game');
  await app.captureScreen('tutorial-hub');
  await app.tapButton('Take me there');
  await app.tapButton('New event');
  await objectEditor.closeSheet('Step');
  await app.captureScreen('tutorial-step-done');
  await app.tapButton('Next');
  await app.captureScreen('tutorial-step');
  await tutorialCard.title.tap();
  await app.captureScreen('tutorial-collapsed');
});

test('the tutorial card over the Code editor', async ({ app, tutorialCard }) => {
  await tutorialCard.launchTutorial('actions-to-code');
  await tutorialCard.skipSteps(4);
  await app.tapButton('Take me there');
  await app.getField('Code').tap();
  await app.captureScreen('tutorial-typing');
  await app.tapButton('Back');
  await tutorialCard.skipSteps(3);
  await app.captureScreen('tutorial-complete');
});
