import { DARK_COLORS, LIGHT_COLORS } from '../colors';

const TEXT_COLOR_NAMES = Object.keys(LIGHT_COLORS).filter((name) =>
  /^(text|accent|error|success|warning)|Actions$/.test(name),
);
const COLOR_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['textSecondary', 'surfaceVariant'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all text a contrast of 4.5 in the %s theme', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, ground]) => getContrastRatio(colors[text], colors[ground]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
