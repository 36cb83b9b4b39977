import { quoteString } from '@spritefold/script';

import { formatOperand } from '../code/expressions';
import { ALARM_OPTIONS } from '../events/eventDefinitions';
import { defineAction } from './defineAction';
import { isNegativeNumber } from './defineSetter';
import {
  defineChoice,
  defineNumber,
  defineResource,
  defineSeconds,
  defineText,
} from './parameterFactories';

export const CONTROL_FLOW_ACTIONS = [
  defineAction({
    type: 'delayActions',
    label: 'After a while',
    icon: 'timer-sand',
    description: 'Run actions later, if the instance is still there. The event carries on at once.',
    keywords: ['wait', 'delay', 'timer', 'seconds'],
    structure: 'block',
    parameters: { seconds: defineSeconds('Wait', 2) },
    summary: 'After {seconds} second(s)',
    generateCode: ({ args }) => `after (${args.seconds})`,
  }),
  defineAction({
    type: 'limitRate',
    label: 'At most every',
    icon: 'timer-refresh-outline',
    description: 'Run actions now, and then not again until some time has passed.',
    keywords: ['cooldown', 'fire rate', 'reload', 'interval', 'timer', 'seconds'],
    structure: 'condition',
    parameters: {
      seconds: defineSeconds('Wait', 0.5),
      timerName: defineText('Timer name', '', {
        isLookupKey: true,
        help: 'Optional. Actions that use the same name share one timer.',
      }),
    },
    summary: 'At most every {seconds} second(s)',
    generateCode: ({ args, values, formatCall, getDefaultTimerName }) => {
      const timerName = values.timerName ? args.timerName : quoteString(getDefaultTimerName());
      return `if (${formatCall('use_cooldown', timerName, args.seconds)})`;
    },
  }),
  defineAction({
    type: 'repeatActions',
    label: 'Repeat',
    icon: 'repeat',
    description: 'Run actions several times in a row, all within this tick.',
    keywords: ['loop', 'times'],
    structure: 'block',
    parameters: { count: defineNumber('Times', 3) },
    summary: 'Repeat {count} time(s)',
    generateCode: ({ args }) => `repeat (${args.count})`,
  }),
  defineAction({
    type: 'iterateInstances',
    label: 'For each',
    icon: 'select-group',
    description: 'Run actions as every instance of an object. Inside, “other” is this instance.',
    keywords: ['loop', 'with', 'all'],
    structure: 'block',
    parameters: { object: defineResource('Object', 'objects') },
    summary: 'For each {object}',
    generateCode: ({ args }) => `with (${args.object})`,
  }),
  defineAction({
    type: 'setAlarm',
    label: 'Set alarm',
    icon: 'alarm',
    description: 'Start a countdown that runs an Alarm event when it ends.',
    keywords: ['timer', 'wait', 'delay', 'clock'],
    parameters: {
      alarm: defineChoice(
        'Alarm',
        ALARM_OPTIONS.map((option) => ({ ...option, code: option.value })),
      ),
      duration: defineNumber('Goes off in', 60, { help: '-1 turns the alarm off.' }),
      unit: defineChoice('Unit', [
        { value: 'ticks', label: 'Ticks', code: '' },
        { value: 'seconds', label: 'Seconds', code: 'room_speed' },
      ]),
    },
    supportsAppliesTo: true,
    summary: ({ values }) => {
      if (isNegativeNumber(values.duration)) return 'Turn alarm {alarm} off';
      return `Set alarm {alarm} to {duration} ${values.unit === 'ticks' ? 'tick' : 'second'}(s)`;
    },
    generateCode: ({ args }) => {
      const ticks = args.unit ? `${formatOperand(args.duration)} * ${args.unit}` : args.duration;
      return `alarm[${args.alarm}] = ${ticks};`;
    },
  }),
  defineAction({
    type: 'exitEvent',
    label: 'Exit event',
    icon: 'exit-to-app',
    description: 'Skip the rest of the actions in this event.',
    keywords: ['stop', 'return', 'break'],
    summary: 'Exit this event',
    generateCode: () => 'exit;',
  }),
  defineAction({
    type: 'callParentEvent',
    label: 'Call parent',
    icon: 'file-tree-outline',
    description: 'Run the parent object’s actions for this event.',
    keywords: ['inherit', 'super'],
    summary: 'Run the parent’s event',
    generateCode: ({ formatCall }) => `${formatCall('event_inherited')};`,
  }),
  defineAction({
    type: 'addComment',
    label: 'Comment',
    icon: 'comment-text-outline',
    description: 'Leave a note for yourself. It does nothing in the game.',
    keywords: ['explain', 'remark'],
    parameters: { text: defineText('Comment', '', { isMultiline: true }) },
    summary: ({ values }) => (String(values.text).trim() ? '{text}' : 'Comment'),
    generateCode: ({ values }) =>
      String(values.text)
        .split(/\r\n?|\n/)
        .map((line) => `// ${line}`.trimEnd())
        .join('\n'),
  }),
];
