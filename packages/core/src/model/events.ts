import type { Action } from './action';

export const EVENT_KINDS = [
  'create',
  'step',
  'draw',
  'destroy',
  'collision',
  'tap',
  'key',
  'alarm',
  'outsideRoom',
  'globalTap',
  'swipe',
  'roomStart',
  'roomEdge',
  'animationEnd',
  'livesDepleted',
  'drawHud',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const INPUT_PHASES = ['pressed', 'held', 'released'] as const;
export type InputPhase = (typeof INPUT_PHASES)[number];

export const COLLISION_PHASES = ['enter', 'stay', 'exit'] as const;
export type CollisionPhase = (typeof COLLISION_PHASES)[number];

export type EventPhase = InputPhase | CollisionPhase;

export const SWIPE_DIRECTIONS = ['any', 'left', 'right', 'up', 'down'] as const;
export type SwipeDirection = (typeof SWIPE_DIRECTIONS)[number];

export const ROOM_SIDES = ['any', 'left', 'right', 'top', 'bottom'] as const;
export type RoomSide = (typeof ROOM_SIDES)[number];

export const ALARM_COUNT = 12;

/** Identifies an event: an object has at most one event per trigger. */
export interface EventTrigger {
  kind: EventKind;
  /**
   * `collision`: an object id. `key`: a name from `KEY_CODES`. `alarm`: `'0'` to `'11'`.
   * `swipe`: a `SwipeDirection`. `roomEdge`: a `RoomSide`.
   */
  param?: string;
  phase?: EventPhase;
}

export interface GameEvent extends EventTrigger {
  actions: Action[];
}

const DEFAULT_PHASES: Partial<Record<EventKind, EventPhase>> = {
  tap: 'pressed',
  globalTap: 'pressed',
  key: 'held',
  collision: 'enter',
};

const DEFAULT_PARAMS: Partial<Record<EventKind, string>> = { swipe: 'any', roomEdge: 'any' };

/** Returns `trigger.phase` or its kind's default; undefined for a kind that has no phases. */
export function getEventPhase(trigger: EventTrigger): EventPhase | undefined {
  return trigger.phase ?? DEFAULT_PHASES[trigger.kind];
}

/** Returns `trigger.param` or its kind's default; undefined for a kind that has no parameter. */
export function getEventParam(trigger: EventTrigger): string | undefined {
  return trigger.param ?? DEFAULT_PARAMS[trigger.kind];
}

/** Returns a string that is equal for two triggers exactly when they name the same event. */
export function getEventKey(trigger: EventTrigger): string {
  return [trigger.kind, getEventParam(trigger), getEventPhase(trigger)].filter(Boolean).join(':');
}

export function findEvent(events: readonly GameEvent[], eventKey: string): GameEvent | undefined {
  return events.find((event) => getEventKey(event) === eventKey);
}
