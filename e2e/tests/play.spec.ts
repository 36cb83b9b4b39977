import { buildAction, buildCodeEvent, buildSound } from '@spritefold/core/test';

import { buildGameProject } from '../support/buildGameProject';
import { expect, test } from '../support/fixtures';

/** The centres of the pad's buttons on the test phone. */
const LEFT_BUTTON = { x: 56, y: 328 };
const RIGHT_BUTTON = { x: 134, y: 328 };
const SPACE_BUTTON = { x: 782, y: 322 };

function buildMusicProject() {
  return buildGameProject({
    sounds: [buildSound({ id: 'theme', kind: 'music', loop: true, durationMs: 400 })],
    room: { startCode: 'sound_play(theme)' },
  });
}

function countPlayingSounds(page) {
  return page
    .locator('audio')
    .evaluateAll((players) => players.filter(({ paused }) => !paused).length);
}

/** The screen is red while Left is held and green while Right is. Space adds blue permanently. */
function buildPadProject() {
  const drawCode = `draw_clear(make_color_rgb(
    255 * keyboard_check(vk_left), 255 * keyboard_check(vk_right), 255 * score))`;
  return buildGameProject({
    events: [
      buildCodeEvent('key', 'score = 1', { param: 'space', phase: 'pressed' }),
      buildCodeEvent('draw', drawCode),
    ],
  });
}

async function readLitChannels(play) {
  const pixel = (await play.captureFrame()).getPixel(422, 195);
  return ['red', 'green', 'blue'].filter((_, index) => pixel[index] > 128);
}

/** Returns the row widths of each area that has one shade of red. */
function findBlockFaces({ width, height, getPixel }) {
  const rowWidthsByShade = new Map();
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [red, green, blue] = getPixel(x, y);
      if (red < 40 || green > red / 2 || blue > red / 2) continue;
      if (!rowWidthsByShade.has(red)) rowWidthsByShade.set(red, new Array(height).fill(0));
      rowWidthsByShade.get(red)[y]++;
    }
  }
  return [...rowWidthsByShade.values()]
    .map((rowWidths) => rowWidths.filter(Boolean))
    .filter((rowWidths) => rowWidths.length > 10);
}

/** Without perspective a face is a parallelogram, whose row widths read the same in reverse. */
function measureAsymmetry(rowWidths) {
  return Math.max(...rowWidths.map((width, index) => width - rowWidths.at(-1 - index)));
}

test('acceptance 5: looping music repeats, and stops on Exit', async ({ app, play, page }) => {
  await app.launchProject(buildMusicProject());
  await play.startGame();

  // A looping element seeks back to its start each time it reaches the end.
  await page
    .locator('audio')
    .evaluate((player) => new Promise((resolve) => player.addEventListener('seeked', resolve)));
  expect(await countPlayingSounds(page)).toBe(1);
  await app.tapButton('Exit');

  await expect(page.locator('audio')).toHaveCount(0);
});

test('acceptance 7: a runaway loop ends in the error overlay', async ({ app, play }) => {
  await app.launchProject(buildGameProject({ events: [buildCodeEvent('step', 'while(true){}')] }));

  await app.tapButton('Play');

  const overlay = play.getErrorOverlay();
  await expect(overlay).toContainText('possible infinite loop', { timeout: 30_000 });
  await expect(overlay.getByLabel('Object: hero')).toBeVisible();
  await expect(overlay.getByLabel('Event: Step')).toBeVisible();
  await expect(overlay.getByLabel('Action: 1 · Code, line 1')).toBeVisible();
});

const BLOCK_CODE = 'draw_set_color(c_red); d3d_draw_block(220, 80, 0, 420, 280, 100)';

for (const [origin, events, startCode] of [
  ['a Draw event', [buildCodeEvent('draw', BLOCK_CODE)], ''],
  ['room start code', [buildCodeEvent('draw', '')], BLOCK_CODE],
]) {
  test(`acceptance 8: a block from ${origin} is shaded and in perspective`, async ({
    app,
    play,
  }) => {
    await app.launchProject(buildGameProject({ events, room: { is3d: true, startCode } }));

    await play.startGame();

    await expect(async () => {
      const faces = findBlockFaces(await play.captureFrame());
      expect(faces.length).toBeGreaterThanOrEqual(2);
      expect(Math.max(...faces.map(measureAsymmetry))).toBeGreaterThan(10);
    }).toPass();
  });
}

test('Left stays held while another finger taps Space', async ({ app, play, touch }) => {
  await app.launchProject(buildPadProject());
  await play.startGame();

  await touch.pressFinger(LEFT_BUTTON, 0);
  await touch.pressFinger(SPACE_BUTTON, 1);
  await touch.releaseFinger(1);

  await expect.poll(() => readLitChannels(play)).toEqual(['red', 'blue']);
});

test('another finger taps Pause while Left is held', async ({ app, play, touch }) => {
  await app.launchProject(buildPadProject());
  await play.startGame();
  await touch.pressFinger(LEFT_BUTTON, 0);

  await touch.pressFinger(app.getButton('Pause'), 1);
  await touch.releaseFinger(1);

  await expect(app.getButton('Resume')).toBeVisible();
});

test('a thumb slides from Left to Right', async ({ app, play, touch }) => {
  await app.launchProject(buildPadProject());
  await play.startGame();

  await touch.pressFinger(LEFT_BUTTON);
  await touch.moveFinger(RIGHT_BUTTON);

  await expect.poll(() => readLitChannels(play)).toEqual(['green']);
});

test('Back returns to the screen that started the game, in silence', async ({
  app,
  play,
  page,
}) => {
  await app.launchProject(buildMusicProject());
  await app.tapButton('Game settings');
  await play.startGame();
  await expect.poll(() => countPlayingSounds(page)).toBe(1);

  await app.pressBackButton();

  await expect(page.getByRole('heading', { name: 'Game settings' })).toBeVisible();
  await expect(page.locator('audio')).toHaveCount(0);
});

test('the debugger steps one tick, and shows the variables of a tapped instance', async ({
  app,
  play,
  page,
}) => {
  const actions = [buildAction('setMotion', { speed: 4, direction: 0 })];
  await app.launchProject(buildGameProject({ events: [{ kind: 'create', actions }] }));
  await play.startPausedGame();

  await page.getByRole('img', { name: 'Game', exact: true }).tap();
  await play.stepTicks(1);

  expect(await play.readVariable('x')).toBe(308);
});

test('a paused portrait game is above the debugger and its controls', async ({
  app,
  play,
  page,
}) => {
  await app.launchProject(buildGameProject({ settings: { orientation: 'portrait' } }));
  await play.startGame();

  await play.pauseGame();

  const gameBox = await page.getByRole('img', { name: 'Game', exact: true }).boundingBox();
  const resumeBox = await app.getButton('Resume').boundingBox();
  expect(resumeBox.y).toBeGreaterThan(gameBox.y + gameBox.height);
});

test('a saved value is there after the app restarts', async ({ app, play }) => {
  const startCode = 'score = load_value("runs", 0) + 1; save_value("runs", score)';
  await app.launchProject(buildGameProject({ room: { startCode } }));
  await play.startGame();
  await app.tapButton('Exit');
  await app.restartApp();
  await app.openProject();

  await play.startGame();

  await play.pauseGame();
  await play.openTab('Game');
  expect(await play.readVariable('score')).toBe(2);
});
