import type { Rectangle } from '@spritefold/core';
import { glMatrix, mat4 } from 'gl-matrix';

import { getCosine, getSine } from '../geometry/angles';
import type { Billboard } from './geometry/billboard';
import { BLOCK_MESH } from './geometry/meshes';
import { createShape, type Shape, sortCorners, type TexelRange } from './geometry/shape';
import type { SceneInstance, SceneSprite, Texture } from './sceneInputs';

/**
 * Returns `region` less a border. Textures repeat, so a sample at the very edge would blend with,
 * or round to, a texel of the opposite edge.
 */
export function getInsetTexels({ x, y, width, height }: Rectangle, isSmooth: boolean): TexelRange {
  const inset = isSmooth ? 0.49 : 0.02;
  return {
    u1: x + inset,
    v1: y + inset,
    u2: x + (width > 1 ? width : 1) - inset,
    v2: y + (height > 1 ? height : 1) - inset,
  };
}

/**
 * Returns a block that stands on the instance's collision box, and is as tall as that box is in the
 * sprite. Stretching the instance along one axis makes a longer wall, not a taller one.
 */
export function getInstanceBlock(
  instance: SceneInstance,
  sprite: SceneSprite,
  isSmooth: boolean,
): Shape {
  const { x, y, z, imageXScale, imageYScale, imageAngle } = instance;
  const { collisionBox } = sprite;
  const isRotated = imageAngle !== 0;
  const left = (collisionBox.x - sprite.originX) * imageXScale + (isRotated ? 0 : x);
  const top = (collisionBox.y - sprite.originY) * imageYScale + (isRotated ? 0 : y);
  const box = sortCorners({
    x1: left,
    y1: top,
    z1: z,
    x2: left + collisionBox.width * imageXScale,
    y2: top + collisionBox.height * imageYScale,
    z2: z + collisionBox.height * Math.min(Math.abs(imageXScale), Math.abs(imageYScale)),
  });
  const transform = isRotated
    ? mat4.rotateZ([], mat4.fromTranslation([], [x, y, 0]), -glMatrix.toRadian(imageAngle))
    : undefined;
  return createShape(BLOCK_MESH, box, getInsetTexels(collisionBox, isSmooth), transform);
}

/** Returns a billboard that stands where the centre of `frame` is in the room's plan. */
export function getInstanceBillboard(
  instance: SceneInstance,
  sprite: SceneSprite,
  frame: Texture,
): Billboard {
  const { imageXScale, imageYScale } = instance;
  const offsetX = (frame.width / 2 - sprite.originX) * imageXScale;
  const offsetY = (frame.height / 2 - sprite.originY) * imageYScale;
  const cosine = getCosine(instance.imageAngle);
  const sine = getSine(instance.imageAngle);
  return {
    x: instance.x + offsetX * cosine + offsetY * sine,
    y: instance.y - offsetX * sine + offsetY * cosine,
    z: instance.z,
    width: frame.width * imageXScale,
    height: frame.height * imageYScale,
  };
}
