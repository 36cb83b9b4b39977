import {
  EVENT_DEFINITIONS,
  type EventKind,
  type EventTrigger,
  getEventKey,
} from '@spritefold/core';

/** Returns whether the picker has more to ask once `kind` is chosen. */
export function hasEventOptions(kind: EventKind): boolean {
  const { parameter, phases } = EVENT_DEFINITIONS[kind];
  return parameter !== undefined || phases !== undefined;
}

/** Preselects the first key, alarm or side that `events` does not use yet. */
export function createDefaultTrigger(
  kind: EventKind,
  events: readonly EventTrigger[],
): EventTrigger {
  const { parameter } = EVENT_DEFINITIONS[kind];
  if (!parameter || parameter.kind === 'object') return { kind };
  const usedKeys = events.map(getEventKey);
  const triggers = parameter.options.map(({ value }) => ({ kind, param: value }));
  return triggers.find((trigger) => !usedKeys.includes(getEventKey(trigger))) ?? triggers[0];
}
