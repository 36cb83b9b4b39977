import { type Color, getBlue, getGreen, getRed, packColor, WHITE } from '../drawList';

/** Converts a number from a script to a valid colour. As in classic GML, -1 is white. */
export function convertToColor(value: number): Color {
  return value & WHITE;
}

/** Converts a number from a script to a valid opacity. */
export function clampAlpha(value: number): number {
  if (value >= 1) return 1;
  return value > 0 ? value : 0;
}

/** `fraction` is from 0, for `from`, to 1, for `to`. */
export function interpolateColors(from: Color, to: Color, fraction: number): Color {
  const interpolateChannel = (getChannel: (color: Color) => number) =>
    Math.round(getChannel(from) + (getChannel(to) - getChannel(from)) * fraction);
  return packColor(
    interpolateChannel(getRed),
    interpolateChannel(getGreen),
    interpolateChannel(getBlue),
  );
}

/** Returns the mean colour. It stands in for a gradient, which the draw list does not have. */
export function mixColors(...colors: number[]): Color {
  return convertToColor(
    colors.reduce((mix, color, index) =>
      mix === color ? mix : interpolateColors(mix, color, 1 / (index + 1)),
    ),
  );
}
