import { formatAssignment } from '../code/expressions';
import { defineAction } from './defineAction';
import { defineSetter, isNegativeNumber } from './defineSetter';
import { defineDirection, defineNumber, defineSpeed } from './parameterFactories';

export const SPEED_ACTIONS = [
  defineAction({
    type: 'stopMotion',
    label: 'Stop',
    icon: 'hand-back-left-outline',
    description: 'Stop moving.',
    keywords: ['halt', 'freeze', 'still'],
    supportsAppliesTo: true,
    summary: 'Stop moving',
    generateCode: () => 'speed = 0;',
  }),
  defineSetter({
    type: 'setHorizontalSpeed',
    label: 'Horizontal speed',
    icon: 'arrow-left-right',
    description: 'Set the speed to the left or right.',
    keywords: ['hspeed', 'sideways', 'walk'],
    variable: 'hspeed',
    noun: 'the horizontal speed',
    value: defineNumber('Speed', 4, { help: 'Pixels per tick. Below 0 is to the left.' }),
  }),
  defineSetter({
    type: 'setVerticalSpeed',
    label: 'Vertical speed',
    icon: 'arrow-up-down',
    description: 'Set the speed upward or downward.',
    keywords: ['vspeed', 'jump', 'flap', 'fall'],
    variable: 'vspeed',
    noun: 'the vertical speed',
    value: defineNumber('Speed', -8, { help: 'Pixels per tick. Below 0 is upward.' }),
  }),
  defineSetter({
    type: 'setSpeed',
    label: 'Set speed',
    icon: 'speedometer',
    description: 'Go faster or slower in the same direction.',
    keywords: ['accelerate', 'brake'],
    variable: 'speed',
    noun: 'the speed',
    value: defineSpeed(4),
  }),
  defineAction({
    type: 'setDirection',
    label: 'Set direction',
    icon: 'compass-outline',
    description: 'Head another way at the same speed.',
    keywords: ['turn', 'steer', 'angle'],
    parameters: { value: defineDirection(90) },
    supportsAppliesTo: true,
    relativeDescription: 'Turn left by this angle',
    summary: ({ values, isRelative }) => {
      if (!isRelative) return 'Set the direction to {value}';
      return `Turn ${isNegativeNumber(values.value) ? 'right' : 'left'} by {|value|} degree(s)`;
    },
    generateCode: ({ args, isRelative }) => formatAssignment('direction', args.value, isRelative),
  }),
  defineAction({
    type: 'limitSpeed',
    label: 'Limit speed',
    icon: 'speedometer-slow',
    description: 'Slow the instance down if it is going too fast.',
    keywords: ['maximum', 'cap', 'top'],
    parameters: { speed: defineSpeed(8, 'Top speed') },
    supportsAppliesTo: true,
    summary: 'Limit the speed to {speed}',
    generateCode: ({ args, formatCall }) => `speed = ${formatCall('min', 'speed', args.speed)};`,
  }),
  defineSetter({
    type: 'setFriction',
    label: 'Friction',
    icon: 'car-brake-hold',
    description: 'Slow the instance down a little on every tick.',
    keywords: ['drag', 'brake', 'slide'],
    variable: 'friction',
    noun: 'the friction',
    value: defineNumber('Friction', 0.1, {
      range: { min: 0, max: 1, step: 0.05 },
      help: 'Speed lost per tick.',
    }),
  }),
];
