import type { Game } from '../Game';
import type { Instance } from '../instances/Instance';
import { readArrowKeys } from './arrowKeys';
import { createStateGetter } from './instanceState';
import { approachValue } from './vectors';

/** Turning builds up over this time, so that a short press makes a fine adjustment. */
const TURN_ACCELERATION_SECONDS = 0.15;
/** The turn for a drag across the whole width of the screen. */
const DRAG_TURN_DEGREES = 240;

interface FirstPersonState {
  /** From -1, full speed to the left, to 1. */
  turnRate: number;
  previousTouchX?: number;
}

const getState = createStateGetter((): FirstPersonState => ({ turnRate: 0 }));

/** Returns the degrees clockwise by which a finger has dragged the view since the previous tick. */
function readDragTurn({ touchscreen, room }: Game, state: FirstPersonState): number {
  const { previousTouchX } = state;
  const touches = touchscreen.listPositions('held');
  const touchX = touches.length === 1 ? touches[0].x : undefined;
  state.previousTouchX = touchX;
  if (touchX === undefined || previousTouchX === undefined) return 0;
  if (touchscreen.listPositions('pressed').length > 0) return 0;
  return ((touchX - previousTouchX) / room.view.width) * DRAG_TURN_DEGREES;
}

export function moveFirstPerson(
  game: Game,
  self: Instance,
  speed: number,
  turnSpeed: number,
): void {
  const state = getState(self);
  const input = readArrowKeys(game.keyboard);
  const maxRateChange = 1 / (TURN_ACCELERATION_SECONDS * game.ticksPerSecond);
  if (state.turnRate * input.x <= 0) state.turnRate = 0;
  state.turnRate = approachValue(state.turnRate, input.x, maxRateChange);

  const clockwiseTurn = state.turnRate * turnSpeed + readDragTurn(game, state);
  self.blockByAllSolids();
  self.isDirectionLocked = true;
  self.setMotion(0 - input.y * speed, self.direction - clockwiseTurn);
}
