import { convertToPixel } from '../src/editing/pixels/pixelColors';
import { decodePng, encodePng } from './mediaFiles';

// Tests write a picture as an array of strings, with one character for each pixel.
const PIXELS_BY_CHARACTER = {
  '.': 0,
  '#': convertToPixel('#000000'),
  r: convertToPixel('#FF0000'),
};

export function parseRows(rows) {
  const pixels = Uint32Array.from(rows.join(''), (character) => PIXELS_BY_CHARACTER[character]);
  return { width: rows[0].length, height: rows.length, pixels };
}

/** Any other colour becomes `?`. */
export function formatRows({ width, height, pixels }) {
  const characters = Object.keys(PIXELS_BY_CHARACTER);
  const text = Array.from(
    pixels,
    (pixel) => characters.find((character) => PIXELS_BY_CHARACTER[character] === pixel) ?? '?',
  ).join('');
  return Array.from({ length: height }, (_, y) => text.slice(y * width, (y + 1) * width));
}

export function encodeRowsAsPng(rows) {
  const { width, height, pixels } = parseRows(rows);
  return encodePng(width, height, (x, y) => new Uint8Array(pixels.buffer, (y * width + x) * 4, 4));
}

export function decodePngAsRows(bytes) {
  const { width, height, data } = decodePng(bytes);
  return formatRows({ width, height, pixels: new Uint32Array(new Uint8Array(data).buffer) });
}
