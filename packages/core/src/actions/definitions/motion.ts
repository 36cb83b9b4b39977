import { defineAction } from './defineAction';
import {
  defineAxes,
  defineDirection,
  defineNumber,
  defineResource,
  defineSpeed,
} from './parameterFactories';
import { formatCoordinates, POSITION_PARAMETERS, RELATIVE_POSITION_DESCRIPTION } from './placement';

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
      isRelative ? 'Push {direction} with speed {speed}' : 'Move {direction} at speed {speed}',
    generateCode: ({ args, isRelative, formatCall }) =>
      `${formatCall(isRelative ? 'motion_add' : 'motion_set', args.direction, args.speed)};`,
  }),
  defineAction({
    type: 'moveTowardObject',
    label: 'Move toward',
    icon: 'crosshairs-gps',
    description: 'Start moving straight at the nearest instance of an object.',
    keywords: ['aim', 'follow', 'homing', 'target'],
    parameters: { object: defineResource('Object', 'objects'), speed: defineSpeed(3) },
    supportsAppliesTo: true,
    summary: 'Move toward {object} at speed {speed}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('move_towards_object', args.object, args.speed)};`,
  }),
  defineAction({
    type: 'moveTowardPoint',
    label: 'Move to point',
    icon: 'ray-start-arrow',
    description: 'Start moving straight at a position.',
    keywords: ['aim', 'toward', 'target', 'glide'],
    parameters: { ...POSITION_PARAMETERS, speed: defineSpeed(3) },
    supportsAppliesTo: true,
    relativeDescription: RELATIVE_POSITION_DESCRIPTION,
    summary: ({ isRelative }) =>
      `Move toward {x,y}${isRelative ? ' from here' : ''} at speed {speed}`,
    generateCode: (context) => {
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('move_towards_point', ...position, context.args.speed)};`;
    },
  }),
  defineAction({
    type: 'setGravity',
    label: 'Gravity',
    icon: 'arrow-collapse-down',
    description: 'Pull the instance in a direction on every tick.',
    keywords: ['fall', 'weight', 'accelerate'],
    parameters: {
      direction: defineDirection(270),
      strength: defineNumber('Strength', 0.5, { help: 'Speed gained per tick. 0 turns it off.' }),
    },
    supportsAppliesTo: true,
    summary: 'Pull {direction} with gravity {strength}',
    generateCode: ({ args }) =>
      `gravity = ${args.strength};\ngravity_direction = ${args.direction};`,
  }),
  defineAction({
    type: 'reverseMotion',
    label: 'Reverse',
    icon: 'swap-horizontal',
    description: 'Turn around and keep the same speed.',
    keywords: ['turn', 'opposite', 'back'],
    parameters: { axes: defineAxes('Reverse') },
    supportsAppliesTo: true,
    summary: 'Reverse the motion {axes}',
    generateCode: ({ values }) => {
      if (values.axes === 'both') return 'direction += 180;';
      return values.axes === 'horizontal' ? 'hspeed = -hspeed;' : 'vspeed = -vspeed;';
    },
  }),
  defineAction({
    type: 'bounceInstance',
    label: 'Bounce',
    icon: 'arrow-u-left-top',
    description: 'Bounce off whatever was just hit.',
    keywords: ['reflect', 'ball', 'wall', 'rebound'],
    eventRequirement: {
      eventKinds: ['roomEdge', 'collision'],
      hint: 'Bounce needs something to bounce off, so it belongs in a Collision or Room edge event.',
    },
    summary: 'Bounce off what was hit',
    generateCode: ({ formatCall }) => `${formatCall('move_bounce_solid')};`,
  }),
];
