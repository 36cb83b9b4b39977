import { defineAction } from './defineAction';
import { DRAW_REQUIREMENT, HUD_REQUIREMENT } from './eventRequirements';
import {
  defineChoice,
  defineColor,
  defineNumber,
  defineOpacity,
  definePixels,
  defineResource,
  defineToggle,
} from './parameterFactories';
import {
  formatCoordinates,
  POSITION_PARAMETERS,
  RELATIVE_POSITION_DESCRIPTION,
  summarizeCorners,
  summarizePosition,
} from './placement';

/** For an action that draws at the instance's position unless the creator changes it. */
export const DRAWING_FIELDS = {
  eventRequirement: DRAW_REQUIREMENT,
  relativeDescription: RELATIVE_POSITION_DESCRIPTION,
  isRelativeByDefault: true,
};

/** For an action that draws at a position on the screen unless the creator changes it. */
export const HUD_DRAWING_FIELDS = {
  eventRequirement: HUD_REQUIREMENT,
  relativeDescription: RELATIVE_POSITION_DESCRIPTION,
};

const CORNER_NAMES = ['x1', 'y1', 'x2', 'y2'] as const;

const STYLE_PARAMETER = defineChoice('Style', [
  { value: 'filled', label: 'Filled', code: 'false' },
  { value: 'outlined', label: 'Hollow', code: 'true' },
]);

function defineCorners(x1: number, y1: number, x2: number, y2: number) {
  return {
    x1: definePixels('From X', x1),
    y1: definePixels('From Y', y1),
    x2: definePixels('To X', x2),
    y2: definePixels('To Y', y2),
  };
}

