import type { Point } from '@spritefold/core';

import { Box, COORDINATE_QUANTUM } from '../geometry/Box';
import { sweepBox } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';

/** Returns the obstacles that overlap `box`. */
type OverlapFinder = (box: Box) => readonly Instance[];

/** A move out of obstacles: by `sidestep`, then by `distance` along the unit vector `direction`. */
export interface Exit {
  readonly sidestep: Point;
  readonly direction: Point;
  distance: number;
}

const NO_SIDESTEP: Point = { x: 0, y: 0 };

/** In order of preference. */
const AXIS_DIRECTIONS: readonly Point[] = [
  { x: 0, y: -1 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/** An instance may stay inside a one-way solid. */
export function isEnclosing(obstacle: Instance): boolean {
  return !obstacle.type.definition.isOneWay;
}

export function getExitPosition(start: Point, { sidestep, direction, distance }: Exit): Point {
  return {
    x: start.x + sidestep.x + direction.x * distance,
    y: start.y + sidestep.y + direction.y * distance,
  };
}

function getExitLength({ sidestep, distance }: Exit): number {
  return Math.abs(sidestep.x) + Math.abs(sidestep.y) + distance;
}

/** Extends `exits` until one overlaps no obstacle, and returns it. A tie goes to the earlier one. */
function findShortestExit(instance: Instance, exits: Exit[], findOverlaps: OverlapFinder): Exit {
  const probe = new Box(undefined);

  // Always extending the shortest candidate avoids searching along a whole floor of tiles.
  for (;;) {
    const exit = exits.reduce((best, other) =>
      getExitLength(other) < getExitLength(best) ? other : best,
    );
    const position = getExitPosition(instance, exit);
    probe.copyAt(instance.getBox(), position.x, position.y);
    const obstacles = findOverlaps(probe);
    if (obstacles.length === 0) return exit;
    const { x, y } = exit.direction;
    const minStep = Math.max(COORDINATE_QUANTUM, exit.distance * Number.EPSILON);
    exit.distance += obstacles.reduce(
      (distance, { box }) => Math.max(distance, sweepBox(probe, box, x, y)?.exitDistance ?? 0),
      minStep,
    );
  }
}

/** Returns the shortest move along the axis `direction` that takes `box` past one of `obstacles`. */
function getSidestep(box: Box, obstacles: readonly Instance[], direction: Point): Point {
  function getClearingDistance({ left, top, right, bottom }: Box): number {
    if (direction.x !== 0) return direction.x > 0 ? right - box.left : box.right - left;
    return direction.y > 0 ? bottom - box.top : box.bottom - top;
  }
  const distance = obstacles.reduce(
    (shortest, obstacle) => Math.min(shortest, getClearingDistance(obstacle.box)),
    Infinity,
  );
  return { x: direction.x * distance, y: direction.y * distance };
}

/** Returns how far `instance` must move along the unit vector `direction` to overlap no obstacle. */
export function findExitDistance(
  instance: Instance,
  direction: Point,
  findOverlaps: OverlapFinder,
): number {
  const exit = { sidestep: NO_SIDESTEP, direction, distance: 0 };
  return findShortestExit(instance, [exit], findOverlaps).distance;
}

/**
 * Returns the shortest exit along one axis or along both, since a straight way out of a corner leads
 * through one of its walls. `obstacles` are those that `instance` overlaps; there is at least one.
 */
export function findAxisExit(
  instance: Instance,
  obstacles: readonly Instance[],
  findOverlaps: OverlapFinder,
): Exit {
  const box = instance.getBox();
  const straightExits = AXIS_DIRECTIONS.map((direction) => ({
    sidestep: NO_SIDESTEP,
    direction,
    distance: 0,
  }));
  const cornerExits = AXIS_DIRECTIONS.flatMap((firstDirection) => {
    const sidestep = getSidestep(box, obstacles, firstDirection);
    const turns = AXIS_DIRECTIONS.filter(({ x }) => (x === 0) !== (firstDirection.x === 0));
    return turns.map((direction) => ({ sidestep, direction, distance: 0 }));
  });
  return findShortestExit(instance, [...straightExits, ...cornerExits], findOverlaps);
}
