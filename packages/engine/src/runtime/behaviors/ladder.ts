import type { Game } from '../Game';
import type { Instance } from '../instances/Instance';
import { isEnclosing } from '../motion/exits';
import type { Room } from '../rooms/Room';
import { readArrowKeys } from './arrowKeys';
import { createStateGetter } from './instanceState';
import { findAtOffset, isOnSolid } from './probes';
import { approachValue, getCenter } from './vectors';

type LadderContact = 'none' | 'climbing' | 'standing';

const getState = createStateGetter((): { contact: LadderContact } => ({ contact: 'none' }));

export function isOnLadder(instance: Instance): boolean {
  return getState(instance).contact !== 'none';
}

export function releaseLadder(instance: Instance): void {
  getState(instance).contact = 'none';
}

function getOffsetToLadder(self: Instance, ladder: Instance): number {
  return getCenter(ladder.getBox()).x - getCenter(self.getBox()).x;
}

/** Follows a ladder down through the floor: into a one-way solid, or sideways to a hole. */
function descendThroughFloor(
  room: Room,
  self: Instance,
  ladderHandle: number,
  speed: number,
): void {
  const { bottom } = self.getBox();
  const ladders = findAtOffset(room, self, 0, 1, ladderHandle);
  const ladder = ladders.find((candidate) => candidate.getBox().bottom > bottom + 1);
  if (!ladder || !isOnSolid(room, self)) return;
  const isOpenAt = (offsetX: number) =>
    !findAtOffset(room, self, offsetX, 1, 'solid').some(isEnclosing);
  const ladderOffset = getOffsetToLadder(self, ladder);
  if (isOpenAt(0)) self.setPosition(self.x, self.y + 1);
  else if (isOpenAt(ladderOffset)) self.setVelocity(approachValue(0, ladderOffset, speed), 0);
}

/** The top of a ladder holds an instance as a one-way solid does, unless Down is held. */
function landOnLadder(
  { room, keyboard }: Game,
  self: Instance,
  ladderHandle: number,
): LadderContact {
  if (self.verticalSpeed < 0 || readArrowKeys(keyboard).y > 0) return 'none';
  const fallDistance = self.verticalSpeed + self.gravity;
  const ladders = findAtOffset(room, self, 0, fallDistance, ladderHandle);
  if (ladders.length === 0) return 'none';
  const top = Math.min(...ladders.map((ladder) => ladder.getBox().top));
  self.gravity = 0;
  self.setVelocity(self.horizontalSpeed, top - self.getBox().bottom);
  return 'standing';
}

function holdLadder(
  { room, keyboard }: Game,
  self: Instance,
  ladder: Instance,
  speed: number,
): LadderContact {
  const input = readArrowKeys(keyboard);
  // A key that was already held does not grab the ladder again while jumping off it.
  const isGrabbing =
    readArrowKeys(keyboard, 'pressed').y !== 0 || (input.y !== 0 && self.verticalSpeed >= 0);
  if (!isGrabbing && getState(self).contact !== 'climbing') return 'none';
  if (input.y >= 0 && isOnSolid(room, self)) return 'none';

  const isCentering = input.x === 0 && input.y !== 0;
  self.gravity = 0;
  self.setVelocity(
    isCentering ? approachValue(0, getOffsetToLadder(self, ladder), speed) : input.x * speed,
    input.y * speed,
  );
  return 'climbing';
}

/** Overrides the gravity and velocity that `movePlatformer` set earlier in the tick. */
export function climbLadder(game: Game, self: Instance, ladderHandle: number, speed: number): void {
  const input = readArrowKeys(game.keyboard);
  if (input.x === 0 && input.y > 0) descendThroughFloor(game.room, self, ladderHandle, speed);
  const [ladder] = findAtOffset(game.room, self, 0, 0, ladderHandle);
  getState(self).contact = ladder
    ? holdLadder(game, self, ladder, speed)
    : landOnLadder(game, self, ladderHandle);
}