export const DRAWING_ACTIONS = [
  defineAction({
    type: 'drawSelf',
    label: 'Draw self',
    icon: 'account-box-outline',
    description: 'Draw the sprite of this instance as usual.',
    keywords: ['default', 'show'],
    eventRequirement: DRAW_REQUIREMENT,
    summary: 'Draw self',
    generateCode: ({ formatCall }) => `${formatCall('draw_self')};`,
  }),
  defineAction({
    type: 'drawSprite',
    label: 'Draw sprite',
    icon: 'image-plus-outline',
    description: 'Draw any sprite at a position.',
    keywords: ['picture', 'icon'],
    parameters: {
      sprite: defineResource('Sprite', 'sprites'),
      ...POSITION_PARAMETERS,
      frame: defineNumber('Frame', 0, { help: '-1 animates it along with this instance.' }),
    },
    ...DRAWING_FIELDS,
    summary: (context) => `Draw {sprite} ${summarizePosition(context)}`,
    generateCode: (context) => {
      const { sprite, frame } = context.args;
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('draw_sprite', sprite, frame, ...position)};`;
    },
  }),
  defineAction({
    type: 'drawBackground',
    label: 'Draw background',
    icon: 'panorama-variant-outline',
    description: 'Draw a background picture once, at a position.',
    keywords: ['image', 'scenery', 'parallax'],
    parameters: { background: defineResource('Background', 'backgrounds'), ...POSITION_PARAMETERS },
    ...DRAWING_FIELDS,
    summary: (context) => `Draw {background} ${summarizePosition(context)}`,
    generateCode: (context) => {
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('draw_background', context.args.background, ...position)};`;
    },
  }),
  defineAction({
    type: 'setDrawColor',
    label: 'Set colour',
    icon: 'palette-outline',
    description: 'Choose the colour of the shapes and text drawn after this.',
    keywords: ['color', 'paint'],
    parameters: { color: defineColor('#FFFFFF') },
    eventRequirement: DRAW_REQUIREMENT,
    summary: 'Draw in the colour {color}',
    generateCode: ({ args, formatCall }) => `${formatCall('draw_set_color', args.color)};`,
  }),
  defineAction({
    type: 'setDrawOpacity',
    label: 'Set opacity',
    icon: 'opacity',
    description: 'Make the shapes and text drawn after this see-through.',
    keywords: ['alpha', 'transparent'],
    parameters: { opacity: defineOpacity(0.5) },
    eventRequirement: DRAW_REQUIREMENT,
    summary: 'Draw with opacity {opacity}',
    generateCode: ({ args, formatCall }) => `${formatCall('draw_set_alpha', args.opacity)};`,
  }),
  defineAction({
    type: 'drawRectangle',
    label: 'Rectangle',
    icon: 'rectangle-outline',
    description: 'Draw a rectangle between two corners.',
    keywords: ['box', 'square', 'panel', 'shape'],
    parameters: {
      ...defineCorners(-16, -16, 16, 16),
      style: STYLE_PARAMETER,
      isRounded: defineToggle('Round corners', false),
    },
    ...DRAWING_FIELDS,
    summary: (context) => `Draw a {style} rectangle ${summarizeCorners(context)}`,
    generateCode: (context) => {
      const corners = formatCoordinates(context, ...CORNER_NAMES);
      const functionName = context.values.isRounded ? 'draw_roundrect' : 'draw_rectangle';
      return `${context.formatCall(functionName, ...corners, context.args.style)};`;
    },
  }),
  defineAction({
    type: 'drawCircle',
    label: 'Circle',
    icon: 'circle-outline',
    description: 'Draw a circle around a position.',
    keywords: ['round', 'ring', 'dot', 'shape'],
    parameters: {
      radius: definePixels('Radius', 16),
      ...POSITION_PARAMETERS,
      style: STYLE_PARAMETER,
    },
    ...DRAWING_FIELDS,
    summary: (context) => `Draw a {style} circle of radius {radius} ${summarizePosition(context)}`,
    generateCode: (context) => {
      const { radius, style } = context.args;
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('draw_circle', ...position, radius, style)};`;
    },
  }),
  defineAction({
    type: 'drawLine',
    label: 'Line',
    icon: 'vector-line',
    description: 'Draw a straight line between two points.',
    keywords: ['laser', 'rope', 'shape'],
    parameters: { ...defineCorners(0, 0, 64, 0), width: definePixels('Thickness', 2) },
    ...DRAWING_FIELDS,
    summary: (context) => `Draw a line ${summarizeCorners(context)}`,
    generateCode: (context) => {
      const points = formatCoordinates(context, ...CORNER_NAMES);
      return `${context.formatCall('draw_line_width', ...points, context.args.width)};`;
    },
  }),
  defineAction({
    type: 'drawLives',
    label: 'Draw lives',
    icon: 'cards-heart',
    description: 'Draw a row of sprites, one for each life.',
    keywords: ['hearts', 'hud'],
    parameters: {
      sprite: defineResource('Sprite', 'sprites'),
      x: definePixels('X', 32),
      y: definePixels('Y', 56),
    },
    ...HUD_DRAWING_FIELDS,
    summary: (context) => `Draw the lives as {sprite} ${summarizePosition(context)}`,
    generateCode: (context) => {
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('draw_lives', context.args.sprite, ...position)};`;
    },
  }),
  defineAction({
    type: 'drawHealthBar',
    label: 'Health bar',
    icon: 'battery-70',
    description: 'Draw a bar that turns red as it empties.',
    keywords: ['energy', 'meter', 'progress', 'hud'],
    parameters: {
      amount: defineNumber('Amount', 'health', { help: 'From 0, empty, to 100, full.' }),
      color: defineColor('#7CC955', 'Colour when full'),
      ...defineCorners(16, 80, 136, 92),
    },
    ...HUD_DRAWING_FIELDS,
    summary: (context) => `Draw a bar for {amount} ${summarizeCorners(context)}`,
    generateCode: (context) => {
      const corners = formatCoordinates(context, ...CORNER_NAMES);
      const style = `c_black, c_red, ${context.args.color}, 0, true, true`;
      return `${context.formatCall('draw_healthbar', ...corners, context.args.amount, style)};`;
    },
  }),
];
