import type { FrameRef } from '@spritefold/core';

export const TILE_SIZE = 64;
export const TILE_GAP = 8;
/** The distance between the left edges of neighbouring tiles. */
export const TILE_STRIDE = TILE_SIZE + TILE_GAP;

export interface FrameMove {
  fromIndex: number;
  toIndex: number;
}

/** Returns the index of the tile nearest to `x`, which is relative to the strip's content. */
export function getTileIndexAt(x: number, frameCount: number): number {
  'worklet';
  return Math.max(0, Math.min(frameCount - 1, Math.floor((x + TILE_GAP / 2) / TILE_STRIDE)));
}

/** Returns the index that the frame at `index` has after `move`. */
export function getMovedIndex(index: number, move: FrameMove | undefined): number {
  'worklet';
  if (!move) return index;
  if (index === move.fromIndex) return move.toIndex;
  if (index > move.fromIndex && index <= move.toIndex) return index - 1;
  if (index < move.fromIndex && index >= move.toIndex) return index + 1;
  return index;
}

/** Returns React keys that follow frames when they move. Several frames may share a file. */
export function listFrameKeys(frames: readonly FrameRef[]): string[] {
  const countsByUri = new Map<string, number>();
  return frames.map(({ fileUri }) => {
    const count = (countsByUri.get(fileUri) ?? 0) + 1;
    countsByUri.set(fileUri, count);
    return `${fileUri}:${count}`;
  });
}
