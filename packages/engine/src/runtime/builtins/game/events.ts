import type { EventKind } from '@spritefold/core';

import type { ObjectEvent, ObjectType } from '../../instances/ObjectType';
import { createIndexError } from '../../script/arrays';
import { ALARM_COUNT } from '../../timing/InstanceTimers';
import {
  type Builtin,
  declareNumbers,
  defineConstant,
  defineEventFunction,
  defineFunction,
  defineVariable,
} from '../definition';
import { requireOption } from '../requireOption';
import { OBJECT } from './parameters';

/** The events that `event_perform` can run, with their numbers in classic GML. */
const EVENT_TYPES: readonly { name: string; value: number; kind: EventKind; label: string }[] = [
  { name: 'ev_create', value: 0, kind: 'create', label: 'Create' },
  { name: 'ev_destroy', value: 1, kind: 'destroy', label: 'Destroy' },
  { name: 'ev_alarm', value: 2, kind: 'alarm', label: 'Alarm' },
  { name: 'ev_step', value: 3, kind: 'step', label: 'Step' },
  { name: 'ev_draw', value: 8, kind: 'draw', label: 'Draw' },
];

function requireAlarmIndex(index: number): number {
  if (index < 0 || index >= ALARM_COUNT) throw createIndexError(index, ALARM_COUNT);
  return Math.trunc(index);
}

function findEvent(
  type: ObjectType,
  eventType: number,
  alarmIndex: number,
): ObjectEvent | undefined {
  const { kind } = requireOption(EVENT_TYPES, eventType, 'type');
  return kind === 'alarm' ? type.alarmEvents[requireAlarmIndex(alarmIndex)] : type.findEvent(kind);
}

export const EVENT_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'alarm',
    type: 'number',
    scope: 'instance',
    length: ALARM_COUNT,
    get: (_game, self, index) => self.getTimers().getAlarm(index),
    set: (_game, self, tickCount, index) => self.getTimers().setAlarm(index, tickCount),
    description: 'The ticks until each of the Alarm events 0 to 11 runs, or -1 if it is not set.',
    example: 'alarm[0] = 2 * room_speed;',
  }),
  defineFunction({
    name: 'alarm_get',
    parameters: declareNumbers('index'),
    returns: 'number',
    call: (_game, self, index) => self.getTimers().getAlarm(requireAlarmIndex(index)),
    description: 'The same as reading alarm[index].',
    example: 'ticks_left = alarm_get(0); // -1',
  }),
  defineFunction({
    name: 'alarm_set',
    parameters: declareNumbers('index', 'ticks'),
    returns: 'void',
    call: (_game, self, index, tickCount) =>
      self.getTimers().setAlarm(requireAlarmIndex(index), tickCount),
    description: 'The same as setting alarm[index].',
    example: 'alarm_set(0, 30);',
  }),
  defineEventFunction({
    name: 'event_inherited',
    parameters: [],
    returns: 'void',
    call: ({ events }, self, other) => events.trigger(events.runningEvent?.inherited, self, other),
    description: 'Runs the parent object’s version of the current event.',
    example: 'event_inherited();',
  }),
  defineEventFunction({
    name: 'event_perform',
    parameters: declareNumbers('type', 'number'),
    returns: 'void',
    call: (game, self, other, eventType, alarmIndex) =>
      game.events.trigger(findEvent(self.type, eventType, alarmIndex), self, other),
    description:
      'Runs one of this instance’s events now. The number picks the alarm, and is 0 for other events.',
    example: 'event_perform(ev_alarm, 0);',
  }),
  defineEventFunction({
    name: 'event_perform_object',
    parameters: [OBJECT, ...declareNumbers('type', 'number')],
    returns: 'void',
    call: (game, self, other, object, eventType, alarmIndex) =>
      game.events.trigger(
        findEvent(game.getObjectType(object), eventType, alarmIndex),
        self,
        other,
      ),
    description: 'Runs an event of another object on this instance.',
    example: 'event_perform_object(enemy, ev_create, 0);',
  }),
  ...EVENT_TYPES.map(({ name, value, label }) =>
    defineConstant({ name, value, description: `The ${label} event, for event_perform.` }),
  ),
  defineConstant({
    name: 'ev_step_normal',
    value: 0,
    description: 'The number that goes with ev_step.',
  }),
];
