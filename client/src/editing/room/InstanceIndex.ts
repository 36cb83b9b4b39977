import type { Rectangle, RoomInstance } from '@spritefold/core';

import { measureCommonEnds } from '../../collections/measureCommonEnds';
import { hasOverlap } from '../geometry';
import type { Appearances } from './Appearances';

const CHUNK_SIZE = 256;
const CHUNK_KEY_STRIDE = 1 << 16;
/** The key of the instances that are larger than a chunk. Every query tests them. */
const OVERSIZED_KEY = Infinity;
/** Ranks that are closer than this could round to the same number. */
const MIN_RANK_STEP = 1e-6;

interface Entry {
  instance: RoomInstance;
  /** Ascends in placement order. Unlike an index, it stays valid after a removal. */
  rank: number;
  chunkKey: number;
  /** The longer side of the box. */
  size: number;
}

function getChunkIndex(coordinate: number): number {
  return Math.floor(coordinate / CHUNK_SIZE);
}

/** An entry belongs to the chunk that holds the top-left corner of its box. */
function createEntry(instance: RoomInstance, box: Rectangle, rank: number): Entry {
  const size = Math.max(box.width, box.height);
  const cornerKey = getChunkIndex(box.y) * CHUNK_KEY_STRIDE + getChunkIndex(box.x);
  return { instance, rank, size, chunkKey: size > CHUNK_SIZE ? OVERSIZED_KEY : cornerKey };
}

/** An immutable spatial index of a room's instances. A new one is empty. */
export class InstanceIndex {
  constructor(
    readonly appearances: Appearances,
    private readonly instances: readonly RoomInstance[] = [],
    /** One for each of `instances`. */
    private readonly entries: readonly Entry[] = [],
    private readonly chunks: ReadonlyMap<number, readonly Entry[]> = new Map(),
    /** At least the `size` of every entry that is not oversized. */
    private readonly maxSize = 0,
  ) {}

  /** Returns an index of `instances`, which shares with this one the chunks that do not differ. */
  replaceInstances(instances: readonly RoomInstance[]): InstanceIndex {
    const { appearances, entries } = this;
    const { prefixLength, suffixLength } = measureCommonEnds(this.instances, instances);
    const suffixIndex = entries.length - suffixLength;
    const addedInstances = instances.slice(prefixLength, instances.length - suffixLength);

    const lowerRank = prefixLength > 0 ? entries[prefixLength - 1].rank : 0;
    const rankStep =
      suffixLength > 0 ? (entries[suffixIndex].rank - lowerRank) / (addedInstances.length + 1) : 1;
    if (rankStep < MIN_RANK_STEP) return new InstanceIndex(appearances).replaceInstances(instances);

    const addedEntries = addedInstances.map((instance, index) =>
      createEntry(instance, appearances.getBox(instance), lowerRank + (index + 1) * rankStep),
    );
    return new InstanceIndex(
      appearances,
      instances,
      entries.slice(0, prefixLength).concat(addedEntries, entries.slice(suffixIndex)),
      this.changeChunks(entries.slice(prefixLength, suffixIndex), addedEntries),
      addedEntries.reduce(
        (max, { size }) => (size > max && size <= CHUNK_SIZE ? size : max),
        this.maxSize,
      ),
    );
  }

  /** Returns the instances whose boxes overlap `area`, in placement order. */
  listOverlapping(area: Rectangle): RoomInstance[] {
    const { appearances } = this;
    return this.listChunks(area)
      .flatMap((chunk) =>
        chunk.filter(({ instance }) => hasOverlap(appearances.getBox(instance), area)),
      )
      .sort((first, second) => first.rank - second.rank)
      .map(({ instance }) => instance);
  }

  /** Returns how many instances a query of `area` has to test. */
  countCandidates(area: Rectangle): number {
    return this.listChunks(area).reduce((count, chunk) => count + chunk.length, 0);
  }

  private listChunks({ x, y, width, height }: Rectangle): (readonly Entry[])[] {
    const chunks = [this.chunks.get(OVERSIZED_KEY) ?? []];
    // A box that starts above or left of the area can reach into it.
    const firstColumn = getChunkIndex(x - this.maxSize);
    const lastColumn = getChunkIndex(x + width);
    for (let row = getChunkIndex(y - this.maxSize); row <= getChunkIndex(y + height); row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const chunk = this.chunks.get(row * CHUNK_KEY_STRIDE + column);
        if (chunk) chunks.push(chunk);
      }
    }
    return chunks;
  }

  private changeChunks(
    removedEntries: Entry[],
    addedEntries: Entry[],
  ): Map<number, readonly Entry[]> {
    const removedEntrySet = new Set(removedEntries);
    const changedKeys = new Set(
      removedEntries.concat(addedEntries).map(({ chunkKey }) => chunkKey),
    );
    const changedChunks = new Map<number, Entry[]>();
    for (const key of changedKeys) {
      const chunk = this.chunks.get(key) ?? [];
      changedChunks.set(
        key,
        chunk.filter((entry) => !removedEntrySet.has(entry)),
      );
    }
    for (const entry of addedEntries) changedChunks.get(entry.chunkKey)?.push(entry);
    return new Map([...this.chunks, ...changedChunks]);
  }
}
