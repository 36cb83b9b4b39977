import type { Point } from '@spritefold/core';

import { Box, COORDINATE_QUANTUM } from '../geometry/Box';
import { type Sweep, sweepBox } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';

/** Returns the obstacles that overlap `box`. */
type OverlapFinder = (box: Box) => readonly Instance[];

/** A way out of the obstacles that an instance overlaps. */
interface Exit {
  readonly direction: Point;
  distance: number;
}

/**
 * Returns where `box`, moving along the unit vector `directionX, directionY`, runs into `obstacle`.
 * It does not run into one that it already overlaps, nor into a one-way solid except from above.
 */
export function findHit(
  box: Box,
  obstacle: Instance,
  directionX: number,
  directionY: number,
): Sweep | undefined {
  const sweep = sweepBox(box, obstacle.getBox(), directionX, directionY);
  if (sweep === undefined || !sweep.isAhead) return undefined;
  return obstacle.type.definition.isOneWay && sweep.normalY >= 0 ? undefined : sweep;
}

/**
 * Returns the shortest move along one of `directions`, which are unit vectors, after which
 * `instance` overlaps no obstacle. A tie goes to the earlier direction.
 */
export function findShortestExit(
  instance: Instance,
  directions: readonly Point[],
  findOverlaps: OverlapFinder,
): Exit {
  const probe = new Box(undefined);
  const exits = directions.map((direction) => ({ direction, distance: 0 }));

  // Always extending the shortest candidate avoids searching along a whole floor of tiles.
  for (;;) {
    const exit = exits.reduce((best, other) => (other.distance < best.distance ? other : best));
    const { x, y } = exit.direction;
    probe.copyAt(instance.getBox(), instance.x + x * exit.distance, instance.y + y * exit.distance);
    const obstacles = findOverlaps(probe);
    if (obstacles.length === 0) return exit;
    const minStep = Math.max(COORDINATE_QUANTUM, exit.distance * Number.EPSILON);
    exit.distance += obstacles.reduce(
      (distance, { box }) => Math.max(distance, sweepBox(probe, box, x, y)?.exitDistance ?? 0),
      minStep,
    );
  }
}
