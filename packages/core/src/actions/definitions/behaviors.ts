import { defineAction } from './defineAction';
import { STEP_REQUIREMENT } from './eventRequirements';
import {
  defineAxes,
  defineChoice,
  defineKey,
  defineNumber,
  defineOptionalResource,
  definePixels,
  defineResource,
  defineSpeed,
} from './parameterFactories';

export const BEHAVIOR_ACTIONS = [
  defineAction({
    type: 'movePlatformer',
    label: 'Platformer',
    icon: 'run-fast',
    description: 'Run with Left and Right, jump, and land on solid objects.',
    keywords: ['player', 'controls', 'gravity', 'ladder', 'double jump', 'behaviour'],
    parameters: {
      speed: defineSpeed(4, 'Running speed'),
      jumpHeight: defineNumber('Jump height', 104, {
        unit: 'pixels',
        range: { min: 0, max: 256, step: 8 },
      }),
      gravity: defineNumber('Gravity', 0.55, { range: { min: 0.1, max: 1.5, step: 0.05 } }),
      jumpKey: defineKey('Jump key', 'space'),
      airJumpCount: defineNumber('Jumps in the air', 0, {
        range: { min: 0, max: 3, step: 1 },
        help: '1 gives a double jump.',
      }),
      jumpSound: defineOptionalResource('Jump sound', 'sounds'),
      ladder: defineOptionalResource('Ladder', 'objects', 'An object to climb with Up and Down.'),
    },
    eventRequirement: STEP_REQUIREMENT,
    summary: 'Run at speed {speed} and jump {jumpHeight} pixel(s) high with {jumpKey}',
    generateCode: ({ args, values, formatCall }) => {
      const required = [args.speed, args.jumpHeight, args.gravity, args.jumpKey];
      const optional = values.airJumpCount === 0 ? [] : [args.airJumpCount];
      const move = formatCall('move_platformer', ...required, ...optional);
      const lines = [
        args.jumpSound ? `if (${move}) ${formatCall('sound_play', args.jumpSound)};` : `${move};`,
      ];
      if (args.ladder) lines.push(`${formatCall('climb_ladder', args.ladder)};`);
      return lines.join('\n');
    },
  }),
  defineAction({
    type: 'moveTopDown',
    label: 'Top-down',
    icon: 'gamepad-outline',
    description: 'Walk in eight directions with the arrows, sliding along solid objects.',
    keywords: ['player', 'controls', 'pad', 'joystick', 'behaviour'],
    parameters: {
      speed: defineSpeed(3),
      facing: defineChoice('Face the way it goes', [
        { value: 'flip', label: 'Flip', code: '"flip"' },
        { value: 'rotate', label: 'Rotate', code: '"rotate"' },
        { value: 'none', label: 'No', code: '"none"' },
      ]),
    },
    eventRequirement: STEP_REQUIREMENT,
    summary: 'Walk with the arrows at speed {speed}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('move_top_down', args.speed, args.facing)};`,
  }),
  defineAction({
    type: 'moveOnGrid',
    label: 'Move on a grid',
    icon: 'grid',
    description: 'Move one cell for each arrow press or swipe, and push crates.',
    keywords: ['player', 'controls', 'tile', 'puzzle', 'sokoban', 'behaviour'],
    parameters: {
      cellSize: definePixels('Cell size', 32),
      speed: defineSpeed(4),
      pushable: defineOptionalResource('Can push', 'objects', 'A crate, for example.'),
    },
    eventRequirement: STEP_REQUIREMENT,
    summary: ({ values }) =>
      values.pushable
        ? 'Move on a grid of {cellSize} pixel(s) and push {pushable}'
        : 'Move on a grid of {cellSize} pixel(s)',
    generateCode: ({ args, formatCall }) => {
      const optional = args.pushable ? [args.pushable] : [];
      return `${formatCall('move_on_grid', args.cellSize, args.speed, ...optional)};`;
    },
  }),
  defineAction({
    type: 'followFinger',
    label: 'Follow finger',
    icon: 'gesture-swipe-horizontal',
    description: 'Move to where a finger is touching the screen.',
    keywords: ['player', 'controls', 'drag', 'touch', 'mouse', 'paddle', 'behaviour'],
    parameters: { axes: defineAxes('Follow'), speed: defineSpeed(16, 'Top speed') },
    eventRequirement: STEP_REQUIREMENT,
    summary: 'Follow the finger {axes} at speed {speed}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('follow_finger', args.axes, args.speed)};`,
  }),
  defineAction({
    type: 'patrolArea',
    label: 'Patrol',
    icon: 'arrow-expand-horizontal',
    description: 'Go back and forth, turning at walls, ledges and the sides of the room.',
    keywords: ['enemy', 'guard', 'moving platform', 'lift', 'behaviour'],
    parameters: {
      axis: defineChoice('Patrol', [
        { value: 'horizontal', label: 'Left and right', code: 'patrol_horizontally' },
        { value: 'vertical', label: 'Up and down', code: 'patrol_vertically' },
      ]),
      speed: defineSpeed(1),
      distance: defineNumber('Distance', 0, {
        unit: 'pixels',
        help: 'How far to go to each side of the start. 0 is as far as possible.',
      }),
    },
    eventRequirement: STEP_REQUIREMENT,
    summary: ({ values }) =>
      values.distance === 0
        ? 'Patrol {axis} at speed {speed}'
        : 'Patrol {distance} pixel(s) {axis} at speed {speed}',
    generateCode: ({ args, values, formatCall }) => {
      const optional = values.distance === 0 ? [] : [args.distance];
      return `${formatCall(args.axis, args.speed, ...optional)};`;
    },
  }),
  defineAction({
    type: 'chaseObject',
    label: 'Chase',
    icon: 'map-marker-path',
    description: 'Find a way around solid objects to the nearest instance of an object.',
    keywords: ['enemy', 'follow', 'hunt', 'pathfinding', 'maze', 'behaviour'],
    parameters: { object: defineResource('Object', 'objects'), speed: defineSpeed(1.5) },
    eventRequirement: STEP_REQUIREMENT,
    summary: 'Chase {object} at speed {speed}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('chase_object', args.object, args.speed)};`,
  }),
  defineAction({
    type: 'moveFirstPerson',
    label: 'First-person',
    icon: 'walk',
    description: 'See through the eyes of this instance, and walk and turn with the arrows.',
    keywords: ['3d', 'player', 'controls', 'camera', 'maze', 'behaviour'],
    parameters: {
      speed: defineSpeed(2, 'Walking speed'),
      turnSpeed: defineNumber('Turning speed', 2.5, { help: 'Degrees per tick.' }),
      eyeHeight: definePixels('Eye height', 18),
    },
    eventRequirement: STEP_REQUIREMENT,
    requires3d: true,
    summary: 'Walk in first person at speed {speed}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('move_first_person', args.speed, args.turnSpeed, args.eyeHeight)};`,
  }),
];
