import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { WaveFile } from 'wavefile';

const INT16_FULL_SCALE = 32768;

export function readPngSize(filePath) {
  const { width, height } = PNG.sync.read(readFileSync(filePath));
  return { width, height };
}

/** Reads a mono 16-bit WAV file. `samples` are in the range -1 to 1. */
export function readWav(filePath) {
  const waveFile = new WaveFile(readFileSync(filePath));
  const samples = waveFile.getSamples().map((sample) => sample / INT16_FULL_SCALE);
  return { format: waveFile.fmt, samples };
}
