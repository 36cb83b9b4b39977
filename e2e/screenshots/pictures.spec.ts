import { addFrames, updateResource } from '@spritefold/core';
import { buildBackground, buildSprite } from '@spritefold/core/test';

import { decodePng, encodePng, encodeSolidPng } from '../../client/test/mediaFiles';
import { test } from '../support/fixtures';
import { suspendFileWrites } from '../support/packages';
import { pickPictures } from '../support/pictures';
import { readContentProject } from '../support/seeds';

const { project, media } = readContentProject('samples/platformer');
const [background] = project.backgrounds;

function findSprite(name) {
  return project.sprites.find((sprite) => sprite.name === name);
}

/** Returns a sheet with the first four frames of each named sprite in a row. */
function encodeSheet(spriteNames) {
  const rows = spriteNames.map((name) =>
    findSprite(name).frames.map(({ fileUri }) => decodePng(media[fileUri])),
  );
  return encodePng(
    4 * 32,
    rows.length * 32,
    (x, y) =>
      rows[Math.floor(y / 32)][Math.floor(x / 32)]?.getPixel(x % 32, y % 32) ?? [0, 0, 0, 0],
  );
}

function encodeLargePicture() {
  const { width, height, getPixel } = decodePng(media[background.fileUri]);
  return encodePng(width * 2, height * 2, (x, y) => getPixel(Math.floor(x / 2), Math.floor(y / 2)));
}

test('adding a sprite', async ({ app }) => {
  await app.launchProject(project, media);
  await app.tapButton('Add sprite');
  await app.captureScreen('sprite-sources');
  await app.tapButton('Starter library');
  await app.getButton('Add Fox').waitFor();
  await app.captureScreen('starter-sprites');
  await app.getField('Search the library').fill('ball');
  await app.captureScreen('starter-search');
  await app.getField('Search the library').fill('unicorn');
  await app.captureScreen('starter-no-matches');
  await app.tapButton('Close');

  await app.tapButton('Add sprite');
  const sheet = encodeSheet(['fox_run', 'fox_idle', 'fox_jump']);
  await pickPictures(app, { 'fox.png': sheet }, 'Sprite sheet');
  await app.getField('Columns').waitFor();
  await app.captureScreen('sprite-sheet');
  await app.chooseOption('Cell size');
  await app.chooseOption('Row 2');
  await app.captureScreen('sprite-sheet-one-row');
  await app.getField('Width').fill('200');
  await app.captureScreen('sprite-sheet-problem');
});

test('import messages', async ({ app, page }) => {
  await app.launchProject(project, media);
  await app.tapButton('Add sprite');
  await pickPictures(app, { 'banner.png': encodeSolidPng({ width: 4097, height: 300 }) });
  await app.getButton('Shrink').waitFor();
  await app.captureScreen('picture-over-limit');
  await app.tapButton('Cancel');

  await app.tapButton('Add sprite');
  await pickPictures(app, {
    'holiday.png': encodeLargePicture(),
    'notes.png': 'plain text, not a picture',
  });
  await app.getButton('Shrink').waitFor();
  await app.captureScreen('picture-large');
  const resumeWrites = await suspendFileWrites(page, '.png');
  await app.tapButton('Shrink');
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('picture-progress', { isLoadingState: true });
  await resumeWrites();
  await app.getButton('OK').waitFor();
  await app.captureScreen('picture-damaged');
  await app.tapButton('OK');
  await app.captureScreen('sprite-unused');

  await app.tapButton('Add frames');
  const emptyFiles = Array.from({ length: 12 }, (_, index) => [
    `the_fox_that_runs_through_the_meadow_at_dawn_${index + 1}.png`,
    '',
  ]);
  await pickPictures(app, Object.fromEntries(emptyFiles));
  await app.getButton('OK').waitFor();
  await app.captureScreen('picture-all-damaged');
  await app.tapButton('OK');

  await app.setDeviceState({ isPhotoAccessDenied: true });
  await app.tapButton('Add frames');
  await app.tapButton('Photos');
  await app.getButton('Open settings').waitFor();
  await app.captureScreen('picture-access-refused');
});

test('sprite editor', async ({ app, page, touch }) => {
  await app.launchProject(project, media);
  await app.openResource('sprite', 'fox_run');
  await app.captureScreen('sprite-editor');

  await touch.pressFinger(page.getByRole('radio', { name: 'Frame 1' }));
  await touch.holdFingers();
  const { x, y } = await page.getByRole('radio', { name: 'Frame 2' }).boundingBox();
  await touch.moveFinger({ x: x + 52, y: y + 40 });
  await app.captureScreen('sprite-frame-drag');
  await touch.cancelTouches();

  await app.tapButton('More frame options');
  await app.captureScreen('sprite-frame-menu');
  await app.tapButton('Close');
  await page.getByRole('button', { name: 'Used by' }).scrollIntoViewIfNeeded();
  await app.captureScreen('sprite-settings');
  await page.getByRole('button', { name: 'Origin preset' }).tap();
  await app.captureScreen('sprite-origin');
  await app.tapButton('Close');
  await page.getByRole('button', { name: 'Collision box' }).tap();
  await app.captureScreen('sprite-collision-box');
  await app.getField('Height').fill('0');
  await app.captureScreen('sprite-collision-box-invalid');
});

test('sprites that are empty, damaged or full', async ({ app }) => {
  const { id, frames } = findSprite('fox_run');
  const name = 'the_fox_that_runs_through_the_meadow_at_dawn';
  const allFrames = project.sprites.flatMap((sprite) => sprite.frames).reverse();
  const addedFrames = Array.from(
    { length: 256 - frames.length },
    (_, index) => allFrames[(index * 5) % allFrames.length],
  );
  const fullProject = updateResource(addFrames(project, id, addedFrames, 1), 'sprites', id, {
    name,
  });
  const addedSprites = [buildSprite({ id: 'empty', frames: [] }), buildSprite({ id: 'damaged' })];
  await app.launchProject(
    { ...fullProject, sprites: [...addedSprites, ...fullProject.sprites] },
    { ...media, 'media/damaged.png': Buffer.from('damaged') },
  );

  await app.openResource('sprite', 'empty');
  await app.captureScreen('sprite-empty');
  await app.tapButton('Back');
  await app.openResource('sprite', 'damaged');
  await app.captureScreen('sprite-damaged');
  await app.tapButton('Back');
  await app.openResource('sprite', name);
  await app.captureScreen('sprite-full');
  await app.tapButton('Add frames');
  await app.captureScreen('sprite-frame-limit');
});

test('background editor', async ({ app }) => {
  const backgrounds = [buildBackground({ id: 'damaged' }), ...project.backgrounds];
  await app.launchProject(
    updateResource({ ...project, backgrounds }, 'rooms', project.rooms[0].id, {
      backgroundId: undefined,
    }),
    { ...media, 'media/damaged.png': Buffer.from('damaged') },
  );
  await app.openResource('background', 'damaged');
  await app.captureScreen('background-damaged');
  await app.tapButton('Back');

  await app.tapButton('Add background');
  await app.captureScreen('background-sources');
  await app.tapButton('Starter library');
  await app.getButton('Add Sky').waitFor();
  await app.captureScreen('starter-backgrounds');
  await app.tapButton('Add Sky');
  await app.getButton('Use this one').waitFor();
  await app.captureScreen('background-unused');
  await app.tapButton('Use this one');
  await app.getField('Horizontal speed').fill('-1.5');
  await app.tapButton('Hide keyboard');
  await app.captureScreen('background-editor');
});
