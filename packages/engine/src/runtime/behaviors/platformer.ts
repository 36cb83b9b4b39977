import type { Game } from '../Game';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { requireFinite } from '../script/numbers';
import { readArrowKeys } from './arrowKeys';
import { faceHorizontally } from './faceHorizontally';
import { createStateGetter, getElapsedSeconds } from './instanceState';
import { isOnLadder, releaseLadder } from './ladder';
import { isOnSolid } from './probes';
import { approachValue } from './vectors';

/** How long after leaving a ledge a jump still works. */
const COYOTE_SECONDS = 0.11;
/** How long before landing a press of the jump key still counts. */
const JUMP_BUFFER_SECONDS = 0.14;
/** The time from standing to full speed, and back. */
const GROUND_ACCELERATION_SECONDS = 0.06;
const AIR_ACCELERATION_SECONDS = 0.1;
/** The fraction of its speed that a jump keeps when the key is released early. */
const JUMP_RELEASE_FACTOR = 0.5;
/** A fall stops accelerating after this many ticks. */
const FALL_ACCELERATION_TICK_COUNT = 24;

export interface PlatformerSettings {
  speed: number;
  jumpHeight: number;
  gravity: number;
  jumpKeyCode: number;
  airJumpCount: number;
}

const getState = createStateGetter(() => ({
  lastGroundedSeconds: -Infinity,
  jumpPressSeconds: -Infinity,
  usedAirJumpCount: 0,
  /** The vertical speed in the previous tick of a jump that can still be cut short; otherwise 0. */
  risingSpeed: 0,
}));

export function isGrounded(room: Room, instance: Instance): boolean {
  return isOnLadder(instance) || isOnSolid(room, instance);
}

/** Solves `height = v² / 2g - v / 2`, the rise when gravity is added before each move. */
function getJumpSpeed({ jumpHeight, gravity }: PlatformerSettings): number {
  return requireFinite(gravity + Math.sqrt(gravity * gravity + 8 * gravity * jumpHeight)) / 2;
}

/** Returns whether a jump starts in this tick, and uses up the key press and the jump if so. */
function consumeJump(self: Instance, settings: PlatformerSettings): boolean {
  const state = getState(self);
  const seconds = getElapsedSeconds(self);
  if (settings.jumpHeight <= 0 || settings.gravity <= 0) return false;
  if (seconds - state.jumpPressSeconds > JUMP_BUFFER_SECONDS) return false;
  if (seconds - state.lastGroundedSeconds > COYOTE_SECONDS) {
    if (state.usedAirJumpCount >= settings.airJumpCount) return false;
    state.usedAirJumpCount++;
  }
  state.jumpPressSeconds = state.lastGroundedSeconds = -Infinity;
  return true;
}

/** Only the instance's own jump is cut short, and not the launch from a spring or a stomp. */
function getAirborneSpeed(self: Instance, gravity: number, isJumpKeyHeld: boolean): number {
  const state = getState(self);
  const { verticalSpeed } = self;
  const isRisingFromJump = verticalSpeed < 0 && verticalSpeed >= state.risingSpeed;
  state.risingSpeed = isRisingFromJump && isJumpKeyHeld ? verticalSpeed : 0;
  if (isRisingFromJump && !isJumpKeyHeld) return verticalSpeed * JUMP_RELEASE_FACTOR;
  return Math.min(verticalSpeed, Math.abs(gravity) * FALL_ACCELERATION_TICK_COUNT);
}

/** Returns whether the instance jumped in this tick. */
export function movePlatformer(
  { room, keyboard }: Game,
  self: Instance,
  settings: PlatformerSettings,
): boolean {
  const { speed, gravity, jumpKeyCode } = settings;
  const state = getState(self);
  const isOnGround = isGrounded(room, self);
  if (isOnGround) {
    state.lastGroundedSeconds = getElapsedSeconds(self);
    state.usedAirJumpCount = 0;
  }
  if (keyboard.isKeyInPhase(jumpKeyCode, 'pressed')) {
    state.jumpPressSeconds = getElapsedSeconds(self);
  }

  const directionX = readArrowKeys(keyboard).x;
  const accelerationSeconds = isOnGround ? GROUND_ACCELERATION_SECONDS : AIR_ACCELERATION_SECONDS;
  const acceleration = Math.abs(speed) / (accelerationSeconds * room.ticksPerSecond);
  const horizontalSpeed =
    speed === 0 ? 0 : approachValue(self.horizontalSpeed, directionX * speed, acceleration);

  let verticalSpeed = getAirborneSpeed(self, gravity, keyboard.isKeyInPhase(jumpKeyCode, 'held'));
  const hasJumped = consumeJump(self, settings);
  if (hasJumped) {
    verticalSpeed = state.risingSpeed = -getJumpSpeed(settings);
    releaseLadder(self);
  }

  self.blockByAllSolids();
  self.gravity = gravity;
  self.setVelocity(horizontalSpeed, verticalSpeed);
  faceHorizontally(self, directionX);
  return hasJumped;
}
