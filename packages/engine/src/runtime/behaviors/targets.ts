import { findNearest } from '../instances/findNearest';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';

/** Returns the instance of `handle` that is nearest to `self` without being it. */
export function findNearestOther(room: Room, self: Instance, handle: number): Instance | undefined {
  const nearest = findNearest(room.instances, handle, self.x, self.y);
  if (nearest !== self) return nearest;
  const getDistance = ({ x, y }: Instance) => Math.hypot(x - self.x, y - self.y);
  const others = room.instances.listActive(handle).filter((instance) => instance !== self);
  if (others.length === 0) return undefined;
  return others.reduce((best, other) => (getDistance(other) < getDistance(best) ? other : best));
}
