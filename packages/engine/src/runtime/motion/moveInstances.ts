import type { Instance } from '../instances/Instance';
import type { InstanceGroup } from '../instances/InstanceGroup';
import type { Layer } from '../rooms/Layer';
import type { Watchdog } from '../script/Watchdog';
import { type SolidHit, SolidMotion } from './SolidMotion';
import { applyForces } from './velocity';

function listAwakeSolids(layer: Layer): Instance[] {
  const solids: Instance[] = [];
  for (const group of layer.blocking.solidGroups) {
    for (const instance of group.getAwakeInstances()) {
      if (instance.isSolid && !instance.isRemoved) solids.push(instance);
    }
  }
  return solids;
}

function moveNonSolids(group: InstanceGroup, motion: SolidMotion): void {
  const instances = group.getAwakeInstances();
  const count = instances.length;
  if (count === 0) return;
  const hasBlockingEvent = group.layer.blocking.hasBlockingEvent(group);

  for (let index = 0; index < count; index++) {
    const instance = instances[index];
    if (instance.isSolid || instance.isRemoved) continue;
    if (instance.gravity !== 0 || instance.friction !== 0) applyForces(instance);
    if (hasBlockingEvent || instance.isBlockedByAllSolids) {
      motion.moveBlockedInstance(instance);
      continue;
    }
    const { horizontalSpeed, verticalSpeed } = instance;
    if (horizontalSpeed === 0 && verticalSpeed === 0) continue;
    // The instance is already awake, so moving its box now is cheaper than `markChanged`.
    instance.box.moveTo((instance.x += horizontalSpeed), (instance.y += verticalSpeed));
  }
}

/** The motion phase: friction, gravity, then position. Solids move first. */
export function moveInstances(layer: Layer, watchdog: Watchdog): readonly SolidHit[] {
  const motion = new SolidMotion(layer.blocking, watchdog);
  const solids = listAwakeSolids(layer);
  if (solids.length > 0) {
    solids.forEach(applyForces);
    motion.moveSolids(solids);
  }
  for (const group of layer.groups) moveNonSolids(group, motion);
  return motion.hits;
}
