import { type Color, type DrawList, WHITE } from '../drawList';
import { getCosine, getSine } from '../geometry/angles';
import type { Instance } from '../instances/Instance';
import type { Scene3d } from '../scene3d/Scene3d';
import { clampAlpha, convertToColor } from './paints';

/** Where and how an image is drawn. An `Instance` is one. */
export interface ImagePlacement {
  readonly x: number;
  readonly y: number;
  readonly imageXScale: number;
  readonly imageYScale: number;
  readonly imageAngle: number;
  readonly imageBlend: Color;
  readonly imageAlpha: number;
}

/** Draws an image, scaled and rotated about its pixel `originX, originY`. */
export function drawPlacedImage(
  list: DrawList,
  textureIndex: number,
  originX: number,
  originY: number,
  placement: ImagePlacement,
): void {
  const { imageXScale, imageYScale, imageAngle, imageAlpha } = placement;
  if (imageAlpha <= 0) return;
  const cosine = imageAngle === 0 ? 1 : getCosine(imageAngle);
  const sine = imageAngle === 0 ? 0 : getSine(imageAngle);
  const a = cosine * imageXScale;
  const b = 0 - sine * imageXScale;
  const c = sine * imageYScale;
  const d = cosine * imageYScale;
  const tx = placement.x - a * originX - c * originY;
  const ty = placement.y - b * originX - d * originY;
  const color = convertToColor(placement.imageBlend);
  if (a === 1 && d === 1 && sine === 0 && color === WHITE && imageAlpha >= 1) {
    list.drawImage(textureIndex, tx, ty);
  } else {
    list.drawTransformedImage(textureIndex, a, b, c, d, tx, ty, color, clampAlpha(imageAlpha));
  }
}

/** Draws the current frame of `instance`. Tuned for a still, untransformed sprite. */
export function drawInstanceSprite(list: DrawList, instance: Instance): void {
  const { sprite } = instance;
  if (sprite === undefined) return;
  const { originX, originY } = sprite;
  const { textureIndex } = instance.stillFrame ?? sprite.frames[instance.animation.getFrameIndex()];
  if (instance.isTransformed || instance.imageAlpha < 1 || instance.imageBlend !== WHITE) {
    drawPlacedImage(list, textureIndex, originX, originY, instance);
  } else {
    list.drawImage(textureIndex, instance.x - originX, instance.y - originY);
  }
}

export function addInstanceToScene(scene: Scene3d, instance: Instance): void {
  const { sprite } = instance;
  if (sprite === undefined) return;
  const frame = instance.stillFrame ?? sprite.frames[instance.animation.getFrameIndex()];
  scene.addInstance(instance, sprite, frame, instance.isSolid);
}
