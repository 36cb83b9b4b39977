import { expect, test } from '../support/fixtures';
import { ObjectEditorScreen } from '../support/ObjectEditorScreen';
import { RoomEditorScreen } from '../support/RoomEditorScreen';
import { TutorialCard } from '../support/TutorialCard';

let card;
let editor;
test.beforeEach(({ page, app }) => {
  card = new TutorialCard(page, app);
  editor = new ObjectEditorScreen(page, app);
});

/** `buttonNames` lead through the event picker. */
async function addEvent(app, page, ...buttonNames) {
  await app.tapButton('New event');
  for (const name of buttonNames) {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addAction(app, groupLabel, actionLabel) {
  await editor.getTab(`${groupLabel} actions`).tap();
  await app.tapButton(`Add ${actionLabel}`);
}

test('a step is ticked off by its edit, and no longer after Undo', async ({ app, page }) => {
  await card.launchTutorial('first-game');
  await app.tapButton('Take me there');

  await addEvent(app, page, 'Step');
  await expect(card.title).toHaveAccessibleName('Step 1 of 11, Give the fox an event, done');

  await app.tapButton('Undo');
  await expect(card.title).toHaveAccessibleName('Step 1 of 11, Give the fox an event');
});

test('the current step survives a restart', async ({ app }) => {
  await card.launchTutorial('first-game');
  await card.skipSteps(2);

  await app.restartApp();
  await app.openProject('Your first game');

  await expect(card.title).toHaveAccessibleName('Step 3 of 11, Try it out');
});

test('"Your first game" is completed by touch', async ({ app, page }) => {
  test.slow();
  const roomEditor = new RoomEditorScreen(page);
  await card.launchTutorial('first-game');

  await app.tapButton('Take me there');
  await addEvent(app, page, 'Step');
  await app.tapButton('Next');

  await addAction(app, 'Move', 'Follow finger');
  await app.chooseOption('Left and right');
  await editor.closeSheet();
  await app.tapButton('Next');

  await card.completePlayStep();

  await app.tapButton('Take me there');
  await app.tapButton('Add object');
  await editor.closeSheet('apple');
  await app.tapButton('Next');

  await app.tapButton('Take me there');
  await app.chooseOption('apple');
  for (const x of [-80, 0, 80]) await roomEditor.tapCanvas(x, -40);
  await app.tapButton('Next');

  await app.tapButton('Take me there');
  await addEvent(app, page, 'Create');
  await addAction(app, 'Move', 'Set motion');
  await app.getField('Direction').fill('270');
  await editor.closeSheet();
  await app.tapButton('Next');

  await addEvent(app, page, 'Outside room');
  await addAction(app, 'Move', 'Wrap');
  await editor.closeSheet();
  await app.tapButton('Next');

  await addEvent(app, page, 'Collision', 'fox');
  await addAction(app, 'Score', 'Score');
  await editor.closeSheet();
  await app.tapButton('Next');

  await addAction(app, 'Main', 'Play sound');
  await app.tapButton('Sound: Choose…');
  await app.tapButton('coin');
  await editor.closeSheet();
  await app.tapButton('Next');

  await addAction(app, 'Move', 'Jump to start');
  await app.tapButton('Next');

  await card.completePlayStep();

  await expect(card.title).toHaveAccessibleName('Tutorial complete, done');
});

test('"From actions to code" is completed by touch', async ({ app, page }) => {
  test.slow();
  async function completeCodeStep(eventButtonNames, code) {
    await addEvent(app, page, ...eventButtonNames);
    await addAction(app, 'Code', 'Code');
    await app.getField('Code').fill(code);
    await app.tapButton('Back');
    await app.tapButton('Next');
  }
  await card.launchTutorial('actions-to-code');

  await app.tapButton('Take me there');
  await app.tapButton('View as code');
  await editor.closeSheet('Convert to a Code action');
  await app.tapButton('Next');
  await completeCodeStep(['Create'], 'vspeed = 2');
  await card.completePlayStep();
  await completeCodeStep(['Step'], 'if (y > room_height) y = 0');
  await app.tapButton('Take me there');
  await app.getField('Code').fill('for (var i=-1; i<=1; i++) instance_create(x+i*12, y, laser)');
  await app.tapButton('Back');
  await app.tapButton('Next');
  await app.tapButton('Take me there');
  await completeCodeStep(['Tap anywhere', 'Add event'], 'fire()');
  await card.completePlayStep();
  await app.tapButton('Finish');

  await expect(card.region).toBeHidden();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the card leaves Play and the palette on screen', async ({ app, page }) => {
    await card.launchTutorial('first-game');
    await app.tapButton('Take me there');
    await addEvent(app, page, 'Step');

    await app.tapButton('Next');

    await expect(app.getButton('Play')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Add Set motion')).toBeInViewport({ ratio: 1 });
  });
});
