import { waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../test/createFakePlatform';
import { encodeToneWav } from '../../../../test/mediaFiles';
import { TemporaryFiles } from '../../files/TemporaryFiles';
import { SoundPreview } from '../SoundPreview';

const PATH = '/documents/tone.wav';

let audioDevice;
let fileSystem;
let preview;

beforeEach(async () => {
  ({ audioDevice, fileSystem } = await createFakePlatform());
  await fileSystem.writeFile(PATH, encodeToneWav());
  preview = new SoundPreview(audioDevice, new TemporaryFiles(fileSystem));
});

async function waitForPlayer() {
  await waitFor(() => expect(audioDevice.getPlayingPlayers()).toHaveLength(1));
  return audioDevice.getPlayingPlayers()[0];
}

it('plays with the settings that were set before', async () => {
  preview.setSettings({ volume: 0.4, loop: true });

  preview.playFile(PATH);

  expect(await waitForPlayer()).toMatchObject({ volume: 0.4, isLooping: true });
});

it('applies new settings during playback', async () => {
  preview.playFile(PATH);
  const player = await waitForPlayer();

  preview.setSettings({ volume: 0.2, loop: true });

  expect(player).toMatchObject({ state: 'playing', volume: 0.2, isLooping: true });
});

it('releases the player at the end of the file', async () => {
  const playback = preview.playFile(PATH);

  (await waitForPlayer()).finishPlayback();
  await playback;

  expect(audioDevice.getLivePlayers()).toEqual([]);
});

it('never starts a sound that was stopped while it loaded', async () => {
  const playback = preview.playFile(PATH);

  preview.stop();
  await playback;

  expect(audioDevice.players).toMatchObject([{ startCount: 0, state: 'released' }]);
});

it('replaces the sound that is playing', async () => {
  const firstPlayback = preview.playFile(PATH);
  await waitForPlayer();

  preview.playFile(PATH);
  await firstPlayback;
  await waitForPlayer();

  expect(audioDevice.players.map(({ state }) => state)).toEqual(['released', 'playing']);
});

it('removes a temporary file after its playback', async () => {
  const playback = preview.playTemporaryFile('tone', (path) => fileSystem.copyFile(PATH, path));
  await waitForPlayer();

  preview.stop();
  await playback;

  expect(fileSystem.listFilePaths()).toEqual([PATH]);
});

it('rejects and clears activeKey when the file cannot be loaded', async () => {
  await expect(preview.playFile('/documents/missing.wav')).rejects.toThrow();

  expect(preview.store.getState().activeKey).toBeUndefined();
});
