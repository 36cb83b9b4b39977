import type { Color } from './DrawTarget';

/** `red`, `green` and `blue` are integers from 0 to 255. */
export function packColor(red: number, green: number, blue: number): Color {
  return red | (green << 8) | (blue << 16);
}

export function getRed(color: Color): number {
  return color & 0xff;
}

export function getGreen(color: Color): number {
  return (color >> 8) & 0xff;
}

export function getBlue(color: Color): number {
  return (color >> 16) & 0xff;
}

/** `hexColor` is `#RRGGBB`. */
export function parseHexColor(hexColor: string): Color {
  const rgb = parseInt(hexColor.slice(1), 16);
  return packColor(rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff);
}
