import { interpolateColors } from '../../drawing/paints';
import { getBlue, getGreen, getRed, packColor, parseHexColor } from '../../drawList';
import { clampNumber } from '../../geometry/clampNumber';
import {
  type BuiltinFamily,
  declareNumbers,
  defineAlias,
  defineConstant,
  definePureFunction,
} from '../definition';

const MAX_CHANNEL = 255;

const COLOR = { name: 'color', type: 'color' } as const;

const NAMED_COLORS = {
  aqua: '#00FFFF',
  black: '#000000',
  blue: '#0000FF',
  dkgray: '#404040',
  fuchsia: '#FF00FF',
  gray: '#808080',
  green: '#008000',
  lime: '#00FF00',
  ltgray: '#C0C0C0',
  maroon: '#800000',
  navy: '#000080',
  olive: '#808000',
  orange: '#FFA040',
  purple: '#800080',
  red: '#FF0000',
  silver: '#C0C0C0',
  teal: '#008080',
  white: '#FFFFFF',
  yellow: '#FFFF00',
};

function clampChannel(value: number): number {
  return clampNumber(Math.round(value), 0, MAX_CHANNEL);
}

function createRgbColor(red: number, green: number, blue: number): number {
  return packColor(clampChannel(red), clampChannel(green), clampChannel(blue));
}

function createHsvColor(hue: number, saturation: number, value: number): number {
  const turns = hue / MAX_CHANNEL;
  const sector = (turns - Math.floor(turns)) * 6;
  const getChannel = (sectorOffset: number) => {
    const position = (sector + sectorOffset) % 6;
    const attenuation = Math.max(0, Math.min(position, 4 - position, 1));
    return value * (1 - (saturation / MAX_CHANNEL) * attenuation);
  };
  return createRgbColor(getChannel(5), getChannel(3), getChannel(1));
}

function getBrightness(color: number): number {
  return Math.max(getRed(color), getGreen(color), getBlue(color));
}

function getChroma(color: number): number {
  return getBrightness(color) - Math.min(getRed(color), getGreen(color), getBlue(color));
}

function getSaturation(color: number): number {
  return getBrightness(color) === 0 ? 0 : (getChroma(color) / getBrightness(color)) * MAX_CHANNEL;
}

function getHue(color: number): number {
  const chroma = getChroma(color);
  if (chroma === 0) return 0;
  const channels = [getRed(color), getGreen(color), getBlue(color)];
  const maxIndex = channels.indexOf(getBrightness(color));
  const offset = (channels[(maxIndex + 1) % 3] - channels[(maxIndex + 2) % 3]) / chroma;
  return (((maxIndex * 2 + offset + 6) % 6) / 6) * MAX_CHANNEL;
}

function mergeColors(first: number, second: number, amount: number): number {
  return interpolateColors(first, second, clampNumber(amount, 0, 1));
}

const COMPONENTS = [
  { name: 'red', label: 'amount of red in', exampleResult: 0, call: getRed },
  { name: 'green', label: 'amount of green in', exampleResult: 0, call: getGreen },
  { name: 'blue', label: 'amount of blue in', exampleResult: 128, call: getBlue },
  { name: 'hue', label: 'hue of', exampleResult: 170, call: getHue },
  { name: 'saturation', label: 'saturation of', exampleResult: 255, call: getSaturation },
  { name: 'value', label: 'brightness of', exampleResult: 128, call: getBrightness },
];

const makeColorRgb = definePureFunction({
  name: 'make_color_rgb',
  parameters: declareNumbers('red', 'green', 'blue'),
  returns: 'color',
  description: 'A colour mixed from red, green and blue, each from 0 to 255.',
  example: 'image_blend = make_color_rgb(255, 128, 0); // 33023',
  call: createRgbColor,
});

const COLOR_FUNCTIONS = [
  makeColorRgb,
  definePureFunction({
    name: 'make_color_hsv',
    parameters: declareNumbers('hue', 'saturation', 'value'),
    returns: 'color',
    description: 'A colour from its hue, saturation and brightness, each from 0 to 255.',
    example: 'is_lime = make_color_hsv(85, 255, 255) == c_lime; // 1',
    call: createHsvColor,
  }),
  definePureFunction({
    name: 'merge_color',
    parameters: [
      { name: 'color1', type: 'color' },
      { name: 'color2', type: 'color' },
      ...declareNumbers('amount'),
    ],
    returns: 'color',
    description: 'A colour between two others: amount 0 gives the first and 1 the second.',
    example: 'is_gray = merge_color(c_black, c_white, 0.5) == c_gray; // 1',
    call: mergeColors,
  }),
  ...COMPONENTS.map(({ name, label, exampleResult, call }) =>
    definePureFunction({
      name: `color_get_${name}`,
      parameters: [COLOR],
      returns: 'number',
      description: `The ${label} a colour, from 0 to 255.`,
      example: `${name} = color_get_${name}(c_navy); // ${exampleResult}`,
      call,
    }),
  ),
];

export const COLORS_FAMILY: BuiltinFamily = {
  title: 'Colours',
  builtins: [
    ...COLOR_FUNCTIONS,
    defineAlias('make_color', makeColorRgb),
    ...Object.entries(NAMED_COLORS).map(([name, hexColor]) =>
      defineConstant({
        name: `c_${name}`,
        type: 'color',
        value: parseHexColor(hexColor),
        description: `The colour ${hexColor}.`,
      }),
    ),
  ],
};
