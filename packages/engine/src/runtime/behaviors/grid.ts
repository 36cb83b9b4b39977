import type { Point } from '@spritefold/core';

import type { Game } from '../Game';
import { getDirection } from '../geometry/angles';
import { COORDINATE_QUANTUM } from '../geometry/Box';
import type { Swipe } from '../input/Touchscreen';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { readArrowKeys } from './arrowKeys';
import { faceHorizontally } from './faceHorizontally';
import { createStateGetter, getElapsedSeconds } from './instanceState';
import { findAtOffset, isSolidAtOffset } from './probes';
import { approachValue, getCenter } from './vectors';

/** How long an arrow must be held before it moves the instance again. */
const KEY_REPEAT_DELAY_SECONDS = 0.25;

const SWIPE_VECTORS: Record<Swipe, Point> = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

export interface GridSettings {
  cellSize: number;
  speed: number;
  /** `NO_INSTANCE` if nothing can be pushed. */
  pushableHandle: number;
}

/** An instance on its way to a cell. */
interface CellMove {
  readonly instance: Instance;
  readonly target: Point;
  remainingDistance: number;
}

interface GridState {
  moves: CellMove[];
  /** Input that arrived during a move. */
  queuedDirection?: Point;
  keyPressSeconds: number;
}

const getState = createStateGetter((): GridState => ({ moves: [], keyPressSeconds: 0 }));

function restrictToOneAxis({ x, y }: Point): Point | undefined {
  if (x !== 0) return { x, y: 0 };
  return y === 0 ? undefined : { x: 0, y };
}

function queueInput({ keyboard, touchscreen }: Game, self: Instance): void {
  const state = getState(self);
  const seconds = getElapsedSeconds(self);
  const pressedDirection = restrictToOneAxis(readArrowKeys(keyboard, 'pressed'));
  if (pressedDirection) {
    state.queuedDirection = pressedDirection;
    state.keyPressSeconds = seconds;
  } else if (touchscreen.swipes.length > 0) {
    state.queuedDirection = SWIPE_VECTORS[touchscreen.swipes[0]];
  } else if (
    state.moves.length === 0 &&
    seconds - state.keyPressSeconds > KEY_REPEAT_DELAY_SECONDS
  ) {
    state.queuedDirection ??= restrictToOneAxis(readArrowKeys(keyboard));
  }
}

function isInRoomAtOffset(instance: Instance, offset: Point): boolean {
  const { width, height } = instance.group.layer.size;
  const center = getCenter(instance.getBox());
  const x = center.x + offset.x;
  const y = center.y + offset.y;
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function canBePushed(room: Room, crate: Instance, offset: Point, pushableHandle: number): boolean {
  return (
    isInRoomAtOffset(crate, offset) &&
    !isSolidAtOffset(room, crate, offset.x, offset.y) &&
    findAtOffset(room, crate, offset.x, offset.y, pushableHandle).length === 0
  );
}

function startMoves(
  room: Room,
  self: Instance,
  direction: Point,
  settings: GridSettings,
): CellMove[] {
  const { cellSize, pushableHandle } = settings;
  const offset = { x: direction.x * cellSize, y: direction.y * cellSize };
  faceHorizontally(self, direction.x);
  if (!isInRoomAtOffset(self, offset)) return [];

  const crates = findAtOffset(room, self, offset.x, offset.y, pushableHandle);
  const solids = findAtOffset(room, self, offset.x, offset.y, 'solid');
  if (solids.some((solid) => !crates.includes(solid))) {
    // The solid stops it short of the cell, which runs the Collision event, and it moves back.
    self.setVelocity(offset.x, offset.y);
    const remainingDistance = cellSize - COORDINATE_QUANTUM;
    return [{ instance: self, target: { x: self.x, y: self.y }, remainingDistance }];
  }
  if (!crates.every((crate) => canBePushed(room, crate, offset, pushableHandle))) return [];
  return [self, ...crates]
    .map((instance) => ({
      instance,
      target: { x: instance.x + offset.x, y: instance.y + offset.y },
      remainingDistance: Infinity,
    }))
    .filter((move) => advanceMove(move, settings.speed));
}

/** Returns whether the move goes on. It ends early if an event has put the instance elsewhere. */
function advanceMove(move: CellMove, speed: number): boolean {
  const { instance, target } = move;
  const measureDistance = () => Math.hypot(target.x - instance.x, target.y - instance.y);
  if (measureDistance() > move.remainingDistance) return false;
  instance.setPosition(
    approachValue(instance.x, target.x, speed),
    approachValue(instance.y, target.y, speed),
  );
  move.remainingDistance = measureDistance();
  return move.remainingDistance > 0;
}

export function moveOnGrid(game: Game, self: Instance, settings: GridSettings): void {
  const state = getState(self);
  self.blockByAllSolids();
  self.setMotion(0, self.direction);
  queueInput(game, self);

  if (state.moves.length > 0) {
    state.moves = state.moves.filter((move) => advanceMove(move, settings.speed));
  } else if (state.queuedDirection) {
    const { x, y } = state.queuedDirection;
    self.setMotion(0, getDirection(x, y));
    state.moves = startMoves(game.room, self, state.queuedDirection, settings);
    state.queuedDirection = undefined;
  }
}
