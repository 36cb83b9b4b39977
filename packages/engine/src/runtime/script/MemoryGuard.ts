import { GameError } from './GameError';
import type { ScriptValue } from './values';

/** The most values in one array or data structure. */
const MAX_ARRAY_LENGTH = 1_000_000;

/** The most cells that a game may hold, and the most that it may allocate in one tick. */
const MAX_CELL_COUNT = 16_000_000;

// A cell is 8 bytes, the size of one array element.
const CELLS_PER_CONTAINER = 8;
const CHARACTERS_PER_CELL = 8;

function countStringCells(text: string): number {
  return text.length / CHARACTERS_PER_CELL;
}

function countReachableCells(roots: ScriptValue[]): number {
  const arrays = new Set([roots]);
  const strings = new Set<string>();
  let cellCount = 0;
  // A Set also iterates over the entries that are added during the iteration.
  arrays.forEach((array) => {
    cellCount += CELLS_PER_CONTAINER + array.length;
    array.forEach((element) => {
      if (typeof element === 'string') strings.add(element);
      else if (typeof element !== 'number') arrays.add(element);
    });
  });
  strings.forEach((text) => (cellCount += countStringCells(text)));
  return cellCount;
}

function checkCellCount(cellCount: number): void {
  if (cellCount <= MAX_CELL_COUNT) return;
  const message = `cellCount ${cellCount} exceeds MAX_CELL_COUNT ${MAX_CELL_COUNT}`;
  throw new GameError('tooManyValues', message, { limit: MAX_CELL_COUNT });
}

/**
 * Stops a game before its arrays and data structures exhaust the phone's memory. Garbage cannot be
 * observed, so reachable cells are counted whenever enough were allocated to matter.
 */
export class MemoryGuard {
  private tickCellCount = 0;
  private unverifiedCellCount = 0;

  constructor(private readonly listRoots: () => ScriptValue[]) {}

  startTick(): void {
    this.addUnverifiedCells(this.tickCellCount);
    this.tickCellCount = 0;
  }

  /** Call this for a long string that code has computed, and that a variable may keep. */
  recordString(text: string): void {
    this.addUnverifiedCells(countStringCells(text));
  }

  /** Call this before creating an array or data structure of `length` values. */
  reserveContainer(length: number): void {
    this.reserveGrowth(length, CELLS_PER_CONTAINER + length);
  }

  /** Call this before adding `addedCount` values, which make a container `newLength` long. */
  reserveGrowth(newLength: number, addedCount: number): void {
    if (newLength > MAX_ARRAY_LENGTH) {
      const message = `length ${newLength} exceeds MAX_ARRAY_LENGTH ${MAX_ARRAY_LENGTH}`;
      throw new GameError('arrayTooLong', message, { limit: MAX_ARRAY_LENGTH });
    }
    checkCellCount((this.tickCellCount += addedCount));
  }

  /** Call this before storing `value` in a container. Returns `value`. */
  reserveValue(value: ScriptValue): ScriptValue {
    if (typeof value === 'string') checkCellCount((this.tickCellCount += countStringCells(value)));
    return value;
  }

  private addUnverifiedCells(cellCount: number): void {
    if ((this.unverifiedCellCount += cellCount) < MAX_CELL_COUNT / 2) return;
    this.unverifiedCellCount = 0;
    checkCellCount(countReachableCells(this.listRoots()));
  }
}
