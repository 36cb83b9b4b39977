import { buildCodeEvent, buildSound } from '@spritefold/core/test';

import { buildGameProject } from '../support/buildGameProject';
import { ExportedPage } from '../support/ExportedPage';
import { expect, test as baseTest } from '../support/fixtures';

const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];
const BLACK = [0, 0, 0, 255];

const test = baseTest.extend({ game: ({ page }, use) => use(new ExportedPage(page)) });

test.use({ viewport: { width: 640, height: 360 }, isMobile: false, hasTouch: false });

/** Returns a game whose screen is green while `condition` holds, and otherwise red. */
function buildConditionProject(condition, fields = {}) {
  const events = [buildCodeEvent('draw', `draw_clear((${condition}) ? c_lime : c_red)`)];
  return buildGameProject({ events, ...fields });
}

function expectCenterColor(game, color) {
  return expect.poll(() => game.readCenterPixel()).toEqual(color);
}

test('an exported game reads the keyboard', async ({ game, page }) => {
  await game.startGame(buildConditionProject('keyboard_check(vk_space)'));
  await expectCenterColor(game, RED);

  await page.keyboard.down('Space');

  await expectCenterColor(game, GREEN);
});

test('an exported game names its keys on the start screen', async ({ game, page }) => {
  const events = [buildCodeEvent('step', 'move_platformer(4, 100, 0.5, vk_space)')];

  await game.openPage(buildGameProject({ events }));

  await expect(page.getByText('Keys: Space (jump), Left, Right')).toBeVisible();
});

test('an exported game reads the mouse in room coordinates', async ({ game, page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await game.startGame(buildConditionProject('mouse_check_button(mb_left) and mouse_x == 100'));

  await page.mouse.move(200, 50);
  await page.mouse.down();

  await expectCenterColor(game, GREEN);
});

test('an exported game follows a mouse with no button down', async ({ game, page }) => {
  await game.startGame(buildConditionProject('not mouse_check_button(mb_left) and mouse_x == 200'));

  await page.mouse.move(200, 50);

  await expectCenterColor(game, GREEN);
});

test.describe('on a touch screen', () => {
  test.use({ isMobile: true, hasTouch: true });

  test('an exported game has a pad', async ({ game, touch }) => {
    await game.startGame(buildConditionProject('keyboard_check(vk_space)'));

    await touch.pressFinger({ x: 586, y: 296 });

    await expectCenterColor(game, GREEN);
  });
});

test('an exported game is letterboxed again when the window changes size', async ({
  game,
  page,
}) => {
  await game.startGame(buildConditionProject('true'));

  await page.setViewportSize({ width: 320, height: 400 });

  await expect(async () => {
    const { getPixel } = await game.captureFrame();
    expect([getPixel(0, 109), getPixel(0, 110), getPixel(319, 289), getPixel(319, 290)]).toEqual([
      BLACK,
      GREEN,
      GREEN,
      BLACK,
    ]);
  }).toPass();
});

test('an exported game draws again after its WebGL context is lost', async ({ game, page }) => {
  await game.startGame(buildConditionProject('keyboard_check(vk_space)'));

  await page.locator('canvas').evaluate(async (canvas) => {
    const extension = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
    canvas.addEventListener('webglcontextlost', () => setTimeout(() => extension.restoreContext()));
    extension.loseContext();
    await new Promise((resolve) => canvas.addEventListener('webglcontextrestored', resolve));
  });
  await page.keyboard.down('Space');

  await expectCenterColor(game, GREEN);
});

test('an exported game keeps saved values across a reload', async ({ game, page }) => {
  const startCode = 'score = load_value("runs", 0) + 1; save_value("runs", score)';
  await game.startGame(buildConditionProject('score == 2', { room: { startCode } }));
  await expectCenterColor(game, RED);

  await page.reload();
  await game.pressPlay();

  await expectCenterColor(game, GREEN);
});

test('an exported game shows a runtime error with its location', async ({ game, page }) => {
  await game.startGame(buildGameProject({ events: [buildCodeEvent('step', 'x = helth')] }));

  await expect(page.getByText('Did you mean “health”?')).toBeVisible();
  await expect(page.getByText('hero · Step · action 1 · line 1')).toBeVisible();
});

for (const [kind, className, methodName] of [
  ['effect', 'AudioBufferSourceNode', 'start'],
  ['music', 'HTMLMediaElement', 'play'],
]) {
  test(`an exported game plays ${kind} to its end`, async ({ game, page }) => {
    const sounds = [buildSound({ id: 'tone', kind, durationMs: 100 })];
    await game.openPage(buildGameProject({ sounds, room: { startCode: 'sound_play(tone)' } }));
    await page.evaluate(
      ([name, method]) => {
        const startPlayback = window[name].prototype[method];
        window[name].prototype[method] = function () {
          this.addEventListener('ended', () => (window.hasSoundEnded = true));
          return startPlayback.call(this);
        };
      },
      [className, methodName],
    );

    await game.pressPlay();

    await expect.poll(() => page.evaluate(() => window.hasSoundEnded)).toBe(true);
  });
}
