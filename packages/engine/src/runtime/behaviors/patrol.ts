import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { faceHorizontally } from './faceHorizontally';
import { createStateGetter } from './instanceState';
import { isOnSolid, isSolidAtOffset } from './probes';
import { getCenter } from './vectors';

/** Small, so that the instance turns only after it has hit the solid and run its Collision event. */
const CONTACT_DISTANCE = 0.001;

const getState = createStateGetter((instance) => ({
  signX: instance.imageXScale < 0 ? -1 : 1,
  signY: 1,
  /** The middle of the route. */
  anchor: getCenter(instance.getBox()),
}));

/** Returns `sign`, its opposite if only that way is open, or 0 if neither is. */
function chooseSign(sign: number, isOpen: (sign: number) => boolean): number {
  if (isOpen(sign)) return sign;
  return isOpen(-sign) ? -sign : 0;
}

/** A `distance` of 0 is unlimited. A negative `speed` starts to the left. */
export function patrolHorizontally(
  room: Room,
  self: Instance,
  speed: number,
  distance: number,
): void {
  const state = getState(self);
  const { left, right } = self.getBox();
  const offset = (left + right) / 2 - state.anchor.x;
  const isWalking = isOnSolid(room, self);

  const sign = chooseSign(state.signX, (candidateSign) => {
    const directionX = Math.sign(candidateSign * speed);
    if (distance > 0 && offset * directionX >= distance) return false;
    if (directionX < 0 ? left <= 0 : right >= self.group.layer.size.width) return false;
    if (isSolidAtOffset(room, self, directionX * CONTACT_DISTANCE, 0)) return false;
    return !isWalking || isSolidAtOffset(room, self, directionX * (right - left), 1);
  });
  state.signX = sign || state.signX;
  self.blockByAllSolids();
  self.setVelocity(sign * speed, self.verticalSpeed);
  if (!self.isSolid) faceHorizontally(self, sign * speed);
}

/** A `distance` of 0 is unlimited. A negative `speed` starts upward. */
export function patrolVertically(
  room: Room,
  self: Instance,
  speed: number,
  distance: number,
): void {
  const state = getState(self);
  const { top, bottom } = self.getBox();
  const offset = (top + bottom) / 2 - state.anchor.y;

  const sign = chooseSign(state.signY, (candidateSign) => {
    const directionY = Math.sign(candidateSign * speed);
    if (distance > 0 && offset * directionY >= distance) return false;
    if (directionY < 0 ? top <= 0 : bottom >= self.group.layer.size.height) return false;
    return !isSolidAtOffset(room, self, 0, directionY * CONTACT_DISTANCE);
  });
  state.signY = sign || state.signY;
  self.blockByAllSolids();
  self.setVelocity(self.horizontalSpeed, sign * speed);
}
