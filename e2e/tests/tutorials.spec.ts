import { expect, test } from '../support/fixtures';

test('a step is ticked off by its edit, and no longer after Undo', async ({
  app,
  objectEditor,
  tutorialCard,
}) => {
  await tutorialCard.launchTutorial('first-game');
  await app.tapButton('Take me there');

  await objectEditor.addEvent('Step');
  await expect(tutorialCard.title).toHaveAccessibleName(
    'Step 1 of 11, Give the fox an event, done',
  );

  await app.tapButton('Undo');
  await expect(tutorialCard.title).toHaveAccessibleName('Step 1 of 11, Give the fox an event');
});

test('the current step survives a restart', async ({ app, tutorialCard }) => {
  await tutorialCard.launchTutorial('first-game');
  await tutorialCard.skipSteps(2);

  await app.restartApp();
  await app.openProject('Your first game');

  await expect(tutorialCard.title).toHaveAccessibleName('Step 3 of 11, Try it out');
});

test('a placing step scrolls the tray to its object', async ({ app, page, tutorialCard }) => {
  await tutorialCard.launchTutorial('first-platformer');
  await tutorialCard.skipSteps(10);

  await app.tapButton('Take me there');

  await expect(page.getByRole('radio', { name: 'flag', checked: true })).toBeInViewport({
    ratio: 1,
  });
});

test('"Your first game" is completed by touch', async ({
  app,
  objectEditor,
  roomEditor,
  tutorialCard,
}) => {
  test.slow();
  await tutorialCard.launchTutorial('first-game');

  await app.tapButton('Take me there');
  await objectEditor.addEvent('Step');
  await app.tapButton('Next');

  await objectEditor.addAction('Move', 'Follow finger');
  await app.chooseOption('Left and right');
  await objectEditor.closeSheet();
  await app.tapButton('Next');

  await tutorialCard.completePlayStep();

  await app.tapButton('Take me there');
  await app.tapButton('Add object');
  await objectEditor.closeSheet('apple');
  await app.tapButton('Next');

  await app.tapButton('Take me there');
  for (const x of [-80, 0, 80]) await roomEditor.tapCanvas(x, -40);
  await app.tapButton('Next');

  await app.tapButton('Take me there');
  await objectEditor.addEvent('Create');
  await objectEditor.addAction('Move', 'Set motion');
  await app.getField('Direction').fill('270');
  await objectEditor.closeSheet();
  await app.tapButton('Next');

  await objectEditor.addEvent('Outside room');
  await objectEditor.addAction('Move', 'Wrap');
  await objectEditor.closeSheet();
  await app.tapButton('Next');

  await objectEditor.addEvent('Collision', 'fox');
  await objectEditor.addAction('Score', 'Score');
  await objectEditor.closeSheet();
  await app.tapButton('Next');

  await objectEditor.addAction('Main', 'Play sound');
  await app.tapButton('Sound: Choose…');
  await app.tapButton('coin');
  await objectEditor.closeSheet();
  await app.tapButton('Next');

  await objectEditor.addAction('Move', 'Jump to start');
  await app.tapButton('Next');

  await tutorialCard.completePlayStep();

  await expect(tutorialCard.title).toHaveAccessibleName('Tutorial complete, done');
});

test('"From actions to code" is completed by touch', async ({
  app,
  objectEditor,
  tutorialCard,
}) => {
  test.slow();
  async function completeCodeStep(eventButtonNames, code) {
    await objectEditor.addEvent(...eventButtonNames);
    await objectEditor.addAction('Code', 'Code');
    await app.getField('Code').fill(code);
    await app.tapButton('Back');
    await app.tapButton('Next');
  }
  await tutorialCard.launchTutorial('actions-to-code');

  await app.tapButton('Take me there');
  await app.tapButton('View as code');
  await objectEditor.closeSheet('Convert to a Code action');
  await app.tapButton('Next');
  await completeCodeStep(['Create'], 'vspeed = 2');
  await tutorialCard.completePlayStep();
  await completeCodeStep(['Step'], 'if (y > room_height) y = 0');
  await app.tapButton('Take me there');
  await app.getField('Code').fill('for (var i=-1; i<=1; i++) instance_create(x+i*12, y, laser)');
  await app.tapButton('Back');
  await app.tapButton('Next');
  await app.tapButton('Take me there');
  await completeCodeStep(['Tap anywhere', 'Add event'], 'fire()');
  await tutorialCard.completePlayStep();
  await app.tapButton('Finish');

  await expect(tutorialCard.region).toBeHidden();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the card leaves Play and the palette on screen', async ({
    app,
    objectEditor,
    tutorialCard,
  }) => {
    await tutorialCard.launchTutorial('first-game');
    await app.tapButton('Take me there');
    await objectEditor.addEvent('Step');

    await app.tapButton('Next');

    await expect(app.getButton('Play')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Add Set motion')).toBeInViewport({ ratio: 1 });
  });
});
