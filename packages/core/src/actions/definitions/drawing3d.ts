import { defineAction, type UngroupedDefinition } from './defineAction';
import { DRAWING_FIELDS } from './drawing';
import { DRAW_3D_REQUIREMENT } from './eventRequirements';
import {
  defineColor,
  defineDirection,
  defineNumber,
  defineOptionalResource,
  definePixels,
  defineResource,
  defineToggle,
} from './parameterFactories';
import { formatCoordinates, POSITION_PARAMETERS, summarizeCorners } from './placement';

const PRIMITIVE_FIELDS = {
  ...DRAWING_FIELDS,
  eventRequirement: DRAW_3D_REQUIREMENT,
  requires3d: true,
};

/** The direction in which a follow camera looks when it does not turn: toward the room's top. */
const FIXED_CAMERA_DIRECTION = 90;

type Point3d = [x: number, y: number, z: number];

interface PrimitiveFields extends Pick<
  UngroupedDefinition,
  'type' | 'label' | 'icon' | 'description' | 'keywords'
> {
  functionName: string;
  from?: Point3d;
  to?: Point3d;
}

/** Defines an action that draws a primitive in the box between two corners. */
function definePrimitive({
  functionName,
  from = [-16, -16, 0],
  to = [16, 16, 32],
  ...fields
}: PrimitiveFields): UngroupedDefinition {
  return defineAction({
    ...fields,
    ...PRIMITIVE_FIELDS,
    parameters: {
      x1: definePixels('From X', from[0]),
      y1: definePixels('From Y', from[1]),
      z1: definePixels('From height', from[2]),
      x2: definePixels('To X', to[0]),
      y2: definePixels('To Y', to[1]),
      z2: definePixels('To height', to[2]),
      texture: defineOptionalResource(
        'Texture',
        'backgrounds',
        'A picture to cover it. For a plain colour, use Set colour.',
      ),
      horizontalRepeatCount: defineNumber('Repeats across', 1),
      verticalRepeatCount: defineNumber('Repeats down', 1),
    },
    summary: (context) => {
      const texture = context.values.texture ? '{texture} ' : '';
      return `Draw a ${texture}${fields.label.toLowerCase()} ${summarizeCorners(context)}`;
    },
    generateCode: (context) => {
      const { texture, horizontalRepeatCount, verticalRepeatCount } = context.args;
      const corners = formatCoordinates(context, 'x1', 'y1', 'z1', 'x2', 'y2', 'z2');
      const optional = texture ? [texture, horizontalRepeatCount, verticalRepeatCount] : [];
      return `${context.formatCall(functionName, ...corners, ...optional)};`;
    },
  });
}

