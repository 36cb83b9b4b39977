import { STARTER_SOUNDS } from '@spritefold/content/starter';
import { MAX_SOUND_BYTES } from '@spritefold/core';

import { encodeToneWav } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { describeSoundFileError } from '../SoundFileError';
import { MIN_MUSIC_DURATION_MS, SoundImporter } from '../SoundImporter';
import { synthesizeEffect } from '../synthesizeEffect';

const WMA_BYTES = Buffer.from('3026b2758e66cf11a6d900aa0062ce6c', 'hex');

let platform;
let files;
let importer;

beforeEach(async () => {
  const opened = await openTestProject();
  ({ platform, files } = opened);
  importer = new SoundImporter(platform, opened.services.temporaryFiles, files);
});

function pickFile(name, bytes) {
  platform.documentPicker.nextFiles = [{ name, bytes }];
  return importer.pickFile();
}

function encodeWavOfSize(sizeBytes) {
  return Buffer.concat([encodeToneWav()], sizeBytes);
}

it('stores the picked file unchanged', async () => {
  const { fileUri } = await pickFile('jump.wav', encodeToneWav());

  expect(Buffer.from(await files.readBytes(fileUri))).toEqual(encodeToneWav());
});

it('takes the name and the duration from the file', async () => {
  expect(await pickFile('Big jump.WAV', encodeToneWav(250))).toMatchObject({
    name: 'Big jump',
    durationMs: 250,
  });
});

it.each(['jump.mp3', 'jump'])(
  'stores WAV content named %s with the extension wav',
  async (name) => {
    const { fileUri } = await pickFile(name, encodeToneWav());

    expect(fileUri).toMatch(/\.wav$/);
  },
);

it.each([
  [MIN_MUSIC_DURATION_MS - 1, { kind: 'effect', loop: false }],
  [MIN_MUSIC_DURATION_MS, { kind: 'music', loop: true }],
])('gives a file of %d ms the settings %j', async (durationMs, expectedSettings) => {
  expect(await pickFile('sound.wav', encodeToneWav(durationMs))).toMatchObject(expectedSettings);
});

it('accepts a file of exactly MAX_SOUND_BYTES', async () => {
  const { fileUri } = await pickFile('long.wav', encodeWavOfSize(MAX_SOUND_BYTES));

  expect(await files.measureMedia([fileUri])).toBe(MAX_SOUND_BYTES);
});

it('releases the player that measured the file', async () => {
  await pickFile('jump.wav', encodeToneWav());

  expect(platform.audioDevice.players.map(({ state }) => state)).toEqual(['released']);
});

it('resolves to undefined when the user cancels', async () => {
  expect(await importer.pickFile()).toBeUndefined();
});

describe.each([
  ['a file one byte over the limit', 'soundTooLarge', encodeWavOfSize(MAX_SOUND_BYTES + 1)],
  ['an empty file', 'emptyFile', Buffer.alloc(0)],
  ['a web page', 'damagedFile', Buffer.from('<html>Not found</html>')],
  ['a WAV header with no samples', 'damagedFile', encodeToneWav().subarray(0, 44)],
  ['a format that exports lack', 'unsupportedFormat', WMA_BYTES],
  ['a format that the device lacks', 'unsupportedFormat', Buffer.from('OggS and some pages')],
])('%s', (_description, expectedCode, bytes) => {
  it(`is refused as ${expectedCode}`, async () => {
    await expect(pickFile('sound.wav', bytes)).rejects.toMatchObject({ code: expectedCode });
  });

  it('leaves no file or player behind', async () => {
    await expect(pickFile('sound.wav', bytes)).rejects.toThrow();

    expect(platform.fileSystem.listFilePaths()).toEqual([]);
    expect(platform.audioDevice.getLivePlayers()).toEqual([]);
  });
});

it('names the refused file and the formats that work', async () => {
  const message = await pickFile('song.wma', WMA_BYTES).catch(describeSoundFileError);

  expect(message).toMatch(/“song\.wma”.*MP3, WAV and M4A/);
});

it('copies a starter sound with its settings', async () => {
  const music = STARTER_SOUNDS.find(({ kind }) => kind === 'music');

  const sound = await importer.importStarterSound(music);

  expect(sound).toMatchObject({ name: music.name, kind: 'music', loop: true });
  expect(platform.fileSystem.listFilePaths()).toEqual([files.getPath(sound.fileUri)]);
});

it('stores the bytes of a synthesized effect unchanged', async () => {
  const effect = synthesizeEffect('explosion');

  const { fileUri } = await importer.importEffect(effect);

  expect(Buffer.compare(await files.readBytes(fileUri), effect.bytes)).toBe(0);
});
