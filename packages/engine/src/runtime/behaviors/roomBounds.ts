import type { Instance } from '../instances/Instance';
import { constrainVelocity } from '../motion/velocity';

export interface Axes {
  isHorizontal: boolean;
  isVertical: boolean;
}

/** Returns the move nearest to `delta` after which the span `start` to `end` is within `size`. */
export function clampMove(delta: number, start: number, end: number, size: number): number {
  return Math.max(0 - start, Math.min(delta, size - end));
}

/** Also limits the velocity, so that the motion later in the tick stays inside too. */
export function keepInRoom(instance: Instance, { isHorizontal, isVertical }: Axes): void {
  const { width, height } = instance.group.layer.size;
  const { left, top, right, bottom } = instance.getBox();
  const clampX = (delta: number) => (isHorizontal ? clampMove(delta, left, right, width) : delta);
  const clampY = (delta: number) => (isVertical ? clampMove(delta, top, bottom, height) : delta);
  const offsetX = clampX(0);
  const offsetY = clampY(0);
  instance.setPosition(instance.x + offsetX, instance.y + offsetY);
  constrainVelocity(
    instance,
    clampX(offsetX + instance.horizontalSpeed) - offsetX,
    clampY(offsetY + instance.verticalSpeed) - offsetY,
  );
}

function getWrapOffset(start: number, end: number, size: number, speed: number): number {
  const period = size + end - start;
  if (start >= size && speed >= 0) return -period;
  return end <= 0 && speed <= 0 ? period : 0;
}

/** Moves an instance that has fully left to just outside the opposite side. */
export function wrapAroundRoom(instance: Instance, { isHorizontal, isVertical }: Axes): void {
  const { width, height } = instance.group.layer.size;
  const { left, top, right, bottom } = instance.getBox();
  const offsetX = isHorizontal ? getWrapOffset(left, right, width, instance.horizontalSpeed) : 0;
  const offsetY = isVertical ? getWrapOffset(top, bottom, height, instance.verticalSpeed) : 0;
  instance.setPosition(instance.x + offsetX, instance.y + offsetY);
}
