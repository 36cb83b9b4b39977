import type {
  CollisionPhase,
  EventKind,
  GameSettings,
  InputPhase,
  Rectangle,
  RoomSide,
  Size,
  SoundKind,
  SwipeDirection,
  VariableDeclaration,
} from '@spritefold/core';

import type { Color } from './drawList';

export interface SpriteDefinition extends Size {
  name: string;
  /** May be empty. */
  frames: FrameDefinition[];
  originX: number;
  originY: number;
  animFps: number;
  collisionBox: Rectangle;
}

export interface FrameDefinition extends Size {
  textureIndex: number;
}

export interface SoundDefinition {
  name: string;
  fileUri: string;
  kind: SoundKind;
  volume: number;
  loop: boolean;
  durationMs: number;
}

export interface BackgroundDefinition {
  name: string;
  textureIndex: number;
  tile: boolean;
  fitsHeight?: boolean;
  hSpeed: number;
  vSpeed: number;
}

type ParameterizedEventDefinition =
  | { kind: 'collision'; objectIndex: number; phase: CollisionPhase }
  | { kind: 'key'; keyCode: number; phase: InputPhase }
  | { kind: 'tap' | 'globalTap'; phase: InputPhase }
  | { kind: 'alarm'; alarmIndex: number }
  | { kind: 'swipe'; direction: SwipeDirection }
  | { kind: 'roomEdge'; side: RoomSide };

export type EventDefinition =
  ParameterizedEventDefinition | { kind: Exclude<EventKind, ParameterizedEventDefinition['kind']> };

export interface ObjectDefinition {
  name: string;
  spriteIndex: number;
  parentIndex: number;
  visible: boolean;
  solid: boolean;
  depth: number;
  isOneWay: boolean;
  isHud: boolean;
  /** The object's own declarations, without the inherited ones. */
  variables: VariableDeclaration[];
  /** The object's own events, in the project's order. */
  events: EventDefinition[];
}

export interface PlacementDefinition {
  objectIndex: number;
  x: number;
  y: number;
  variables?: VariableDeclaration[];
}

export interface RoomDefinition extends Size {
  name: string;
  is3d: boolean;
  backgroundColor: Color;
  backgroundIndex: number;
  musicIndex: number;
  followObjectIndex: number;
  viewSize: Size;
  placements: PlacementDefinition[];
}

/**
 * Everything about a game except its code, as plain JSON. Resources keep the project's order, and
 * a resource's index is also its handle in scripts. An index of `NO_RESOURCE` refers to none.
 */
export interface GameDefinition {
  settings: Omit<GameSettings, 'firstRoomId'>;
  firstRoomIndex: number;
  /** The image file of each `textureIndex`. */
  textureUris: string[];
  sprites: SpriteDefinition[];
  sounds: SoundDefinition[];
  backgrounds: BackgroundDefinition[];
  objects: ObjectDefinition[];
  rooms: RoomDefinition[];
  /** The keys that the on-screen pad shows. */
  usedKeyCodes: number[];
  /** What a key does, such as "Jump", by key code. Only keys with a known role have an entry. */
  keyRoles: Partial<Record<number, string>>;
}
