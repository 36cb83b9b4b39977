import { addResource, BYTES_PER_MEGABYTE, renameProject, updateResource } from '@spritefold/core';
import {
  buildCodeEvent,
  buildObject,
  buildScript,
  buildSound,
  buildZip,
} from '@spritefold/core/test';

import { test } from '../support/fixtures';
import { pickPackage, suspendFileWrites, VERSION_1_PACKAGE } from '../support/packages';
import { readContentProject } from '../support/seeds';

const { project, media } = readContentProject('samples/platformer');

// Building a whole sample takes long on a busy machine.
test.use({ actionTimeout: 60_000 });

test('exporting', async ({ app, page }) => {
  await app.launchProject(project, media);
  await app.tapButton('Export');
  await app.getButton('Share').waitFor();
  await app.captureScreen('export-ready');

  const resumeWrites = await suspendFileWrites(page, '.html');
  await app.chooseOption('Single web page');
  await app.getButton('Cancel').waitFor();
  await app.captureScreen('export-building');
  await app.tapButton('Cancel');
  await app.captureScreen('export-cancelled');

  await resumeWrites();
  await app.setDeviceState({ isStorageFull: true });
  await app.tapButton('Start again');
  await app.getButton('Retry').waitFor();
  await app.captureScreen('export-failed');
});

test('exporting a game with problems and a long name', async ({ app }) => {
  const boss = buildObject({
    id: 'boss',
    spriteId: project.sprites[0].id,
    events: [buildCodeEvent('step', 'x = ;')],
  });
  let brokenProject = renameProject(
    project,
    'The Remarkable Adventures of a Very Small Fox in the Meadow',
  );
  brokenProject = addResource(brokenProject, 'objects', boss);
  brokenProject = updateResource(brokenProject, 'rooms', project.rooms[1].id, {
    startCode: 'if (',
  });
  for (const id of ['spawn_wave', 'add_bonus']) {
    brokenProject = addResource(brokenProject, 'scripts', buildScript({ id, code: 'name = "Fox' }));
  }
  await app.launchProject(brokenProject, media);
  await app.tapButton('Export');
  await app.getButton('Share').waitFor();
  await app.captureScreen('export-problems');
});

test('exporting a game too large for one page', async ({ app }) => {
  const sounds = ['rain', 'wind'].map((id) => buildSound({ id }));
  const largeFiles = sounds.map(({ fileUri }) => [fileUri, Buffer.alloc(13 * BYTES_PER_MEGABYTE)]);
  await app.launchProject(
    { ...project, sounds: [...project.sounds, ...sounds] },
    { ...media, ...Object.fromEntries(largeFiles) },
  );
  await app.tapButton('Export');
  await app.getText('Upload this game to a website').waitFor();
  await app.captureScreen('export-large');
});

test('importing', async ({ app, page }) => {
  await app.launchApp();
  const resumeWrites = await suspendFileWrites(page, '.wav');
  await pickPackage(app, VERSION_1_PACKAGE);
  await page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
  await app.captureScreen('import-progress');

  await resumeWrites();
  await app.getButton('Open Fox Run').waitFor();
  await pickPackage(app, VERSION_1_PACKAGE);
  await app.getButton('Open Fox Run (2)').locator('img').waitFor();
  await app.captureScreen('import-finished');

  const editedJson = JSON.stringify({ ...project, sprites: [] });
  await pickPackage(app, await buildZip({ 'project.json': editedJson }));
  await app.getButton('OK').waitFor();
  await app.captureScreen('import-refused');
});
