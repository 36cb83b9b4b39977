import { sfxr } from 'jsfxr';

const SAMPLE_RATE = 44_100;
/** Leaves headroom for the attack of an explosion. */
const SYNTHESIZER_VOLUME = 0.2;
const PEAK_COUNT = 40;

const ALGORITHMS = {
  coin: 'pickupCoin',
  jump: 'jump',
  laser: 'laserShoot',
  explosion: 'explosion',
  hit: 'hitHurt',
  powerup: 'powerUp',
  blip: 'blipSelect',
};

export type EffectPreset = keyof typeof ALGORITHMS;

export interface SynthesizedEffect {
  preset: EffectPreset;
  /** A mono 16-bit PCM WAV file. */
  bytes: Uint8Array;
  durationMs: number;
  /** The waveform: the amplitude of equal intervals, relative to the loudest. */
  peaks: number[];
}

function measurePeaks(samples: readonly number[]): number[] {
  const peaks = new Array<number>(PEAK_COUNT).fill(0);
  samples.forEach((sample, sampleIndex) => {
    const peakIndex = Math.floor((sampleIndex / samples.length) * PEAK_COUNT);
    // Unlike Math.max, this skips the NaN that jsfxr emits for an envelope stage of length 0.
    if (Math.abs(sample) > peaks[peakIndex]) peaks[peakIndex] = Math.abs(sample);
  });
  const maxPeak = Math.max(...peaks, Number.EPSILON);
  return peaks.map((peak) => peak / maxPeak);
}

/** Returns a new random variation of `preset`. */
export function synthesizeEffect(preset: EffectPreset): SynthesizedEffect {
  const parameters = sfxr.generate(ALGORITHMS[preset], {
    sound_vol: SYNTHESIZER_VOLUME,
    sample_rate: SAMPLE_RATE,
    sample_size: 16,
  });
  const { wav, buffer: samples } = sfxr.toWave(parameters);
  return {
    preset,
    bytes: new Uint8Array(wav),
    durationMs: Math.ceil((samples.length / SAMPLE_RATE) * 1000),
    peaks: measurePeaks(samples),
  };
}
