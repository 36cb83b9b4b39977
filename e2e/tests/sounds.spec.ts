import { buildProject, buildSound } from '@spritefold/core/test';

import { encodeToneWav } from '../../client/test/mediaFiles';
import { expect, test } from '../support/fixtures';

async function readSounds(app) {
  return (await app.readStoredProject()).sounds;
}

function listPlayers(page) {
  return page
    .locator('audio')
    .evaluateAll((players) =>
      players.map(({ paused, volume, loop }) => ({ paused, volume, loop })),
    );
}

test.describe('adding a sound', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchProject(buildProject());
    await app.tapButton('Add sound');
  });

  test('a long file opens in the editor as music', async ({ app, page }) => {
    await app.chooseFiles('Choose a file', { 'Main thème.wav': encodeToneWav(12_000) });

    await expect(page.getByRole('radio', { name: 'Music' })).toBeChecked();
    await expect
      .poll(() => readSounds(app))
      .toMatchObject([{ name: 'Main_theme', durationMs: 12_000 }]);
  });

  test('a damaged file is refused with the formats that work', async ({ app }) => {
    await app.chooseFiles('Choose a file', { 'song.mp3': Buffer.from('<html>Not found</html>') });

    await expect(app.getText(/“song.mp3” is damaged.*MP3, WAV and M4A/)).toBeVisible();
    expect(await readSounds(app)).toEqual([]);
  });

  test('an earlier variation of an effect can be used', async ({ app }) => {
    await app.tapButton('Make an effect');
    await app.tapButton('Coin');
    await app.tapButton('Explosion');

    await app.tapButton('Previous variation');
    await app.tapButton('Use this sound');

    await expect
      .poll(() => readSounds(app))
      .toMatchObject([{ name: 'coin', fileUri: expect.stringMatching(/\.wav$/) }]);
  });

  test('a starter sound plays until it is chosen', async ({ app, page }) => {
    await app.tapButton('Starter library');
    await app.chooseOption('Music');
    await app.tapButton('Listen to Sunny meadow');
    await expect.poll(() => listPlayers(page)).toMatchObject([{ paused: false }]);

    await app.tapButton('Use Sunny meadow');

    await expect(app.getButton('Options for meadow_theme')).toBeVisible();
    await expect(page.locator('audio')).toHaveCount(0);
  });
});

test.describe('the preview of a looping sound', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchProject(buildProject({ sounds: [buildSound({ id: 'theme', loop: true })] }));
    await app.openResource('sound', 'theme');
    await app.tapButton('Play sound');
    await expect.poll(() => listPlayers(page)).toMatchObject([{ paused: false, loop: true }]);
  });

  test('follows the volume that is saved', async ({ app, page }) => {
    await page.getByRole('slider', { name: 'Volume' }).tap();

    await expect.poll(() => listPlayers(page)).toMatchObject([{ paused: false, volume: 0.5 }]);
    await expect.poll(() => readSounds(app)).toMatchObject([{ volume: 0.5 }]);
  });

  const interruptions = {
    'on leaving the editor': (app) => app.tapButton('Back'),
    'in the background': (app) => app.setBackgrounded(true),
    'before Play': (app) => app.tapButton('Play'),
  };
  for (const [description, interruptPreview] of Object.entries(interruptions)) {
    test(`stops ${description}`, async ({ app, page }) => {
      await interruptPreview(app);

      await expect(page.locator('audio')).toHaveCount(0);
    });
  }
});

test('Replace changes the audio and keeps the name and settings', async ({ app }) => {
  await app.launchProject(buildProject({ sounds: [buildSound({ id: 'theme', volume: 0.5 })] }));
  await app.openResource('sound', 'theme');

  await app.tapButton('Replace');
  await app.chooseFiles('Choose a file', { 'other.wav': encodeToneWav(2000) });

  await expect
    .poll(() => readSounds(app))
    .toMatchObject([{ name: 'theme', volume: 0.5, durationMs: 2000 }]);
});
