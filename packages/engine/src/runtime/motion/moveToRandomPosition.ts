import { countOverlapsAt } from '../collisions/queries';
import type { Game } from '../Game';
import type { Instance } from '../instances/Instance';

const MAX_ATTEMPT_COUNT = 100;

function getRandomCoordinate(game: Game, min: number, max: number, cellSize: number): number {
  const step = Math.max(1, cellSize);
  const firstCell = Math.ceil(min / step);
  const cellCount = Math.max(1, Math.floor(max / step) - firstCell + 1);
  return (firstCell + game.script.random.nextIndex(cellCount)) * step;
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
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const x = getRandomCoordinate(game, -offsetLeft, width - offsetRight, cellWidth);
    const y = getRandomCoordinate(game, -offsetTop, height - offsetBottom, cellHeight);
    if (countOverlapsAt(game.room, self, x, y, 'solid') === 0) return self.setPosition(x, y);
  }
}
