import { WaveFile } from 'wavefile';

import { synthesizeEffect } from '../synthesizeEffect';

describe.each(['coin', 'jump', 'laser', 'explosion', 'hit', 'powerup', 'blip'])('%s', (preset) => {
  it('is a mono 16-bit WAV file of the stated duration', () => {
    const { bytes, durationMs } = synthesizeEffect(preset);

    const wave = new WaveFile(bytes);
    expect(wave.fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16 });
    expect(durationMs).toBe(Math.ceil((wave.getSamples().length / wave.fmt.sampleRate) * 1000));
  });

  it('has a waveform whose loudest peak is 1', () => {
    expect(Math.max(...synthesizeEffect(preset).peaks)).toBe(1);
  });
});

it('makes a different variation on each call', () => {
  expect(synthesizeEffect('coin').peaks).not.toEqual(synthesizeEffect('coin').peaks);
});
