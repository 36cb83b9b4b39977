import { MAX_FRAME_COUNT } from '@spritefold/core';
import { buildBackground, buildFrame, buildProject, buildSprite } from '@spritefold/core/test';

import { encodePng, encodeSolidPng } from '../../client/test/mediaFiles';
import { expect, test } from '../support/fixtures';
import { pickPictures, readDisplayedColor } from '../support/pictures';
import { getPoint } from '../support/TouchScreen';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

/** Opens a sprite that has a frame for each character of `fileNames`. */
async function launchSprite(app, fileNames) {
  const frames = [...fileNames].map((name, order) =>
    buildFrame({ fileUri: `media/${name}.png`, order }),
  );
  await app.launchProject(buildProject({ sprites: [buildSprite({ frames })] }));
  await app.openResource('sprite', 'sprite1');
}

async function readSprite(app) {
  return (await app.readStoredProject()).sprites[0];
}

async function readFileNames(app) {
  return (await readSprite(app)).frames.map(({ fileUri }) => fileUri.at('media/'.length)).join('');
}

function getFrame(page, frameNumber) {
  return page.getByRole('radio', { name: `Frame ${frameNumber}`, exact: true });
}

test.describe('the Sprite editor', () => {
  test('applies only the second of a cancelled and a completed frame drag', async ({
    app,
    page,
    touch,
  }) => {
    await launchSprite(app, 'abc');

    const firstPoint = await getPoint(getFrame(page, 1));
    await touch.pressFinger(getFrame(page, 2));
    await touch.holdFingers();
    await touch.moveFinger(firstPoint);
    await touch.cancelTouches();
    await touch.dragFinger(getFrame(page, 1), getFrame(page, 3), { isLongPress: true });

    await expect.poll(() => readFileNames(app)).toBe('bca');
  });

  test('scrolls a long strip on a swipe, and reorders nothing', async ({ app, page, touch }) => {
    await launchSprite(app, 'abcdefgh');

    await touch.dragFinger(getFrame(page, 4), getFrame(page, 1));

    await expect(getFrame(page, 6)).toBeInViewport();
    expect(await readFileNames(app)).toBe('abcdefgh');
  });

  test('scrolls while a frame is held at the edge', async ({ app, page, touch }) => {
    await launchSprite(app, 'a'.padEnd(40, 'b'));
    const edgePoint = await getPoint(app.getButton('Add frames'));

    await touch.pressFinger(getFrame(page, 1));
    await touch.holdFingers();
    await touch.moveFinger(edgePoint);
    await expect(getFrame(page, 40)).toBeInViewport({ ratio: 1 });
    await expect(getFrame(page, 1)).toBeInViewport({ ratio: 1 });
    await touch.releaseFinger();

    await expect.poll(() => readFileNames(app)).toBe('a'.padStart(40, 'b'));
  });

  test('explains the limit instead of adding to a full sprite', async ({ app }) => {
    await launchSprite(app, 'a'.repeat(MAX_FRAME_COUNT - 1));

    await app.tapButton('Duplicate frame');
    await app.tapButton('Add frames');

    await expect(app.getText('A sprite can have up to 256 frames.')).toBeVisible();
    expect((await readSprite(app)).frames).toHaveLength(MAX_FRAME_COUNT);
  });

  test('replaces a frame with its slices', async ({ app }) => {
    await launchSprite(app, 'ab');

    await app.tapButton('More frame options');
    await app.tapButton('Cut into frames');
    await app.getField('Columns').fill('2');
    await app.tapButton('Add 2 frames of 16 × 32');

    await expect(app.getText('3 frames')).toBeVisible();
    expect((await readSprite(app)).frames.map(({ width }) => width)).toEqual([16, 16, 32]);
  });

  test('unmounts its preview while the pixel editor covers it', async ({ app, page }) => {
    await launchSprite(app, 'a');
    await page.getByLabel('Sprite preview').waitFor();

    await app.tapButton('Edit frame');

    await expect(page.getByLabel('Sprite preview')).not.toBeAttached();
  });

  test('drags the origin in one undo step', async ({ app, page, touch }) => {
    await launchSprite(app, 'a');

    await touch.dragFinger(page.getByLabel('Origin handle'), page.getByLabel('Sprite preview'));
    await expect.poll(() => readSprite(app)).toMatchObject({ originX: 16, originY: 16 });

    await app.tapButton('Undo');
    await expect(app.getButton('Origin preset: Top left')).toBeVisible();
  });

  test('resizes the collision box by a corner', async ({ app, page, touch }) => {
    await launchSprite(app, 'a');

    await app.tapButton('Collision box: Whole picture');
    await touch.dragFinger(
      page.getByLabel('Bottom right corner'),
      page.getByRole('dialog').getByLabel('Sprite preview'),
    );

    const collisionBox = { x: 0, y: 0, width: 16, height: 16 };
    await expect.poll(() => readSprite(app)).toMatchObject({ collisionBox });
  });
});

test.describe('the Background editor', () => {
  // The room is 640 wide, and the picture half of that: red on the left, blue on the right.
  test.beforeEach(async ({ app }) => {
    const bytes = encodePng(320, 8, (x) => (x < 160 ? RED : BLUE));
    await app.launchProject(buildProject({ backgrounds: [buildBackground()] }), {
      'media/background1.png': bytes,
    });
    await app.openResource('background', 'background1');
  });

  function readPreviewColor(page) {
    return readDisplayedColor(page, 'Background preview', 0.4, 0.5);
  }

  test('previews and stores tiling', async ({ app, page }) => {
    await expect.poll(() => readPreviewColor(page)).toEqual(RED);

    await app.chooseOption('Tile');

    await expect.poll(() => readPreviewColor(page)).toEqual(BLUE);
    expect((await app.readStoredProject()).backgrounds[0].tile).toBe(true);
  });

  test('previews a replaced picture', async ({ app, page }) => {
    await app.tapButton('Replace picture');
    await pickPictures(app, { 'sea.png': encodeSolidPng({ color: BLUE }) });

    await expect.poll(() => readPreviewColor(page)).toEqual(BLUE);
  });

  test('stores a vertical speed', async ({ app }) => {
    await app.getField('Vertical speed').fill('2');

    await expect.poll(async () => (await app.readStoredProject()).backgrounds[0].vSpeed).toBe(2);
  });

  test('previews and stores a scroll speed', async ({ app, page }) => {
    await app.getField('Horizontal speed').fill('-1,5');

    await expect.poll(() => readPreviewColor(page)).toEqual(BLUE);
    expect((await app.readStoredProject()).backgrounds[0].hSpeed).toBe(-1.5);
  });
});

test('Add background makes a background from a picked picture', async ({ app, page }) => {
  await app.launchProject(buildProject());
  await app.tapButton('Add background');

  await pickPictures(app, { 'sea.png': encodeSolidPng({ color: BLUE }) });

  await expect.poll(() => readDisplayedColor(page, 'Background preview', 0.4, 0.5)).toEqual(BLUE);
});
