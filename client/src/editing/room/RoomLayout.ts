import {
  type Background,
  findResource,
  type Point,
  type Project,
  type Rectangle,
  type Room,
  type RoomInstance,
} from '@spritefold/core';

import { Appearances } from './Appearances';
import { getUnion, hasOverlap } from '../geometry';
import { getStartView } from './startView';

const CHUNK_SIZE = 256;
const CHUNK_KEY_STRIDE = 1 << 16;
const HIT_AREA_SIZE = 0.01;

function getChunkIndex(coordinate: number): number {
  return Math.floor(coordinate / CHUNK_SIZE);
}

/** Answers where the instances of one snapshot of a room are. A query costs what it covers. */
export class RoomLayout {
  readonly appearances: Appearances;
  readonly background: Background | undefined;
  /** What the player sees first; undefined if that is the whole room. */
  readonly viewArea: Rectangle | undefined;
  /** Indices into `room.instances`, by the chunk that holds the top-left corner of their box. */
  private readonly indicesByChunk = new Map<number, number[]>();
  /** Instances that are larger than a chunk. Every query tests them. */
  private readonly oversizedIndices: number[] = [];
  private cachedContentArea?: Rectangle;

  constructor(
    readonly project: Project,
    readonly room: Room,
  ) {
    this.appearances = new Appearances(project);
    this.background = findResource(project, 'backgrounds', room.backgroundId);
    this.viewArea = room.viewSize && getStartView(room, room.viewSize);
    room.instances.forEach((instance, index) => this.getBucket(instance).push(index));
  }

  /** Returns the instances whose boxes overlap `area`, from back to front. */
  listInstances(area: Rectangle): RoomInstance[] {
    const { appearances } = this;
    const overlapping = Array.from(
      this.listCandidateIndices(area),
      (index) => this.room.instances[index],
    ).filter((instance) => hasOverlap(appearances.getBox(instance), area));
    return this.sortByDepth(overlapping);
  }

  findTopInstance(point: Point): RoomInstance | undefined {
    return this.listInstances({ ...point, width: HIT_AREA_SIZE, height: HIT_AREA_SIZE }).at(-1);
  }

  isInsideRoom({ x, y }: Point): boolean {
    return x >= 0 && y >= 0 && x < this.room.width && y < this.room.height;
  }

  /** Returns the area of the room together with the instances that lie outside it. */
  getContentArea(): Rectangle {
    this.cachedContentArea ??= this.room.instances
      .filter((instance) => !this.isInsideRoom(instance))
      .map((instance) => this.appearances.getBox(instance))
      .reduce(getUnion, { x: 0, y: 0, width: this.room.width, height: this.room.height });
    return this.cachedContentArea;
  }

  private getBucket(instance: RoomInstance): number[] {
    const { x, y, width, height } = this.appearances.getBox(instance);
    if (width > CHUNK_SIZE || height > CHUNK_SIZE) return this.oversizedIndices;
    const key = getChunkIndex(y) * CHUNK_KEY_STRIDE + getChunkIndex(x);
    const bucket = this.indicesByChunk.get(key) ?? [];
    if (bucket.length === 0) this.indicesByChunk.set(key, bucket);
    return bucket;
  }

  /** Returns the indices in ascending order, which is placement order. */
  private listCandidateIndices({ x, y, width, height }: Rectangle): Int32Array {
    const buckets = [this.oversizedIndices];
    // A box that starts in the previous chunk can reach into the area.
    for (let row = getChunkIndex(y) - 1; row <= getChunkIndex(y + height); row++) {
      for (let column = getChunkIndex(x) - 1; column <= getChunkIndex(x + width); column++) {
        const bucket = this.indicesByChunk.get(row * CHUNK_KEY_STRIDE + column);
        if (bucket) buckets.push(bucket);
      }
    }
    return new Int32Array(buckets.flat()).sort();
  }

  /** A room has few distinct depths, so grouping is much faster than a comparison sort. */
  private sortByDepth(instances: readonly RoomInstance[]): RoomInstance[] {
    const groupsByDepth = new Map<number, RoomInstance[]>();
    for (const instance of instances) {
      const { depth } = this.appearances.getAppearance(instance.objectId);
      const group = groupsByDepth.get(depth);
      if (group) group.push(instance);
      else groupsByDepth.set(depth, [instance]);
    }
    return [...groupsByDepth]
      .sort(([first], [second]) => second - first)
      .flatMap(([, group]) => group);
  }
}
