import { getCosine, getSine } from '../geometry/angles';
import type { Normal } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';

const DOWNWARD_DIRECTION = 270;

function applyFriction(instance: Instance): void {
  const { speed } = instance;
  if (speed === 0) return;
  const magnitude = Math.max(0, Math.abs(speed) - instance.friction);
  instance.setMotion(speed > 0 ? magnitude : 0 - magnitude, instance.direction);
}

/** Applies one tick of friction, then of gravity. */
export function applyForces(instance: Instance): void {
  if (instance.friction !== 0) applyFriction(instance);
  const { gravity, gravityDirection } = instance;
  if (gravityDirection === DOWNWARD_DIRECTION) {
    instance.verticalSpeed += gravity;
  } else {
    instance.horizontalSpeed += gravity * getCosine(gravityDirection);
    instance.verticalSpeed -= gravity * getSine(gravityDirection);
  }
}

/**
 * Sets the velocity that an obstacle leaves. An instance that it stops keeps its direction, unless
 * it has gravity, which would turn every standing instance downward.
 */
export function constrainVelocity(
  instance: Instance,
  horizontalSpeed: number,
  verticalSpeed: number,
): void {
  const isStopped = horizontalSpeed === 0 && verticalSpeed === 0;
  if (isStopped && instance.gravity === 0) instance.setMotion(0, instance.direction);
  else instance.setVelocity(horizontalSpeed, verticalSpeed);
}

/** Subtracts `factor` times the part of the velocity that points into the surface, if any does. */
function subtractInwardSpeed(instance: Instance, normal: Normal, factor: number): void {
  const { horizontalSpeed, verticalSpeed } = instance;
  const { normalX, normalY } = normal;
  const normalSpeed = horizontalSpeed * normalX + verticalSpeed * normalY;
  if (normalSpeed >= 0) return;
  constrainVelocity(
    instance,
    horizontalSpeed - factor * normalSpeed * normalX,
    verticalSpeed - factor * normalSpeed * normalY,
  );
}

export function removeInwardSpeed(instance: Instance, normal: Normal): void {
  subtractInwardSpeed(instance, normal, 1);
}

/** Does nothing if the instance is already moving away, so a second call does not undo the first. */
export function reflectVelocity(instance: Instance, normal: Normal): void {
  subtractInwardSpeed(instance, normal, 2);
}
