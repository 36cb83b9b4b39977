import { test } from '../support/fixtures';
import { ObjectEditorScreen } from '../support/ObjectEditorScreen';
import { TutorialCard } from '../support/TutorialCard';

test('the tutorial card over the Object editor', async ({ app, page }) => {
  const card = new TutorialCard(page, app);
  await card.launchTutorial('first-game');
  await app.captureScreen('tutorial-hub');
  await app.tapButton('Take me there');
  await app.tapButton('New event');
  await new ObjectEditorScreen(page, app).closeSheet('Step');
  await app.captureScreen('tutorial-step-done');
  await app.tapButton('Next');
  await app.captureScreen('tutorial-step');
  await card.title.tap();
  await app.captureScreen('tutorial-collapsed');
});

test('the tutorial card over the Code editor', async ({ app, page }) => {
  const card = new TutorialCard(page, app);
  await card.launchTutorial('actions-to-code');
  await card.skipSteps(4);
  await app.tapButton('Take me there');
  await app.getField('Code').tap();
  await app.captureScreen('tutorial-typing');
  await app.tapButton('Back');
  await card.skipSteps(3);
  await app.captureScreen('tutorial-complete');
});
