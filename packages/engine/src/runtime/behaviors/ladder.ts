import type { Game } from '../Game';
import type { Instance } from '../instances/Instance';
import { readArrowKeys } from './arrowKeys';
import { createStateGetter } from './instanceState';
import { findAtOffset, isOnSolid } from './probes';
import { approachValue, getCenter } from './steering';

type LadderContact = 'none' | 'climbing' | 'standing';

const getState = createStateGetter((): { contact: LadderContact } => ({ contact: 'none' }));

export function isOnLadder(instance: Instance): boolean {
  return getState(instance).contact !== 'none';
}

export function releaseLadder(instance: Instance): void {
  getState(instance).contact = 'none';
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
  // A key that was already held does not catch the ladder again while jumping off it.
  const isGrabbing =
    readArrowKeys(keyboard, 'pressed').y !== 0 || (input.y !== 0 && self.verticalSpeed >= 0);
  if (!isGrabbing && getState(self).contact !== 'climbing') return 'none';
  if (input.y >= 0 && isOnSolid(room, self)) return 'none';

  const centerOffset = getCenter(ladder.getBox()).x - getCenter(self.getBox()).x;
  const isCentering = input.x === 0 && input.y !== 0;
  self.gravity = 0;
  self.setVelocity(
    isCentering ? approachValue(0, centerOffset, speed) : input.x * speed,
    input.y * speed,
  );
  return 'climbing';
}

/** Overrides the gravity and velocity that `movePlatformer` set earlier in the tick. */
export function climbLadder(game: Game, self: Instance, ladderHandle: number, speed: number): void {
  const [ladder] = findAtOffset(game.room, self, 0, 0, ladderHandle);
  getState(self).contact = ladder
    ? holdLadder(game, self, ladder, speed)
    : landOnLadder(game, self, ladderHandle);
}
