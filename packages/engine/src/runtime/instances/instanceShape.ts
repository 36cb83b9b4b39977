import type { Rectangle } from '@spritefold/core';

import { NO_RESOURCE } from '../handles';
import type { Instance } from './Instance';

const EMPTY_RECTANGLE: Rectangle = { x: 0, y: 0, width: 0, height: 0 };

/** Returns the collision box relative to the origin, before scaling and rotation. */
function getLocalCollisionBox(instance: Instance): Rectangle {
  const { maskIndex } = instance;
  const mask =
    maskIndex === NO_RESOURCE
      ? instance.sprite
      : instance.group.layer.resources.findSprite(maskIndex);
  if (mask === undefined) return EMPTY_RECTANGLE;
  const { x, y, width, height } = mask.collisionBox;
  return { x: x - mask.originX, y: y - mask.originY, width, height };
}

function getDrawRadius({ sprite, imageXScale, imageYScale, imageAngle }: Instance): number {
  if (sprite === undefined) return 0;
  const { originX, originY } = sprite;
  const extentX = Math.max(originX, sprite.width - originX) * Math.abs(imageXScale);
  const extentY = Math.max(originY, sprite.height - originY) * Math.abs(imageYScale);
  if (imageAngle === 0) return extentX > extentY ? extentX : extentY;
  return Math.sqrt(extentX * extentX + extentY * extentY);
}

/** Derives `box` and `drawRadius` from the sprite, mask, scale, angle and position. */
export function updateShape(instance: Instance): void {
  const { box, imageXScale, imageYScale, imageAngle } = instance;
  box.setShape(getLocalCollisionBox(instance), imageXScale, imageYScale, imageAngle);
  box.moveTo(instance.x, instance.y);
  instance.drawRadius = getDrawRadius(instance);
  instance.isShapeChanged = false;
}
