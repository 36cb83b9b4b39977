import { STARTER_SOUNDS } from '..';
import { readWav } from '../../test/mediaFiles';

const WAV_FORMAT_PCM = 1;
const MAX_PEAK_AMPLITUDE = 0.9;
const LEVEL_WINDOW_SECONDS = 0.1;
const MAX_LEVEL_RANGE_DB = 6;

/** Returns the highest RMS level of any window of LEVEL_WINDOW_SECONDS, in dBFS. */
function measureMaxLevel(filePath) {
  const { format, samples } = readWav(filePath);
  const windowLength = Math.round(format.sampleRate * LEVEL_WINDOW_SECONDS);
  let maxEnergy = 0;
  for (let startIndex = 0; startIndex < samples.length; startIndex += windowLength) {
    const windowSamples = samples.subarray(startIndex, startIndex + windowLength);
    const energy = windowSamples.reduce((sum, sample) => sum + sample ** 2, 0);
    maxEnergy = Math.max(maxEnergy, energy);
  }
  return 10 * Math.log10(maxEnergy / windowLength);
}

describe.each(STARTER_SOUNDS)('sound $name', (sound) => {
  const { format, samples } = readWav(sound.audio);

  it('is mono 16-bit PCM', () => {
    expect(format).toMatchObject({
      audioFormat: WAV_FORMAT_PCM,
      numChannels: 1,
      bitsPerSample: 16,
    });
  });

  it('declares the duration of its file', () => {
    expect(sound.durationMs).toBe(Math.round((samples.length / format.sampleRate) * 1000));
  });

  it('does not clip', () => {
    expect(samples.filter((sample) => Math.abs(sample) > MAX_PEAK_AMPLITUDE)).toHaveLength(0);
  });

  it('starts and ends at zero amplitude', () => {
    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });

  it('loops exactly when it is music', () => {
    expect(sound.loop).toBe(sound.kind === 'music');
  });
});

it.each(['effect', 'music'])('keeps %s levels within MAX_LEVEL_RANGE_DB', (kind) => {
  const sounds = STARTER_SOUNDS.filter((sound) => sound.kind === kind);

  const levels = sounds.map((sound) => measureMaxLevel(sound.audio));

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(MAX_LEVEL_RANGE_DB);
});
