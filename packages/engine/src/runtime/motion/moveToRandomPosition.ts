import { countOverlapsAt } from '../collisions/queries';
import type { Game } from '../Game';
import { clampNumber } from '../geometry/clampNumber';
import type { Instance } from '../instances/Instance';
import { findFreePosition } from './contactMoves';

const MAX_ATTEMPT_COUNT = 100;
/** Later attempts are pushed out of solids, since a random point rarely fits a narrow corridor. */
const UNIFORM_ATTEMPT_COUNT = 50;

/** The multiples of `step` from `firstIndex * step` to `lastIndex * step`. */
interface GridAxis {
  readonly step: number;
  readonly firstIndex: number;
  readonly lastIndex: number;
}

function createGridAxis(min: number, max: number, cellSize: number): GridAxis {
  const step = Math.max(1, cellSize);
  const firstIndex = Math.ceil(min / step);
  return { step, firstIndex, lastIndex: Math.max(firstIndex, Math.floor(max / step)) };
}

function pickCoordinate(game: Game, { step, firstIndex, lastIndex }: GridAxis): number {
  return (firstIndex + game.script.random.nextIndex(lastIndex - firstIndex + 1)) * step;
}

function snapCoordinate(coordinate: number, { step, firstIndex, lastIndex }: GridAxis): number {
  return clampNumber(Math.round(coordinate / step), firstIndex, lastIndex) * step;
}

/** Moves to a grid point inside the room that is free of solids. Stays if it finds none. */
export function moveToRandomPosition(
  game: Game,
  self: Instance,
  cellWidth: number,
  cellHeight: number,
): void {
  const { offsetLeft, offsetTop, offsetRight, offsetBottom } = self.getBox();
  const { width, height } = self.group.layer.size;
  const columns = createGridAxis(0 - offsetLeft, width - offsetRight, cellWidth);
  const rows = createGridAxis(0 - offsetTop, height - offsetBottom, cellHeight);
  const start = { x: self.x, y: self.y };
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    self.setPosition(pickCoordinate(game, columns), pickCoordinate(game, rows));
    if (attempt >= UNIFORM_ATTEMPT_COUNT) {
      const { x, y } = findFreePosition(game.room, self);
      self.setPosition(snapCoordinate(x, columns), snapCoordinate(y, rows));
    }
    if (countOverlapsAt(game.room, self, self.x, self.y, 'solid') === 0) return;
  }
  self.setPosition(start.x, start.y);
}
