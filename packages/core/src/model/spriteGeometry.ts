import type { Rectangle, Size } from './geometry';
import type { Sprite } from './resources';

/** Returns the smallest size that contains every frame; 0 × 0 when there are no frames. */
export function getSpriteSize(sprite: Sprite): Size {
  return {
    width: Math.max(0, ...sprite.frames.map((frame) => frame.width)),
    height: Math.max(0, ...sprite.frames.map((frame) => frame.height)),
  };
}

export function getCollisionBox(sprite: Sprite): Rectangle {
  return sprite.collisionBox ?? { x: 0, y: 0, ...getSpriteSize(sprite) };
}
