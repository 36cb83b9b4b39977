import { addFrames, addResource, updateResource } from '@spritefold/core';
import { buildSprite } from '@spritefold/core/test';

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
  await app.getField('Columns').fill('200');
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
  await page.getByRole('button', { name: 'Origin preset' }).tap();
  await app.captureScreen('sprite-origin');
  await app.tapButton('Close');
  await page.getByRole('button', { name: 'Collision box' }).tap();
  await app.captureScreen('sprite-collision-box');
  await app.getField('Height').fill('0');
  await app.captureScreen('sprite-collision-box-invalid');
});

test('sprites at the extremes', async ({ app }) => {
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
  await app.launchProject(
    addResource(fullProject, 'sprites', buildSprite({ id: 'empty', frames: [] }), 0),
    media,
  );

  await app.openResource('sprite', 'empty');
  await app.captureScreen('sprite-empty');
  await app.tapButton('Back');
  await app.openResource('sprite', name);
  await app.captureScreen('sprite-full');
});

test('background editor', async ({ app }) => {
  await app.launchProject(
    updateResource(project, 'rooms', project.rooms[0].id, { backgroundId: undefined }),
    media,
  );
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
