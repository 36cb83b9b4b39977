import { defineAction } from './defineAction';
import {
  defineColor,
  defineExpression,
  defineNumber,
  defineResource,
  defineSeconds,
  defineSpeed,
  defineText,
} from './parameterFactories';
import {
  formatCoordinates,
  POSITION_PARAMETERS,
  RELATIVE_POSITION_DESCRIPTION,
  summarizePosition,
} from './placement';

export const EFFECT_ACTIONS = [
  defineAction({
    type: 'playSound',
    label: 'Play sound',
    icon: 'volume-high',
    description: 'Play a sound effect or a piece of music.',
    keywords: ['audio', 'music', 'song', 'noise'],
    parameters: { sound: defineResource('Sound', 'sounds') },
    summary: 'Play {sound}',
    generateCode: ({ args, formatCall }) => `${formatCall('sound_play', args.sound)};`,
  }),
  defineAction({
    type: 'burstParticles',
    label: 'Particles',
    icon: 'flare',
    description: 'Send out a burst of sparks.',
    keywords: ['explosion', 'explode', 'effect', 'confetti', 'dust'],
    parameters: {
      color: defineColor('#FFD24A'),
      count: defineNumber('How many', 16, { range: { min: 1, max: 100, step: 1 } }),
      speed: defineSpeed(3),
      ...POSITION_PARAMETERS,
    },
    supportsAppliesTo: true,
    relativeDescription: RELATIVE_POSITION_DESCRIPTION,
    isRelativeByDefault: true,
    summary: (context) => `Burst {count} {color} particles ${summarizePosition(context)}`,
    generateCode: (context) => {
      const { color, count, speed } = context.args;
      const position = formatCoordinates(context, 'x', 'y');
      return `${context.formatCall('burst_particles', ...position, color, count, speed)};`;
    },
  }),
  defineAction({
    type: 'shakeCamera',
    label: 'Shake camera',
    icon: 'vibrate',
    description: 'Shake the screen for a moment.',
    keywords: ['earthquake', 'impact', 'effect', 'rumble'],
    parameters: {
      strength: defineNumber('Strength', 5, {
        unit: 'pixels',
        range: { min: 1, max: 20, step: 1 },
      }),
      seconds: defineSeconds('For', 0.25),
    },
    summary: 'Shake the camera by {strength} pixel(s) for {seconds} second(s)',
    generateCode: ({ args, formatCall }) =>
      `${formatCall('shake_camera', args.strength, args.seconds)};`,
  }),
  defineAction({
    type: 'stopSound',
    label: 'Stop sound',
    icon: 'volume-off',
    description: 'Stop a sound that is playing.',
    keywords: ['audio', 'music', 'mute'],
    parameters: { sound: defineResource('Sound', 'sounds') },
    summary: 'Stop {sound}',
    generateCode: ({ args, formatCall }) => `${formatCall('sound_stop', args.sound)};`,
  }),
  defineAction({
    type: 'stopAllSounds',
    label: 'Stop all sounds',
    icon: 'volume-mute',
    description: 'Stop the music and every sound effect.',
    keywords: ['audio', 'silence', 'mute'],
    summary: 'Stop all sounds',
    generateCode: ({ formatCall }) => `${formatCall('sound_stop_all')};`,
  }),
  defineAction({
    type: 'showMessage',
    label: 'Show message',
    icon: 'message-text-outline',
    description: 'Show some text and wait until the player closes it.',
    keywords: ['dialog', 'say', 'talk', 'popup'],
    parameters: { text: defineText('Message', 'Hello!', { isMultiline: true }) },
    summary: 'Show the message {text}',
    generateCode: ({ args, formatCall }) => `${formatCall('show_message', args.text)};`,
  }),
  defineAction({
    type: 'logValue',
    label: 'Write to log',
    icon: 'bug-outline',
    description: 'Add a value to the debug log, which you can read when Play is paused.',
    keywords: ['print', 'console', 'test'],
    parameters: { value: defineExpression('Value', 'x') },
    supportsAppliesTo: true,
    summary: 'Write {value} to the log',
    generateCode: ({ args, formatCall }) => `${formatCall('show_debug_message', args.value)};`,
  }),
];
