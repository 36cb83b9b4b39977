import { type Bounds, getBoundsDistance } from '../geometry/Box';
import type { Instance } from './Instance';
import type { InstanceGroup } from './InstanceGroup';
import type { InstanceRegistry } from './InstanceRegistry';

/** Up to this many instances are scanned instead of searched by area. */
const MAX_SCAN_COUNT = 16;

interface Search {
  /** The area from which `measure` gives the squared distance. */
  readonly origin: Bounds;
  readonly measure: (instance: Instance) => number;
  best: Instance | undefined;
  bestMeasure: number;
}

function createSearch(origin: Bounds, measure: Search['measure']): Search {
  return { origin, measure, best: undefined, bestMeasure: Infinity };
}

/** A tie goes to the older instance. */
function scanInstances(search: Search, instances: readonly Instance[]): void {
  const { measure } = search;
  let { best, bestMeasure } = search;
  for (let index = instances.length - 1; index >= 0; index--) {
    const instance = instances[index];
    if (instance.isRemoved) continue;
    const value = measure(instance);
    if (value < bestMeasure || (value === bestMeasure && best && instance.id < best.id)) {
      best = instance;
      bestMeasure = value;
    }
  }
  search.best = best;
  search.bestMeasure = bestMeasure;
}

/** Searches areas of growing size, until nothing outside the area can be nearer. */
function searchGroup(search: Search, group: InstanceGroup): void {
  const { count } = group.members;
  if (count > MAX_SCAN_COUNT) {
    const spatialIndex = group.getSpatialIndex();
    const { left, top, right, bottom } = search.origin;
    const { width, height } = group.layer.size;
    const meanSpacing = Math.sqrt((width * height) / count);
    for (let radius = meanSpacing; radius < (width + height) / 4; radius *= 2) {
      const margin = radius + group.maxBoxOffset;
      const area = {
        left: left - margin,
        top: top - margin,
        right: right + margin,
        bottom: bottom + margin,
      };
      const candidates: Instance[] = [];
      spatialIndex.collectOwners(area, candidates, 0);
      scanInstances(search, candidates);
      if (search.bestMeasure < radius * radius) return;
    }
  }
  scanInstances(search, group.members.getItems());
}

function runSearch(
  search: Search,
  instances: InstanceRegistry,
  handle: number,
): Instance | undefined {
  if (instances.count(handle) <= MAX_SCAN_COUNT) scanInstances(search, instances.list(handle));
  else for (const group of instances.listGroups(handle)) searchGroup(search, group);
  return search.best;
}

/** `sign` is 1 to find the nearest position, and -1 the furthest. */
function createPointSearch(x: number, y: number, sign: number, excluded?: Instance): Search {
  return createSearch({ left: x, top: y, right: x, bottom: y }, (instance) => {
    if (instance === excluded) return Infinity;
    const deltaX = instance.x - x;
    const deltaY = instance.y - y;
    return sign * (deltaX * deltaX + deltaY * deltaY);
  });
}

/** Measures to the positions of instances, not to their boxes. */
export function findNearest(
  instances: InstanceRegistry,
  handle: number,
  x: number,
  y: number,
  excluded?: Instance,
): Instance | undefined {
  return runSearch(createPointSearch(x, y, 1, excluded), instances, handle);
}

export function findFurthest(
  instances: InstanceRegistry,
  handle: number,
  x: number,
  y: number,
): Instance | undefined {
  const search = createPointSearch(x, y, -1);
  scanInstances(search, instances.list(handle));
  return search.best;
}

/** Returns the other instance whose box is nearest to that of `self`. */
export function findNearestBox(
  instances: InstanceRegistry,
  handle: number,
  self: Instance,
): Instance | undefined {
  const box = self.getBox();
  const search = createSearch(box, (other) => {
    const distance = other === self ? Infinity : getBoundsDistance(box, other.getBox());
    return distance * distance;
  });
  return runSearch(search, instances, handle);
}
