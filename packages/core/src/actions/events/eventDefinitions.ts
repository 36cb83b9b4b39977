import {
  ALARM_COUNT,
  type EventKind,
  type EventPhase,
  KEY_CODES,
  type RoomSide,
  type SwipeDirection,
} from '../../model';
import { getKeyLabel } from '../keyLabels';

export interface EventOption<Value extends string = string> {
  value: Value;
  label: string;
}

/** What the event picker asks for to fill `EventTrigger.param`. */
export type EventParameter =
  | { kind: 'object'; label: string }
  | { kind: 'key' | 'choice'; label: string; options: readonly EventOption[] };

export interface EventDefinition {
  label: string;
  /** A Material Design icon name. */
  icon: string;
  /** One line on when the event runs. */
  explanation: string;
  parameter?: EventParameter;
  /** The first is the default. */
  phases?: readonly EventOption<EventPhase>[];
}

const PRESSED: EventOption<EventPhase> = { value: 'pressed', label: 'Pressed' };
const HELD: EventOption<EventPhase> = { value: 'held', label: 'Held' };
const RELEASED: EventOption<EventPhase> = { value: 'released', label: 'Released' };

const KEY_OPTIONS = [...KEY_CODES.keys()].map((value) => ({ value, label: getKeyLabel(value) }));

export const ALARM_OPTIONS: readonly EventOption[] = Array.from(
  { length: ALARM_COUNT },
  (_, index) => ({ value: String(index), label: String(index) }),
);

const SWIPE_OPTIONS: EventOption<SwipeDirection>[] = [
  { value: 'any', label: 'Any direction' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'up', label: 'Up' },
  { value: 'down', label: 'Down' },
];

const SIDE_OPTIONS: EventOption<RoomSide>[] = [
  { value: 'any', label: 'Any side' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'top', label: 'Top' },
  { value: 'bottom', label: 'Bottom' },
];

export const EVENT_DEFINITIONS: Record<EventKind, EventDefinition> = {
  create: { label: 'Create', icon: 'creation', explanation: 'Once, when an instance appears.' },
  step: { label: 'Step', icon: 'shoe-print', explanation: 'On every tick, many times a second.' },
  collision: {
    label: 'Collision',
    icon: 'vector-combine',
    explanation: 'When it runs into another object.',
    parameter: { kind: 'object', label: 'With' },
    phases: [
      { value: 'enter', label: 'Begins' },
      { value: 'stay', label: 'Continues' },
      { value: 'exit', label: 'Ends' },
    ],
  },
  destroy: {
    label: 'Destroy',
    icon: 'trash-can-outline',
    explanation: 'Once, when an instance is removed.',
  },
  alarm: {
    label: 'Alarm',
    icon: 'alarm',
    explanation: 'When a countdown from Set alarm runs out.',
    parameter: { kind: 'choice', label: 'Alarm', options: ALARM_OPTIONS },
  },
  tap: {
    label: 'Tap',
    icon: 'gesture-tap',
    explanation: 'When a finger touches this instance.',
    phases: [PRESSED, HELD, RELEASED],
  },
  globalTap: {
    label: 'Tap anywhere',
    icon: 'gesture-tap-box',
    explanation: 'When a finger touches any part of the screen.',
    phases: [PRESSED, HELD, RELEASED],
  },
  swipe: {
    label: 'Swipe',
    icon: 'gesture-swipe',
    explanation: 'When a finger slides quickly across the screen.',
    parameter: { kind: 'choice', label: 'Direction', options: SWIPE_OPTIONS },
  },
  key: {
    label: 'Key/Button',
    icon: 'gamepad-variant-outline',
    explanation: 'When a key or a button of the on-screen pad is used.',
    parameter: { kind: 'key', label: 'Key', options: KEY_OPTIONS },
    phases: [HELD, PRESSED, RELEASED],
  },
  draw: {
    label: 'Draw',
    icon: 'brush',
    explanation: 'Draws the instance, in place of its sprite.',
  },
  drawHud: {
    label: 'Draw HUD',
    icon: 'picture-in-picture-top-right-outline',
    explanation: 'Draws on top of everything, fixed to the screen.',
  },
  animationEnd: {
    label: 'Animation end',
    icon: 'filmstrip',
    explanation: 'When the sprite has shown its last frame.',
  },
  roomStart: {
    label: 'Room start',
    icon: 'flag-outline',
    explanation: 'When a room begins, after every Create event.',
  },
  roomEdge: {
    label: 'Room edge',
    icon: 'arrow-collapse-right',
    explanation: 'When it reaches a side of the room.',
    parameter: { kind: 'choice', label: 'Side', options: SIDE_OPTIONS },
  },
  outsideRoom: {
    label: 'Outside room',
    icon: 'location-exit',
    explanation: 'When it has completely left the room.',
  },
  livesDepleted: {
    label: 'No more lives',
    icon: 'heart-broken-outline',
    explanation: 'When the last life is lost.',
  },
};

/** The sections of the event picker. Each kind appears once. */
export const EVENT_SECTIONS: readonly { title: string; kinds: readonly EventKind[] }[] = [
  { title: 'Basics', kinds: ['create', 'step', 'collision', 'destroy', 'alarm'] },
  { title: 'Touch and keys', kinds: ['tap', 'globalTap', 'swipe', 'key'] },
  { title: 'Drawing', kinds: ['draw', 'drawHud', 'animationEnd'] },
  { title: 'Room and game', kinds: ['roomStart', 'roomEdge', 'outsideRoom', 'livesDepleted'] },
];
