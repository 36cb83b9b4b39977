import type { GameEvent } from './events';
import type { Rectangle, Size } from './geometry';
import type { VariableDeclaration } from './variables';

export interface FrameRef {
  /** `media/<file name>`, relative to the project's directory or to the package root. */
  fileUri: string;
  width: number;
  height: number;
  /** Always equal to the frame's index in `Sprite.frames`. */
  order: number;
}

export interface Sprite {
  id: string;
  name: string;
  /** May be empty. Frames of different sizes share their top-left corner. */
  frames: FrameRef[];
  originX: number;
  originY: number;
  animFps: number;
  /** In frame pixels. The default is the whole frame. */
  collisionBox?: Rectangle;
}

export const SOUND_KINDS = ['effect', 'music'] as const;
export type SoundKind = (typeof SOUND_KINDS)[number];

export interface Sound {
  id: string;
  name: string;
  fileUri: string;
  kind: SoundKind;
  volume: number;
  loop: boolean;
  durationMs: number;
}

export interface Background {
  id: string;
  name: string;
  fileUri: string;
  /** True repeats the image; false stretches it over the room. */
  tile: boolean;
  /** With `tile`, scales the image to the room's height, so that it repeats only sideways. */
  fitsHeight?: boolean;
  /** Pixels per tick. */
  hSpeed: number;
  /** Pixels per tick. */
  vSpeed: number;
}

export interface GameObject {
  id: string;
  name: string;
  spriteId?: string;
  visible: boolean;
  solid: boolean;
  depth: number;
  parentId?: string;
  events: GameEvent[];
  variables: VariableDeclaration[];
  /** A solid that blocks only from above. */
  isOneWay: boolean;
  /** Fixed to the screen, always 2D, and active while the game is paused. */
  isHud: boolean;
}

export interface RoomInstance {
  id: string;
  objectId: string;
  x: number;
  y: number;
  /** Overrides the initial values of variables that the object declares or inherits. */
  variables?: VariableDeclaration[];
}

export interface Room {
  id: string;
  name: string;
  width: number;
  height: number;
  backgroundId?: string;
  gridSize: number;
  is3d: boolean;
  startCode: string;
  /** In placement order, which is also the order of their Create events. */
  instances: RoomInstance[];
  /** `#RRGGBB`. */
  backgroundColor: string;
  musicId?: string;
  /** The default is the whole room. */
  viewSize?: Size;
  followObjectId?: string;
}

export interface Script {
  id: string;
  name: string;
  code: string;
}