export const DRAWING_3D_ACTIONS = [
  defineAction({
    type: 'setFirstPersonCamera',
    label: 'Eye camera',
    icon: 'eye-outline',
    description: 'See the 3D room through the eyes of this instance.',
    keywords: ['first-person', 'view'],
    parameters: { eyeHeight: definePixels('Eye height', 18) },
    supportsAppliesTo: true,
    requires3d: true,
    summary: 'Look through the eyes of {target} at height {eyeHeight}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('d3d_set_first_person_camera', args.eyeHeight)};`,
  }),
  defineAction({
    type: 'setFollowCamera',
    label: 'Follow camera',
    icon: 'video-outline',
    description: 'Follow this instance through the 3D room, from behind and above.',
    keywords: ['third-person', 'view', 'chase'],
    parameters: {
      distance: definePixels('Distance', 120),
      height: definePixels('Height', 80),
      isTurning: defineToggle('Turn with it', false, 'Leave off with Top-down movement.'),
    },
    supportsAppliesTo: true,
    requires3d: true,
    summary: 'Follow {target} from {distance} pixel(s) behind and {height} above',
    generateCode: ({ args, values, formatCall }) => {
      const optional = values.isTurning ? [] : [FIXED_CAMERA_DIRECTION];
      return `${formatCall('d3d_set_follow_camera', args.distance, args.height, ...optional)};`;
    },
  }),
  definePrimitive({
    type: 'drawBlock',
    label: 'Block',
    icon: 'cube-outline',
    description: 'Draw a 3D block between two corners.',
    keywords: ['cube', 'box'],
    functionName: 'd3d_draw_block',
  }),
  definePrimitive({
    type: 'drawCylinder',
    label: 'Cylinder',
    icon: 'cylinder',
    description: 'Draw an upright 3D cylinder between two corners.',
    keywords: ['pillar', 'tube', 'barrel'],
    functionName: 'd3d_draw_cylinder',
  }),
  definePrimitive({
    type: 'drawCone',
    label: 'Cone',
    icon: 'cone',
    description: 'Draw an upright 3D cone between two corners.',
    keywords: ['tree', 'roof', 'spike'],
    functionName: 'd3d_draw_cone',
  }),
  definePrimitive({
    type: 'drawEllipsoid',
    label: 'Ball',
    icon: 'sphere',
    description: 'Draw a 3D ball between two corners.',
    keywords: ['sphere', 'ellipsoid', 'planet'],
    functionName: 'd3d_draw_ellipsoid',
  }),
  definePrimitive({
    type: 'drawFloor',
    label: 'Floor',
    icon: 'floor-plan',
    description: 'Draw a flat 3D floor or ceiling between two corners.',
    keywords: ['ground', 'plane'],
    functionName: 'd3d_draw_floor',
    from: [-64, -64, 0],
    to: [64, 64, 0],
  }),
  definePrimitive({
    type: 'drawWall',
    label: 'Wall',
    icon: 'wall',
    description: 'Draw a thin upright 3D wall between two corners.',
    keywords: ['fence', 'plane'],
    functionName: 'd3d_draw_wall',
    from: [-32, 0, 0],
    to: [32, 0, 32],
  }),
  defineAction({
    type: 'drawBillboard',
    label: 'Billboard',
    icon: 'billboard',
    description: 'Draw a sprite that stands in the 3D room and always faces the camera.',
    keywords: ['picture', 'flat'],
    parameters: {
      sprite: defineResource('Sprite', 'sprites'),
      width: definePixels('Width', 32),
      height: definePixels('Height', 32),
      ...POSITION_PARAMETERS,
      z: definePixels('Above the ground', 0),
      frame: defineNumber('Frame', 'image_index'),
    },
    ...PRIMITIVE_FIELDS,
    summary: 'Draw {sprite} as a billboard {width} wide and {height} high',
    generateCode: (context) => {
      const { args, formatCall } = context;
      const position = formatCoordinates(context, 'x', 'y', 'z');
      const texture = formatCall('sprite_get_texture', args.sprite, args.frame);
      return `${formatCall('d3d_draw_billboard', ...position, args.width, args.height, texture)};`;
    },
  }),
  defineAction({
    type: 'setLight',
    label: 'Light',
    icon: 'white-balance-sunny',
    description: 'Choose the colour of the light in a 3D room, and where it comes from.',
    keywords: ['sun', 'shade', 'night'],
    parameters: {
      direction: defineDirection(240, 'Comes from'),
      elevation: defineNumber('Height in the sky', 55, {
        unit: 'degrees',
        range: { min: 0, max: 90, step: 5 },
      }),
      color: defineColor('#FFFFFF'),
    },
    requires3d: true,
    summary: 'Shine {color} light from {direction}',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('d3d_set_sunlight', args.direction, args.elevation, args.color)};`,
  }),
  defineAction({
    type: 'setFog',
    label: 'Fog',
    icon: 'weather-fog',
    description: 'Fade distant things in a 3D room into a colour.',
    keywords: ['mist', 'dark', 'haze'],
    parameters: {
      color: defineColor('#BFE6F2'),
      start: definePixels('Starts at', 64),
      end: definePixels('Hides everything at', 480),
    },
    requires3d: true,
    summary: 'Fade into {color} fog from {start} to {end} pixels away',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('d3d_set_fog', 'true', args.color, args.start, args.end)};`,
  }),
];
