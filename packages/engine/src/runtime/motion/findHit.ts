import type { Box } from '../geometry/Box';
import { type Sweep, sweepBox } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';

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
