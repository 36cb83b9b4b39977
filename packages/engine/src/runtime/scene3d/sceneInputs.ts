import type { Rectangle } from '@spritefold/core';

import type { Color } from '../drawList';

export interface Texture {
  textureIndex: number;
  width: number;
  height: number;
}

export interface SceneRoom {
  width: number;
  height: number;
  /** The colour of the sky. The caller fills the view with it. */
  backgroundColor: Color;
  /** The room's background, which covers the ground. */
  ground?: { texture: Texture; isTiled: boolean };
}

/** What a scene reads of an instance. */
export interface SceneInstance {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly direction: number;
  readonly imageXScale: number;
  readonly imageYScale: number;
  readonly imageAngle: number;
  readonly imageBlend: Color;
  readonly imageAlpha: number;
}

/** What a scene reads of a sprite. */
export interface SceneSprite {
  readonly originX: number;
  readonly originY: number;
  readonly collisionBox: Rectangle;
}

export type Point3d = readonly [x: number, y: number, z: number];

/** The two kinds that hold an instance read its position and direction in every frame. */
export type CameraSetting =
  | { kind: 'lookAt'; from: Point3d; to: Point3d; up: Point3d }
  | { kind: 'firstPerson'; instance: SceneInstance; eyeHeight: number }
  | {
      kind: 'follow';
      instance: SceneInstance;
      distance: number;
      height: number;
      direction?: number;
    };
