import { buildProject } from '@spritefold/core/test';

import { encodeToneWav } from '../../client/test/mediaFiles';
import { test } from '../support/fixtures';
import { suspendFileWrites } from '../support/packages';
import { readContentProject } from '../support/seeds';

test('adding a sound', async ({ app, page }) => {
  await app.launchProject(buildProject());
  await app.tapButton('Add sound');
  await app.captureScreen('sound-sources');
  await app.chooseFiles('Choose a file', { 'song.wma': Buffer.from('3026b2758e66cf11', 'hex') });
  await app.getButton('OK').waitFor();
  await app.captureScreen('sound-refused');
  await app.tapButton('OK');

  await app.tapButton('Starter library');
  await app.captureScreen('sound-library');
  await app.chooseOption('Music');
  await app.tapButton('Listen to Star chase');
  await app.captureScreen('sound-library-playing');
  await app.tapButton('Close');

  await app.tapButton('Add sound');
  await app.tapButton('Make an effect');
  await app.captureScreen('sound-effect-empty');
  await app.tapButton('Coin');
  await app.tapButton('Explosion');
  await app.captureScreen('sound-effect');
  await app.tapButton('Use this sound');
  await app.getButton('Play sound').waitFor();
  await app.captureScreen('sound-editor');

  await app.tapButton('Replace');
  const resumeWrites = await suspendFileWrites(page, '.wav');
  await app.chooseFiles('Choose a file', { 'boom.wav': encodeToneWav() });
  await app.captureScreen('sound-importing', { isLoadingState: true });
  await resumeWrites();
  await app.getText('Sound replaced').waitFor();
  await app.captureScreen('sound-replaced');
});

test('playing music', async ({ app }) => {
  const { project, media } = readContentProject('samples/platformer');
  await app.launchProject(project, media);
  await app.tapButton('See all sounds');
  await app.getText('meadow_theme').tap();
  await app.tapButton('Play sound');
  await app.getText(/^0:0[2-9]$/).waitFor();
  await app.captureScreen('sound-editor-playing');
});
