import { NO_RESOURCE } from '../handles';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { isGrounded } from './platformer';

export interface MovementSprites {
  idle: number;
  moving: number;
  airborne?: number;
}

function chooseSprite(room: Room, self: Instance, sprites: MovementSprites): number {
  if (sprites.airborne !== undefined && !isGrounded(room, self)) return sprites.airborne;
  // Grid movement changes the position without a speed.
  const isMoving = self.speed !== 0 || self.x !== self.previousX || self.y !== self.previousY;
  return isMoving ? sprites.moving : sprites.idle;
}

/** Collisions keep using the idle sprite, so that a change of sprite never ends inside a wall. */
export function animateMovement(room: Room, self: Instance, sprites: MovementSprites): void {
  const { resources } = self.group.layer;
  if (self.maskIndex === NO_RESOURCE) self.setMask(resources.toSpriteIndex(sprites.idle));
  self.setSprite(resources.toSpriteIndex(chooseSprite(room, self, sprites)));
}
