import type { Rectangle } from '@spritefold/core';

import type { Color } from '../drawList';
import type { Bounds } from '../geometry/Box';
import type { Shape } from './geometry/shape';
import type { Vector } from './geometry/vector';

export interface Texture {
  textureIndex: number;
  width: number;
  height: number;
}

interface Placement {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly imageXScale: number;
  readonly imageYScale: number;
  readonly imageAngle: number;
}

/** The shape of a solid instance, and the values from which it was derived. */
export interface CachedBlock extends Placement {
  readonly shape: Shape;
  readonly sprite: SceneSprite;
}

/** What a scene uses of an instance. */
export interface SceneInstance extends Placement {
  readonly direction: number;
  readonly imageBlend: Color;
  readonly imageAlpha: number;
  cachedBlock: CachedBlock | undefined;
  /** Returns the collision box. */
  getBox(): Bounds;
}

/** What a scene reads of a sprite. */
export interface SceneSprite {
  readonly originX: number;
  readonly originY: number;
  readonly collisionBox: Rectangle;
}

/** How a primitive that a script draws looks. */
export interface Appearance {
  texture: Texture | undefined;
  /** How often the texture repeats across and down each face. Neither is 0. */
  horizontalRepeat: number;
  verticalRepeat: number;
  /** Multiplies the texture, if there is one. */
  color: Color;
  alpha: number;
  /** The instance that a tap on the primitive reaches. */
  owner: SceneInstance | undefined;
}

export interface LensSetting {
  /** In degrees. */
  verticalAngle: number;
  /** Width divided by height; 0 or less for that of the view. */
  aspectRatio: number;
  near: number;
  far: number;
}

/** The kinds that hold an instance read its position and direction in every frame. */
export type CameraSetting =
  | { kind: 'overview'; hasPerspective: boolean }
  | { kind: 'lookAt'; from: Vector; to: Vector; up: Vector; lens?: LensSetting }
  | { kind: 'firstPerson'; instance: SceneInstance; eyeHeight: number; pitch?: number }
  | {
      kind: 'follow';
      instance: SceneInstance;
      distance: number;
      height: number;
      direction?: number;
    };
