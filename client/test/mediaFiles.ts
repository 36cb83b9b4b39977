import { PNG } from 'pngjs';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 8000;

/** `getPixel(x, y)` returns `[red, green, blue, alpha]`. */
export function encodePng(width, height, getPixel) {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    png.data.set(getPixel(index % width, Math.floor(index / width)), index * 4);
  }
  return PNG.sync.write(png, { filterType: 0 });
}

export function encodeSolidPng({ width = 32, height = 32, color = [224, 75, 58, 255] } = {}) {
  return encodePng(width, height, () => color);
}

export function decodePng(bytes) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const getPixel = (x, y) => [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
  return { width, height, data, getPixel };
}

export function encodeToneWav(durationMs = 500) {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE);
  const samples = Int16Array.from(
    { length: sampleCount },
    (_, index) => Math.sin(index / 3) * 3000,
  );
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(wave.toBuffer());
}
