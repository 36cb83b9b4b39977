import { MAX_ANIMATION_FPS } from '../../model';
import { formatAssignments, formatOperand } from '../code/expressions';
import { defineAction } from './defineAction';
import { defineSetter } from './defineSetter';
import { STEP_REQUIREMENT } from './eventRequirements';
import {
  defineChoice,
  defineColor,
  defineNumber,
  defineOpacity,
  defineOptionalResource,
  definePixels,
  defineResource,
} from './parameterFactories';

const SCALE_RANGE = { min: 0.25, max: 4, step: 0.25 };

export const APPEARANCE_ACTIONS = [
  defineAction({
    type: 'setSprite',
    label: 'Change sprite',
    icon: 'image-outline',
    description: 'Show a different sprite.',
    keywords: ['picture', 'costume', 'look', 'animation'],
    parameters: { sprite: defineResource('Sprite', 'sprites') },
    supportsAppliesTo: true,
    summary: 'Change the sprite to {sprite}',
    generateCode: ({ args }) => `sprite_index = ${args.sprite};`,
  }),
  defineAction({
    type: 'animateMovement',
    label: 'Animate moves',
    icon: 'animation-play-outline',
    description: 'Switch sprites to match standing, moving and jumping.',
    keywords: ['idle', 'run', 'walk', 'animation', 'behaviour'],
    parameters: {
      idleSprite: defineResource('Standing', 'sprites'),
      movingSprite: defineResource('Moving', 'sprites'),
      airborneSprite: defineOptionalResource('In the air', 'sprites', 'For platform games.'),
    },
    eventRequirement: STEP_REQUIREMENT,
    summary: ({ values }) =>
      values.airborneSprite
        ? 'Stand as {idleSprite} and move as {movingSprite} and jump as {airborneSprite}'
        : 'Stand as {idleSprite} and move as {movingSprite}',
    generateCode: ({ args, formatCall }) => {
      const sprites = [args.idleSprite, args.movingSprite, args.airborneSprite].filter(Boolean);
      return `${formatCall('animate_movement', ...sprites)};`;
    },
  }),
  defineSetter({
    type: 'setFrame',
    label: 'Set frame',
    icon: 'filmstrip-box',
    description: 'Show one frame of the sprite.',
    keywords: ['image_index', 'animation'],
    variable: 'image_index',
    noun: 'the frame',
    value: defineNumber('Frame', 0, { help: 'The first frame is 0.' }),
  }),
  defineAction({
    type: 'setAnimationSpeed',
    label: 'Animation speed',
    icon: 'play-speed',
    description: 'Play the sprite faster or slower, or hold it still.',
    keywords: ['image_speed', 'fps', 'freeze'],
    parameters: {
      framesPerSecond: defineNumber('Frames per second', 10, {
        range: { min: 0, max: MAX_ANIMATION_FPS, step: 1 },
      }),
    },
    supportsAppliesTo: true,
    summary: 'Animate at {framesPerSecond} frames per second',
    generateCode: ({ args }) =>
      `image_speed = ${formatOperand(args.framesPerSecond)} / room_speed;`,
  }),
  defineAction({
    type: 'flipSprite',
    label: 'Flip',
    icon: 'flip-horizontal',
    description: 'Mirror the sprite, so that it faces another way.',
    keywords: ['face', 'turn', 'left', 'right'],
    parameters: {
      mode: defineChoice('Flip', [
        { value: 'horizontal', label: 'Left to right', code: 'image_xscale *= -1;' },
        { value: 'vertical', label: 'Upside down', code: 'image_yscale *= -1;' },
        { value: 'left', label: 'To face left', code: 'if (image_xscale > 0) image_xscale *= -1;' },
        {
          value: 'right',
          label: 'To face right',
          code: 'if (image_xscale < 0) image_xscale *= -1;',
        },
      ]),
    },
    supportsAppliesTo: true,
    summary: 'Flip the sprite {mode}',
    generateCode: ({ args }) => args.mode,
  }),
  defineAction({
    type: 'setScale',
    label: 'Scale',
    icon: 'resize',
    description: 'Make the sprite bigger or smaller. 1 is its normal size.',
    keywords: ['size', 'grow', 'shrink', 'stretch'],
    parameters: {
      xScale: defineNumber('Width', 2, { unit: 'times', range: SCALE_RANGE }),
      yScale: defineNumber('Height', 2, { unit: 'times', range: SCALE_RANGE }),
    },
    supportsAppliesTo: true,
    relativeDescription: 'Add to the current scale',
    summary: ({ isRelative }) =>
      isRelative
        ? 'Add {xScale} to the scale across and {yScale} down'
        : 'Make it {xScale} times as wide and {yScale} times as high',
    generateCode: ({ args, isRelative }) =>
      formatAssignments({ image_xscale: args.xScale, image_yscale: args.yScale }, isRelative),
  }),
  defineSetter({
    type: 'setRotation',
    label: 'Rotate',
    icon: 'rotate-left',
    description: 'Turn the sprite around its origin.',
    keywords: ['image_angle', 'spin', 'tilt'],
    variable: 'image_angle',
    noun: 'the rotation',
    value: defineNumber('Angle', 45, {
      unit: 'degrees',
      range: { min: -180, max: 180, step: 5 },
      help: 'Type “direction” to point the way it is moving.',
    }),
  }),
  defineAction({
    type: 'setTint',
    label: 'Tint',
    icon: 'format-color-fill',
    description: 'Colour the sprite. White gives its normal colours.',
    keywords: ['image_blend', 'color', 'flash'],
    parameters: { color: defineColor('#FF6B5A') },
    supportsAppliesTo: true,
    summary: 'Tint the sprite {color}',
    generateCode: ({ args }) => `image_blend = ${args.color};`,
  }),
  defineSetter({
    type: 'setOpacity',
    label: 'Fade',
    icon: 'circle-opacity',
    description: 'Make the sprite see-through.',
    keywords: ['image_alpha', 'opacity', 'transparent', 'ghost'],
    variable: 'image_alpha',
    noun: 'the opacity',
    value: defineOpacity(0.5),
  }),
  defineAction({
    type: 'setVisibility',
    label: 'Show or hide',
    icon: 'eye-off-outline',
    description: 'Hide an instance or show it again. Hidden instances still collide.',
    keywords: ['visible', 'invisible', 'appear', 'blink'],
    parameters: {
      visibility: defineChoice('Make it', [
        { value: 'hidden', label: 'Hidden', code: 'false' },
        { value: 'visible', label: 'Visible', code: 'true' },
        { value: 'toggled', label: 'The opposite', code: '!visible' },
      ]),
    },
    supportsAppliesTo: true,
    summary: ({ values }) =>
      values.visibility === 'toggled'
        ? 'Switch {targets} between hidden and visible'
        : 'Make {targets} {visibility}',
    generateCode: ({ args }) => `visible = ${args.visibility};`,
  }),
  defineSetter({
    type: 'setDepth',
    label: 'Set depth',
    icon: 'layers-outline',
    description: 'Draw the instance in front of others or behind them.',
    keywords: ['layer', 'order', 'back'],
    variable: 'depth',
    noun: 'the depth',
    value: defineNumber('Depth', 0, { help: 'Lower numbers are drawn in front.' }),
  }),
  defineSetter({
    type: 'setElevation',
    label: 'Height in 3D',
    icon: 'axis-z-arrow',
    description: 'Lift the instance off the ground of a 3D room.',
    keywords: ['z', 'float', 'fly', 'raise'],
    requires3d: true,
    variable: 'z',
    noun: 'the height above the ground',
    value: definePixels('Height', 8),
  }),
];
