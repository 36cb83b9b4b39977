import { setImmediate as settleLoads } from 'node:timers/promises';

import { buildSound } from '@spritefold/core/test';
import fc from 'fast-check';

import { FakeAudioDevice } from '../../../../test/FakeAudioDevice';
import { encodeToneWav } from '../../../../test/mediaFiles';
import { EFFECT_CHANNEL_COUNT, GameAudio } from '../GameAudio';

const [MUSIC, DAMAGED, SHOT, ENGINE] = [0, 1, 2, 3];
const SOUNDS = [
  buildSound({ id: 'music', kind: 'music' }),
  buildSound({ id: 'damaged' }),
  ...Array.from({ length: 20 }, (_, index) => buildSound({ id: `effect${index}` })),
];
const HALF_SECOND_WAV = encodeToneWav(500);

function createAudio() {
  const device = new FakeAudioDevice({
    readFile: async (path) =>
      path === SOUNDS[DAMAGED].fileUri ? Buffer.alloc(0) : HALF_SECOND_WAV,
  });
  const onLoadError = jest.fn();
  const audio = new GameAudio({
    device,
    sounds: SOUNDS,
    getPath: (fileUri) => fileUri,
    onLoadError,
  });
  const playSound = (soundIndex, { volume = 1, isLooping = false } = {}) => {
    audio.playSound(soundIndex, volume, isLooping);
    return settleLoads();
  };
  const listPlayingSounds = () =>
    device
      .getPlayingPlayers()
      .map(({ path }) => SOUNDS.findIndex(({ fileUri }) => fileUri === path));
  return { audio, device, onLoadError, playSound, listPlayingSounds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('GameAudio', () => {
  it('plays a sound with its volume and looping', async () => {
    const { device, playSound } = createAudio();

    await playSound(MUSIC, { volume: 0.4, isLooping: true });

    expect(device.getPlayingPlayers()).toMatchObject([{ volume: 0.4, isLooping: true }]);
  });

  it('starts a half-second effect ten times when it is fired ten times in a second', async () => {
    const { device, playSound } = createAudio();

    for (let count = 0; count < 10; count++) {
      await playSound(SHOT);
      jest.advanceTimersByTime(100);
    }

    expect(device.players.map((player) => player.startCount)).toEqual([2, 2, 2, 2, 2]);
  });

  it('starts a preloaded effect at once', async () => {
    const { audio, listPlayingSounds } = createAudio();
    audio.preloadEffects();
    await settleLoads();

    audio.playSound(SHOT, 1, false);

    expect(listPlayingSounds()).toEqual([SHOT]);
  });

  it('cuts off neither the music nor a looping effect when the pool is full', async () => {
    const { playSound, listPlayingSounds } = createAudio();
    await playSound(MUSIC);
    await playSound(ENGINE, { isLooping: true });

    for (let count = 0; count < 2 * EFFECT_CHANNEL_COUNT; count++) await playSound(SHOT);

    expect(listPlayingSounds()).toEqual(expect.arrayContaining([MUSIC, ENGINE]));
  });

  it('stops every playback of a sound, also one that is still loading', async () => {
    const { audio, playSound, listPlayingSounds } = createAudio();
    await playSound(SHOT);
    audio.playSound(SHOT, 1, false);

    audio.stopSound(SHOT);
    await settleLoads();

    expect(listPlayingSounds()).toEqual([]);
  });

  it('frees music that is still loading at release, without playing it', async () => {
    const { audio, device } = createAudio();
    audio.playSound(MUSIC, 1, true);

    audio.release();
    await settleLoads();

    expect(device.players).toMatchObject([{ state: 'released', startCount: 0 }]);
  });

  it('holds back a sound that finishes loading during a pause', async () => {
    const { audio, listPlayingSounds } = createAudio();
    audio.playSound(MUSIC, 1, true);

    audio.pause();
    await settleLoads();

    expect(listPlayingSounds()).toEqual([]);
  });

  it('continues a paused sound instead of restarting it, however long the pause', async () => {
    const { audio, device, playSound } = createAudio();
    await playSound(MUSIC);
    audio.pause();
    jest.advanceTimersByTime(60_000);

    audio.resume();

    expect(device.players).toMatchObject([{ state: 'playing', startCount: 1 }]);
  });

  it('does not resume an effect whose end the device never reported', async () => {
    const { audio, playSound, listPlayingSounds } = createAudio();
    await playSound(SHOT);
    jest.advanceTimersByTime(600);

    audio.pause();
    audio.resume();

    expect(listPlayingSounds()).toEqual([]);
  });

  it('reports a damaged sound once', async () => {
    const { playSound, onLoadError } = createAudio();

    await playSound(DAMAGED);
    await playSound(DAMAGED);

    expect(onLoadError.mock.calls).toEqual([[SOUNDS[DAMAGED]]]);
  });

  it('never has more players than channels, whatever is played during loading', async () => {
    const bursts = fc.array(fc.array(fc.nat(SOUNDS.length - 1), { size: 'medium' }));
    const property = fc.asyncProperty(bursts, async (soundIndexBursts) => {
      const { audio, device } = createAudio();
      for (const soundIndices of soundIndexBursts) {
        soundIndices.forEach((soundIndex) => audio.playSound(soundIndex, 1, false));
        await settleLoads();
        expect(device.getLivePlayers().length).toBeLessThanOrEqual(EFFECT_CHANNEL_COUNT + 1);
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
