import { buildProject } from '@spritefold/core/test';

import { encodePng, encodeSolidPng } from '../../client/test/mediaFiles';
import { expect, test } from '../support/fixtures';
import { getSliderPoint, pickPictures, readDisplayedColor } from '../support/pictures';

const COLORS = [
  [255, 0, 0, 255],
  [0, 255, 0, 255],
  [0, 0, 255, 255],
];
const [RED_PNG, GREEN_PNG, BLUE_PNG] = COLORS.map((color) => encodeSolidPng({ color }));

test.beforeEach(async ({ app }) => {
  await app.launchProject(buildProject());
  await app.tapButton('Add sprite');
});

/** Resolves once the frame counter has shown `frameCount` different texts, to those texts. */
function collectCounterTexts(app, frameCount) {
  return app.getText(/^\d+\/\d+$/).evaluate(
    (counter, expectedCount) =>
      new Promise((resolve) => {
        const texts = new Set();
        new MutationObserver(() => {
          if (texts.add(counter.textContent).size === expectedCount) resolve([...texts].sort());
        }).observe(counter, { subtree: true, childList: true, characterData: true });
      }),
    frameCount,
  );
}

test('acceptance 2: three images make an animated sprite that survives a restart', async ({
  app,
  page,
  touch,
}) => {
  await pickPictures(app, {
    'walk10.png': BLUE_PNG,
    'walk2.png': GREEN_PNG,
    'walk1.png': RED_PNG,
  });
  const slider = page.getByRole('slider', { name: 'Frames per second' });
  await touch.dragFinger(slider, await getSliderPoint(slider, 10 / 60));

  await expect(slider).toHaveAttribute('aria-valuetext', '10');
  expect(await collectCounterTexts(app, 3)).toEqual(['1/3', '2/3', '3/3']);

  await app.restartApp();
  await app.openProject();
  await app.openResource('sprite', 'walk');
  await expect(slider).toHaveAttribute('aria-valuetext', '10');
  for (const [index, color] of COLORS.entries()) {
    await app.chooseOption(`Frame ${index + 1}`);
    await expect.poll(() => readDisplayedColor(page, 'Sprite preview', 0.4, 0.3)).toEqual(color);
  }
});

test('a damaged picture is named, and the intact ones are added', async ({ app, page }) => {
  const damagedPng = GREEN_PNG.subarray(0, GREEN_PNG.length / 2);
  await pickPictures(app, { 'a1.png': RED_PNG, 'a2.png': damagedPng, 'a3.png': BLUE_PNG });

  await expect(page.getByRole('dialog', { name: '2 of 3 pictures added' })).toContainText(
    '“a2.png” is damaged.',
  );
  await app.tapButton('OK');
  await expect(app.getText('32 × 32 · 2 frames')).toBeVisible();
});

test('a picture over the size limit gets the limit, and cannot be kept', async ({ app }) => {
  await pickPictures(app, { 'banner.png': encodeSolidPng({ width: 4097 }) });

  await expect(app.getText('A picture can be up to 4096 × 4096 pixels.')).toBeVisible();
  await expect(app.getButton('Keep original')).toBeHidden();
  await app.tapButton('Cancel');
  await expect(app.getButton('Add sprite')).toBeVisible();
  expect((await app.readStoredProject()).sprites).toEqual([]);
});

test('a picture at the size limit is offered at sprite size, and can be kept', async ({ app }) => {
  await pickPictures(app, { 'banner.png': encodeSolidPng({ width: 4096, height: 128 }) });

  await expect(app.getText('Shrink it to 96 × 3?')).toBeVisible();
  await app.tapButton('Keep original');
  await expect(app.getText('4096 × 128 · 1 frame')).toBeVisible();
});

test('refused photo access offers the system settings', async ({ app, page }) => {
  await app.setDeviceState({ isPhotoAccessDenied: true });
  await app.tapButton('Photos');

  await expect(page.getByRole('dialog', { name: 'Allow access to your photos' })).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('full storage is explained, and no sprite is added', async ({ app }) => {
  await app.tapButton('Starter library');
  await app.setDeviceState({ isStorageFull: true });
  await app.tapButton('Add Fox');

  await expect(app.getText('Check that your phone has free space')).toBeVisible();
  expect((await app.readStoredProject()).sprites).toEqual([]);
});

test('a sprite is found in the starter library by searching', async ({ app }) => {
  await app.tapButton('Starter library');
  await app.getField('Search the library').fill('running FOX');
  await expect(app.getButton('Add Slime')).toBeHidden();
  await app.tapButton('Add Fox running');

  await expect(app.getButton('Options for fox_run')).toBeVisible();
});

test('a sprite sheet is cut by a typed cell size, without its empty cells', async ({ app }) => {
  const sheet = encodePng(48, 32, (x, y) => (x < 32 || y < 16 ? COLORS[0] : [0, 0, 0, 0]));
  await pickPictures(app, { 'sheet.png': sheet }, 'Sprite sheet');
  await app.chooseOption('Cell size');
  await app.getField('Width').fill('8');
  await app.tapButton('Add 10 frames of 8 × 16');

  await expect(app.getText('8 × 16 · 10 frames')).toBeVisible();
});
