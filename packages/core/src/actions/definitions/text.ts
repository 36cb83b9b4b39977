import type { CodeContext } from '../definition';
import { defineAction } from './defineAction';
import { DRAWING_FIELDS, HUD_DRAWING_FIELDS } from './drawing';
import { DRAW_REQUIREMENT } from './eventRequirements';
import {
  defineChoice,
  defineNumber,
  definePixels,
  defineText,
  defineVariable,
} from './parameterFactories';
import { formatCoordinates, POSITION_PARAMETERS, summarizePosition } from './placement';
import { formatBestScore } from './score';

function defineCaptionParameters(caption: string) {
  return {
    caption: defineText('Caption', caption, { help: 'Text in front of the value.' }),
    x: definePixels('X', 16),
    y: definePixels('Y', 16),
  };
}

function generateCaptionedText(context: CodeContext<'caption' | 'x' | 'y'>, value: string): string {
  const { args, values, formatCall } = context;
  const valueText = formatCall('string', value);
  const text = values.caption ? `${args.caption} + ${valueText}` : valueText;
  return `${formatCall('draw_text', ...formatCoordinates(context, 'x', 'y'), text)};`;
}

export const TEXT_ACTIONS = [
  defineAction({
    type: 'drawText',
    label: 'Draw text',
    icon: 'format-text',
    description: 'Write some text at a position.',
    keywords: ['title', 'label', 'words'],
    parameters: {
      text: defineText('Text', 'Hello!', { isMultiline: true }),
      ...POSITION_PARAMETERS,
    },
    ...DRAWING_FIELDS,
    summary: (context) => `Write {text} ${summarizePosition(context)}`,
    generateCode: (context) => {
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('draw_text', ...position, context.args.text)};`;
    },
  }),
  defineAction({
    type: 'drawVariable',
    label: 'Draw variable',
    icon: 'variable-box',
    description: 'Write the value of a variable.',
    keywords: ['show', 'number', 'text', 'hud'],
    parameters: { variable: defineVariable(), ...defineCaptionParameters('') },
    ...HUD_DRAWING_FIELDS,
    summary: (context) => `Write {caption} {variable} ${summarizePosition(context)}`,
    generateCode: (context) => generateCaptionedText(context, context.args.variable),
  }),
  defineAction({
    type: 'drawScore',
    label: 'Draw score',
    icon: 'scoreboard-outline',
    description: 'Write the score.',
    keywords: ['show', 'points', 'text', 'hud'],
    parameters: defineCaptionParameters('Score: '),
    ...HUD_DRAWING_FIELDS,
    summary: (context) => `Write the score ${summarizePosition(context)}`,
    generateCode: (context) => generateCaptionedText(context, 'score'),
  }),
  defineAction({
    type: 'drawBestScore',
    label: 'Draw best score',
    icon: 'trophy-variant-outline',
    description: 'Write the score that Record best score saved.',
    keywords: ['show', 'high score', 'highscore', 'text', 'hud'],
    parameters: defineCaptionParameters('Best: '),
    ...HUD_DRAWING_FIELDS,
    summary: (context) => `Write the best score ${summarizePosition(context)}`,
    generateCode: (context) => generateCaptionedText(context, formatBestScore(context.formatCall)),
  }),
  defineAction({
    type: 'setTextSize',
    label: 'Text size',
    icon: 'format-size',
    description: 'Choose the size of the text drawn after this.',
    keywords: ['big', 'small'],
    parameters: {
      size: defineNumber('Size', 24, { unit: 'pixels', range: { min: 8, max: 96, step: 2 } }),
    },
    eventRequirement: DRAW_REQUIREMENT,
    summary: 'Write text at size {size}',
    generateCode: ({ args, formatCall }) => `${formatCall('draw_set_font_size', args.size)};`,
  }),
  defineAction({
    type: 'setTextFont',
    label: 'Font',
    icon: 'format-font',
    description: 'Choose the font of the text drawn after this.',
    keywords: ['bold', 'style', 'typeface'],
    parameters: {
      font: defineChoice('Font', [
        { value: 'bold', label: 'Bold', code: 'font_bold' },
        { value: 'regular', label: 'Regular', code: 'font_regular' },
        { value: 'monospace', label: 'Typewriter', code: 'font_monospace' },
      ]),
    },
    eventRequirement: DRAW_REQUIREMENT,
    summary: 'Write text in the {font} font',
    generateCode: ({ args, formatCall }) => `${formatCall('draw_set_font', args.font)};`,
  }),
  defineAction({
    type: 'setTextAlignment',
    label: 'Align text',
    icon: 'format-align-center',
    description: 'Choose which part of the text drawn after this sits at its position.',
    keywords: ['centre', 'center', 'font'],
    parameters: {
      horizontal: defineChoice('Across', [
        { value: 'left', label: 'Left', code: 'fa_left' },
        { value: 'center', label: 'Centre', code: 'fa_center' },
        { value: 'right', label: 'Right', code: 'fa_right' },
      ]),
      vertical: defineChoice('Down', [
        { value: 'top', label: 'Top', code: 'fa_top' },
        { value: 'middle', label: 'Middle', code: 'fa_middle' },
        { value: 'bottom', label: 'Bottom', code: 'fa_bottom' },
      ]),
    },
    eventRequirement: DRAW_REQUIREMENT,
    summary: 'Align text at its {vertical} {horizontal}',
    generateCode: ({ args, formatCall }) =>
      [
        `${formatCall('draw_set_halign', args.horizontal)};`,
        `${formatCall('draw_set_valign', args.vertical)};`,
      ].join('\n'),
  }),
];
