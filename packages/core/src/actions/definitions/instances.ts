import { defineAction } from './defineAction';
import {
  defineDirection,
  defineOptionalResource,
  defineResource,
  defineSpeed,
} from './parameterFactories';
import {
  formatCoordinates,
  POSITION_PARAMETERS,
  RELATIVE_POSITION_DESCRIPTION,
  summarizePosition,
} from './placement';

const OBJECT_PARAMETER = defineResource('Object', 'objects');

const RANDOM_OBJECT_NAMES = ['object1', 'object2', 'object3', 'object4'] as const;

const CREATION_FIELDS = {
  supportsAppliesTo: true,
  relativeDescription: RELATIVE_POSITION_DESCRIPTION,
  isRelativeByDefault: true,
};

export const INSTANCE_ACTIONS = [
  defineAction({
    type: 'createInstance',
    label: 'Create',
    icon: 'plus-circle-outline',
    description: 'Put a new instance of an object in the room.',
    keywords: ['spawn', 'add', 'make', 'clone'],
    parameters: { object: OBJECT_PARAMETER, ...POSITION_PARAMETERS },
    ...CREATION_FIELDS,
    summary: (context) => `Create {object} ${summarizePosition(context)}`,
    generateCode: (context) => {
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('instance_create', ...position, context.args.object)};`;
    },
  }),
  defineAction({
    type: 'destroyInstance',
    label: 'Destroy self',
    targetLabels: { other: 'Destroy other', object: 'Destroy all' },
    icon: 'trash-can-outline',
    description: 'Remove this instance, or another one, from the room.',
    keywords: ['other', 'delete', 'kill', 'die', 'collect'],
    supportsAppliesTo: true,
    summary: 'Destroy {targets}',
    generateCode: ({ formatCall }) => `${formatCall('instance_destroy')};`,
  }),
  defineAction({
    type: 'createMovingInstance',
    label: 'Create moving',
    icon: 'rocket-launch-outline',
    description: 'Put a new instance in the room and set it moving.',
    keywords: ['shoot', 'fire', 'bullet', 'throw', 'spawn'],
    parameters: {
      object: OBJECT_PARAMETER,
      direction: defineDirection(0),
      speed: defineSpeed(8),
      ...POSITION_PARAMETERS,
    },
    ...CREATION_FIELDS,
    summary: (context) =>
      `Create {object} ${summarizePosition(context)} moving {direction} at speed {speed}`,
    generateCode: (context) => {
      const { object, direction, speed } = context.args;
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('launch_instance', ...position, object, direction, speed)};`;
    },
  }),
  defineAction({
    type: 'createRandomInstance',
    label: 'Create one of',
    icon: 'dice-multiple-outline',
    description: 'Pick one of up to four objects at random and create it.',
    keywords: ['spawn', 'choose', 'loot'],
    parameters: {
      object1: defineResource('First object', 'objects'),
      object2: defineOptionalResource('Second object', 'objects'),
      object3: defineOptionalResource('Third object', 'objects'),
      object4: defineOptionalResource('Fourth object', 'objects'),
      ...POSITION_PARAMETERS,
    },
    ...CREATION_FIELDS,
    summary: (context) => {
      const placeholders = RANDOM_OBJECT_NAMES.filter(
        (name) => name === 'object1' || context.values[name],
      ).map((name) => `{${name}}`);
      return `Create ${placeholders.join(' or ')} ${summarizePosition(context)}`;
    },
    generateCode: (context) => {
      const { args, formatCall } = context;
      const objects = RANDOM_OBJECT_NAMES.map((name) => args[name]).filter(Boolean);
      const position = formatCoordinates(context, 'x', 'y');
      return `${formatCall('instance_create', ...position, formatCall('choose', ...objects))};`;
    },
  }),
  defineAction({
    type: 'createInstanceAnywhere',
    label: 'Create anywhere',
    icon: 'map-marker-plus-outline',
    description: 'Put a new instance at a random position that is free of solids.',
    keywords: ['spawn', 'scatter'],
    parameters: { object: OBJECT_PARAMETER },
    summary: 'Create {object} at a random position',
    generateCode: ({ args, formatCall }) => `${formatCall('scatter_instance', args.object)};`,
  }),
  defineAction({
    type: 'changeObject',
    label: 'Change object',
    icon: 'auto-fix',
    description: 'Turn into another object. The Destroy and Create events run.',
    keywords: ['transform', 'become', 'replace'],
    parameters: { object: OBJECT_PARAMETER },
    supportsAppliesTo: true,
    summary: 'Turn {targets} into {object}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('instance_change', args.object, 'true')};`,
  }),
];
