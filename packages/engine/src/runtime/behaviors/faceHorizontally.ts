import type { Instance } from '../instances/Instance';

/**
 * Mirrors the sprite to face the sign of `directionX`, unless that is 0. The collision box stays
 * where it is, so that an off-centre origin does not move it into a wall.
 */
export function faceHorizontally(instance: Instance, directionX: number): void {
  if (directionX * instance.imageXScale >= 0) return;
  const { left } = instance.getBox();
  instance.setScale(-instance.imageXScale, instance.imageYScale);
  instance.setPosition(instance.x + left - instance.getBox().left, instance.y);
}
