import { formatArithmeticOperand } from '../code/expressions';
import { COMPARISON_PARAMETER, formatComparison, summarizeComparison } from './comparison';
import { defineCondition } from './defineAction';
import {
  defineChoice,
  defineExpression,
  defineKey,
  defineNumber,
  definePixels,
  defineResource,
} from './parameterFactories';
import {
  formatCoordinates,
  POSITION_PARAMETERS,
  RELATIVE_POSITION_DESCRIPTION,
  summarizePosition,
} from './placement';

export const CONDITION_ACTIONS = [
  defineCondition({
    type: 'testExpression',
    label: 'If expression',
    icon: 'function-variant',
    description: 'Run actions when an expression is true.',
    keywords: ['condition', 'check', 'formula'],
    parameters: {
      expression: defineExpression('Expression', 'x > 100', 'For example: x > 100 and lives == 1'),
    },
    summary: ({ is }) => `If {expression} ${is} true`,
    generateExpression: ({ args }) => args.expression,
  }),
  defineCondition({
    type: 'testChance',
    label: 'If chance',
    icon: 'dice-5-outline',
    description: 'Run actions only some of the time.',
    keywords: ['condition', 'random', 'luck', 'probability', 'maybe'],
    parameters: {
      percent: defineNumber('Chance', 50, { unit: '%', range: { min: 0, max: 100, step: 1 } }),
    },
    summary: ({ values }) => `If a {percent} in 100 chance ${values.not ? 'fails' : 'comes up'}`,
    generateExpression: ({ args, formatCall }) =>
      `${formatCall('random', 100)} < ${formatArithmeticOperand(args.percent)}`,
  }),
  defineCondition({
    type: 'testTouching',
    label: 'If touching',
    icon: 'vector-intersection',
    description: 'Run actions when this instance overlaps an object.',
    keywords: ['condition', 'collision', 'meeting', 'hit'],
    parameters: { object: defineResource('Object', 'objects'), ...POSITION_PARAMETERS },
    relativeDescription: RELATIVE_POSITION_DESCRIPTION,
    isRelativeByDefault: true,
    summary: (context) => `If it ${context.is} touching {object} ${summarizePosition(context)}`,
    generateExpression: (context) => {
      const position = formatCoordinates(context, 'x', 'y');
      return context.formatCall('place_meeting', ...position, context.args.object);
    },
  }),
  defineCondition({
    type: 'testPositionFree',
    label: 'If position free',
    icon: 'selection-marker',
    description: 'Run actions when this instance would fit at a position without hitting a solid.',
    keywords: ['condition', 'empty', 'wall', 'blocked'],
    parameters: POSITION_PARAMETERS,
    relativeDescription: RELATIVE_POSITION_DESCRIPTION,
    isRelativeByDefault: true,
    summary: (context) => `If the position ${summarizePosition(context)} ${context.is} free`,
    generateExpression: (context) =>
      context.formatCall('place_free', ...formatCoordinates(context, 'x', 'y')),
  }),
  defineCondition({
    type: 'testOnGround',
    label: 'If on ground',
    icon: 'align-vertical-bottom',
    description: 'Run actions when this instance is standing on something solid.',
    keywords: ['condition', 'floor', 'landed', 'air', 'jump'],
    summary: ({ is }) => `If it ${is} on the ground`,
    generateExpression: ({ formatCall }) => formatCall('is_on_ground'),
  }),
  defineCondition({
    type: 'testInstanceCount',
    label: 'If count',
    icon: 'counter',
    description: 'Run actions depending on how many instances of an object there are.',
    keywords: ['condition', 'number', 'exists', 'left', 'none'],
    parameters: {
      object: defineResource('Object', 'objects'),
      comparison: COMPARISON_PARAMETER,
      value: defineNumber('Number', 0),
    },
    summary: (context) => summarizeComparison('the number of {object}', context),
    generateExpression: (context) =>
      formatComparison(context.formatCall('instance_number', context.args.object), context),
  }),
  defineCondition({
    type: 'testDistance',
    label: 'If near',
    icon: 'radar',
    description: 'Run actions when an instance of an object is close by.',
    keywords: ['condition', 'distance', 'range', 'far'],
    parameters: {
      object: defineResource('Object', 'objects'),
      distance: definePixels('Distance', 128),
    },
    summary: ({ is }) => `If {object} ${is} within {distance} pixel(s)`,
    generateExpression: ({ args, formatCall }) =>
      `${formatCall('distance_to_object', args.object)} <= ${formatArithmeticOperand(args.distance)}`,
  }),
  defineCondition({
    type: 'testKey',
    label: 'If key',
    icon: 'gamepad-variant-outline',
    description: 'Run actions when a key or a button of the on-screen pad is used.',
    keywords: ['condition', 'keyboard', 'input', 'press'],
    parameters: {
      key: defineKey('Key', 'space'),
      phase: defineChoice('Is', [
        { value: 'held', label: 'Held', code: 'keyboard_check' },
        { value: 'pressed', label: 'Pressed', code: 'keyboard_check_pressed' },
        { value: 'released', label: 'Released', code: 'keyboard_check_released' },
      ]),
    },
    summary: ({ is }) => `If the key {key} ${is} {phase}`,
    generateExpression: ({ args, formatCall }) => formatCall(args.phase, args.key),
  }),
  defineCondition({
    type: 'testFingerDown',
    label: 'If finger down',
    icon: 'gesture-tap-hold',
    description: 'Run actions while a finger is on the screen.',
    keywords: ['condition', 'touch', 'mouse', 'hold', 'input'],
    summary: ({ is }) => `If a finger ${is} on the screen`,
    generateExpression: ({ formatCall }) => formatCall('mouse_check_button', 'mb_left'),
  }),
  defineCondition({
    type: 'testSoundPlaying',
    label: 'If playing',
    icon: 'music-note-outline',
    description: 'Run actions when a sound is playing.',
    keywords: ['condition', 'audio', 'music'],
    parameters: { sound: defineResource('Sound', 'sounds') },
    summary: ({ is }) => `If {sound} ${is} playing`,
    generateExpression: ({ args, formatCall }) => formatCall('sound_isplaying', args.sound),
  }),
  defineCondition({
    type: 'testGamePaused',
    label: 'If paused',
    icon: 'pause-circle-outline',
    description: 'Run actions when the game has been paused by Pause game.',
    keywords: ['condition', 'menu'],
    summary: ({ is }) => `If the game ${is} paused`,
    generateExpression: ({ formatCall }) => formatCall('is_game_paused'),
  }),
];
