import { defineAction } from './defineAction';
import { defineDirection, defineSpeed } from './parameterFactories';

export const MOTION_ACTIONS = [
  defineAction({
    type: 'setMotion',
    label: 'Set motion',
    icon: 'arrow-top-right',
    description: 'Start moving in a direction.',
    keywords: ['speed', 'velocity', 'go', 'thrust'],
    parameters: { direction: defineDirection(0), speed: defineSpeed(4) },
    supportsAppliesTo: true,
    relativeDescription: 'Add to the current motion',
    summary: ({ isRelative }) =>
      isRelative ? 'Push {direction} by {speed}' : 'Move {direction} at speed {speed}',
    generateCode: ({ args, isRelative, formatCall }) =>
      `${formatCall(isRelative ? 'motion_add' : 'motion_set', args.direction, args.speed)};`,
  }),
];
