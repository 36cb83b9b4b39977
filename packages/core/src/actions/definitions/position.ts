import { formatAssignments } from '../code/expressions';
import { defineAction } from './defineAction';
import { defineAxes, definePixels, defineResource } from './parameterFactories';
import { POSITION_PARAMETERS, RELATIVE_POSITION_DESCRIPTION } from './placement';

export const POSITION_ACTIONS = [
  defineAction({
    type: 'jumpToPosition',
    label: 'Jump to',
    icon: 'map-marker-outline',
    description: 'Go to a position at once, through anything in the way.',
    keywords: ['teleport', 'place', 'x', 'y'],
    parameters: POSITION_PARAMETERS,
    supportsAppliesTo: true,
    relativeDescription: RELATIVE_POSITION_DESCRIPTION,
    summary: ({ isRelative }) => (isRelative ? 'Jump by {x,y}' : 'Jump to {x,y}'),
    generateCode: ({ args, isRelative }) => formatAssignments({ x: args.x, y: args.y }, isRelative),
  }),
  defineAction({
    type: 'jumpToObject',
    label: 'Jump to object',
    icon: 'magnet',
    description: 'Go to the nearest instance of an object at once.',
    keywords: ['teleport', 'attach', 'stick', 'carry', 'checkpoint'],
    parameters: {
      object: defineResource('Object', 'objects'),
      x: definePixels('X offset', 0),
      y: definePixels('Y offset', 0),
    },
    supportsAppliesTo: true,
    summary: ({ values }) =>
      values.x === 0 && values.y === 0 ? 'Jump to {object}' : 'Jump to {x,y} from {object}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('jump_to_object', args.object, args.x, args.y)};`,
  }),
  defineAction({
    type: 'jumpToStart',
    label: 'Jump to start',
    icon: 'backup-restore',
    description: 'Go back to where the instance began.',
    keywords: ['respawn', 'reset', 'home'],
    supportsAppliesTo: true,
    summary: 'Jump to the start position',
    generateCode: () => 'x = xstart;\ny = ystart;',
  }),
  defineAction({
    type: 'jumpToRandomPosition',
    label: 'Jump anywhere',
    icon: 'map-marker-question-outline',
    description: 'Go to a random position that is free of solids.',
    keywords: ['teleport', 'scatter'],
    parameters: { gridSize: definePixels('Grid size', 1) },
    supportsAppliesTo: true,
    summary: 'Jump to a random position',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('move_random', args.gridSize, args.gridSize)};`,
  }),
  defineAction({
    type: 'snapToGrid',
    label: 'Snap to grid',
    icon: 'dots-grid',
    description: 'Go to the nearest point of a grid.',
    keywords: ['align', 'cell', 'tile'],
    parameters: { gridSize: definePixels('Grid size', 32) },
    supportsAppliesTo: true,
    summary: 'Snap to a grid of {gridSize} pixel(s)',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('move_snap', args.gridSize, args.gridSize)};`,
  }),
  defineAction({
    type: 'wrapAroundRoom',
    label: 'Wrap',
    icon: 'repeat-variant',
    description: 'Come back in on the other side after leaving the room.',
    keywords: ['loop', 'edge', 'screen', 'asteroids'],
    parameters: { axes: defineAxes('Wrap') },
    supportsAppliesTo: true,
    eventRequirement: {
      eventKinds: ['outsideRoom', 'step'],
      hint: 'Wrapping happens on leaving the room, so it belongs in the Outside room event.',
    },
    summary: 'Wrap around the room {axes}',
    generateCode: ({ args, formatCall }) => `${formatCall('wrap_around_room', args.axes)};`,
  }),
  defineAction({
    type: 'keepInRoom',
    label: 'Keep in room',
    icon: 'fit-to-screen-outline',
    description: 'Stop at the sides of the room.',
    keywords: ['clamp', 'edge', 'screen', 'stay', 'inside'],
    parameters: { axes: defineAxes('Keep in') },
    supportsAppliesTo: true,
    eventRequirement: {
      eventKinds: ['step', 'key', 'roomEdge'],
      hint: 'This needs to run whenever the instance moves, so it belongs in the Step event.',
    },
    summary: 'Keep inside the room {axes}',
    generateCode: ({ args, formatCall }) => `${formatCall('keep_in_room', args.axes)};`,
  }),
  defineAction({
    type: 'shufflePositions',
    label: 'Shuffle',
    icon: 'shuffle-variant',
    description: 'Swap the positions of all instances of an object at random.',
    keywords: ['mix', 'cards', 'memory', 'puzzle'],
    parameters: { object: defineResource('Object', 'objects') },
    summary: 'Shuffle the positions of every {object}',
    generateCode: ({ args, formatCall }) => `${formatCall('shuffle_positions', args.object)};`,
  }),
];
