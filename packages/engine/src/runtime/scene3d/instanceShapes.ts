import type { Rectangle } from '@spritefold/core';
import { glMatrix, mat4 } from 'gl-matrix';

import { getCosine, getSine } from '../geometry/angles';
import type { Billboard } from './geometry/billboard';
import { BLOCK_MESH } from './geometry/meshes';
import { createShape, type Shape, sortCorners, type TexelRange } from './geometry/shape';
import type { SceneInstance, SceneSprite, Texture } from './sceneInputs';

function getRegionTexels({ x, y, width, height }: Rectangle): TexelRange {
  return { u1: x, v1: y, u2: x + (width || 1), v2: y + (height || 1) };
}

/**
 * Returns a block that stands on the instance's collision box, and is as tall as that box is in the
 * sprite. Stretching the instance along one axis makes a longer wall, not a taller one.
 */
function createInstanceBlock(instance: SceneInstance, sprite: SceneSprite): Shape {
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
  return createShape(BLOCK_MESH, box, getRegionTexels(collisionBox), transform);
}

/** Returns the same shape for as long as the instance's placement and sprite are unchanged. */
export function getInstanceBlock(instance: SceneInstance, sprite: SceneSprite): Shape {
  const { x, y, z, imageXScale, imageYScale, imageAngle, cachedBlock } = instance;
  const isUpToDate =
    cachedBlock?.sprite === sprite &&
    cachedBlock.x === x &&
    cachedBlock.y === y &&
    cachedBlock.z === z &&
    cachedBlock.imageXScale === imageXScale &&
    cachedBlock.imageYScale === imageYScale &&
    cachedBlock.imageAngle === imageAngle;
  if (isUpToDate) return cachedBlock.shape;
  const shape = createInstanceBlock(instance, sprite);
  instance.cachedBlock = { shape, sprite, x, y, z, imageXScale, imageYScale, imageAngle };
  return shape;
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
