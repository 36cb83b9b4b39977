import type { Rectangle, Size, SoundKind } from '@spritefold/core';

/** The value of an imported media file, which the bundler's asset registry resolves. */
export type AssetModule = number;

interface StarterResource {
  /** The name that the resource gets in a project. Unique within its list. */
  name: string;
  /** The title that creators see in the library. */
  label: string;
}

export type StarterSpriteCategory =
  | 'characters'
  | 'enemies'
  | 'items'
  | 'tiles'
  | 'props'
  | 'scenery'
  | 'space'
  | 'arcade'
  | 'effects'
  | 'interface';

/** `width` and `height` are the size of every frame, in pixels. */
export interface StarterSprite extends StarterResource, Size {
  category: StarterSpriteCategory;
  frames: readonly AssetModule[];
  /** One frame, enlarged with nearest-neighbour sampling so that lists show it without blur. */
  preview: AssetModule;
  originX: number;
  originY: number;
  /** 0 when the sprite has one frame. */
  animFps: number;
  collisionBox: Rectangle;
  /** True for ground and walls: an object that is made from the sprite starts solid. */
  isSolid?: boolean;
  /** With `isSolid`: that object blocks only from above. */
  isOneWay?: boolean;
}

/** A scene is the backdrop of a 2D room; a texture covers a floor or a 3D shape. */
export type StarterBackgroundCategory = 'scenes' | 'textures';

/** `width` and `height` are the size of `image`, in pixels. */
export interface StarterBackground extends StarterResource, Size {
  category: StarterBackgroundCategory;
  image: AssetModule;
  /** The picture for lists: a texture enlarged with nearest-neighbour sampling, or the scene. */
  preview: AssetModule;
  tile: boolean;
}

export interface StarterSound extends StarterResource {
  /** A mono 16-bit PCM WAV file. */
  audio: AssetModule;
  kind: SoundKind;
  loop: boolean;
  durationMs: number;
}
