import { getSine } from '../geometry/angles';
import { type Box, getSweptBounds, quantizeCoordinate } from '../geometry/Box';
import { doBoxesOverlap, type Normal } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';
import { createLimitError, MAX_CONTACT_COUNT } from '../limits';
import type { Watchdog } from '../script/Watchdog';
import type { BlockingRules } from './BlockingRules';
import { findAxisExit, getExitPosition, isEnclosing } from './exits';
import { findHit } from './findHit';

/** Records that `solid` stopped or pushed `instance`. The normal points out of the solid. */
export interface SolidHit extends Normal {
  readonly instance: Instance;
  readonly solid: Instance;
  /** The velocity of `instance` at the impact. */
  readonly horizontalSpeed: number;
  readonly verticalSpeed: number;
}

/** The largest gap between a rider and the solid that it stands on. */
const MAX_RIDER_GAP = 0.01;

/** A rider's weight rests on the solid. In a top-down game, being next to one is not riding it. */
function isRiding(rider: Instance, solid: Instance): boolean {
  const isPulledDown = rider.gravity * getSine(rider.gravityDirection) < 0;
  if (rider.verticalSpeed < 0 || (rider.verticalSpeed === 0 && !isPulledDown)) return false;
  const hit = findHit(rider.getBox(), solid, 0, 1);
  return hit !== undefined && hit.entryDistance < MAX_RIDER_GAP;
}

function overlapsAny(box: Box, instances: readonly Instance[]): boolean {
  for (let index = instances.length - 1; index >= 0; index--) {
    if (doBoxesOverlap(box, instances[index].box)) return true;
  }
  return false;
}

/** Moves the solids and the instances that they block, for one tick of one layer. */
export class SolidMotion {
  readonly hits: SolidHit[] = [];
  /** Only one solid carries a rider sideways, even if it stands on two. */
  private carriersByRider: Map<Instance, Instance> | undefined = undefined;

  constructor(
    private readonly rules: BlockingRules,
    private readonly watchdog: Watchdog,
  ) {}

  /** All of `solids` move along x before any moves along y, so a row of tiles moves as one. */
  moveSolids(solids: readonly Instance[]): void {
    for (const solid of solids) this.pushOutOfSolids(solid);
    for (const solid of this.listInMovingOrder(solids, 'x', 'horizontalSpeed')) {
      this.moveAlongAxis(solid, solid.horizontalSpeed, 0);
    }
    for (const solid of this.listInMovingOrder(solids, 'y', 'verticalSpeed')) {
      this.moveAlongAxis(solid, 0, solid.verticalSpeed);
    }
    // A solid that code placed on top of an idle instance wakes it, so that it is pushed out.
    for (const solid of solids) {
      const instances = this.rules.findBlockedInstances(solid, solid.getBox());
      if (instances.length === 0) continue;
      this.watchdog.recordWork(instances.length);
      for (const instance of instances) instance.markChanged();
    }
  }

  /** Moves an instance that is not solid. In open space this takes one query. */
  moveBlockedInstance(instance: Instance): void {
    const { horizontalSpeed, verticalSpeed } = instance;
    const box = instance.getBox();
    const path = getSweptBounds(box, horizontalSpeed, verticalSpeed);
    let blockers: Instance[] | undefined = this.rules.findBlockers(instance, path);
    if (blockers.length === 0) {
      if (horizontalSpeed === 0 && verticalSpeed === 0) return;
      instance.setPosition(instance.x + horizontalSpeed, instance.y + verticalSpeed);
      return;
    }
    if (overlapsAny(box, blockers)) {
      this.pushOutOfSolids(instance);
      blockers = undefined;
    }
    this.moveAlongAxis(instance, horizontalSpeed, 0, blockers);
    this.moveAlongAxis(instance, 0, verticalSpeed, blockers);
  }

  /** Solids that can be blocked come last, front one first, so that it does not stop its follower. */
  private listInMovingOrder(
    solids: readonly Instance[],
    axis: 'x' | 'y',
    speed: 'horizontalSpeed' | 'verticalSpeed',
  ): Instance[] {
    const unblockable: Instance[] = [];
    const blockable: Instance[] = [];
    for (const solid of solids) {
      if (solid[speed] !== 0)
        (this.rules.canBeBlocked(solid) ? blockable : unblockable).push(solid);
    }
    const getProgress = (solid: Instance) => Math.sign(solid[speed]) * solid[axis];
    blockable.sort(
      (first, second) => getProgress(second) - getProgress(first) || first.id - second.id,
    );
    return unblockable.concat(blockable);
  }

  /** One of the deltas is 0. `knownBlockers` includes every solid that may be in the way. */
  private moveAlongAxis(
    instance: Instance,
    deltaX: number,
    deltaY: number,
    knownBlockers?: readonly Instance[],
  ): void {
    if (deltaX === 0 && deltaY === 0) return;
    const { x, y } = instance;
    const directionX = Math.sign(deltaX);
    const directionY = Math.sign(deltaY);
    const position = deltaX === 0 ? y : x;
    const start = quantizeCoordinate(position);
    const fullDistance = Math.abs(quantizeCoordinate(position + deltaX + deltaY) - start);
    const blockers =
      knownBlockers ??
      this.rules.findBlockers(instance, getSweptBounds(instance.getBox(), deltaX, deltaY));
    const distance = this.limitDistance(instance, directionX, directionY, fullDistance, blockers);

    const riders = instance.isSolid && directionY >= 0 ? this.findRiders(instance) : undefined;
    if (instance.isSolid) this.pushBlockedInstances(instance, directionX, directionY, distance);

    if (distance === fullDistance) instance.setPosition(x + deltaX, y + deltaY);
    else if (deltaX === 0) instance.setPosition(x, start + directionY * distance);
    else instance.setPosition(start + directionX * distance, y);

    if (riders) this.carryRiders(instance, riders, directionX * distance, directionY * distance);
  }

  /** Returns the distance to the nearest of `blockers`, if below `distance`, and records hits. */
  private limitDistance(
    instance: Instance,
    directionX: number,
    directionY: number,
    distance: number,
    blockers: readonly Instance[],
  ): number {
    const { hits } = this;
    const box = instance.getBox();
    const firstHitIndex = hits.length;
    let nearestDistance = distance;
    for (let index = 0; index < blockers.length; index++) {
      const solid = blockers[index];
      const hit = findHit(box, solid, directionX, directionY);
      if (!hit || hit.entryDistance >= distance || hit.entryDistance > nearestDistance) continue;
      const isLifted =
        directionY < 0 && this.rules.doesBlock(instance, solid) && isRiding(solid, instance);
      if (isLifted) continue;
      if (hit.entryDistance < nearestDistance && hits.length > firstHitIndex) {
        hits.length = firstHitIndex;
      }
      nearestDistance = hit.entryDistance;
      this.recordHit(instance, solid, hit.normalX, hit.normalY);
    }
    return nearestDistance;
  }

  /** Clears the way for `solid`, which is about to move `distance`. */
  private pushBlockedInstances(
    solid: Instance,
    directionX: number,
    directionY: number,
    distance: number,
  ): void {
    const path = getSweptBounds(solid.getBox(), directionX * distance, directionY * distance);
    for (const instance of this.rules.findBlockedInstances(solid, path)) {
      const hit = findHit(instance.getBox(), solid, -directionX, -directionY);
      if (hit === undefined || hit.entryDistance >= distance) continue;
      this.watchdog.recordWork(1);
      const pushDistance = distance - hit.entryDistance;
      this.moveAlongAxis(instance, directionX * pushDistance, directionY * pushDistance);
      this.recordHit(instance, solid, hit.normalX, hit.normalY);
    }
  }

  private findRiders(solid: Instance): Instance[] {
    const bounds = getSweptBounds(solid.getBox(), 0, -MAX_RIDER_GAP);
    return this.rules.findBlockedInstances(solid, bounds).filter((rider) => isRiding(rider, solid));
  }

  private carryRiders(solid: Instance, riders: Instance[], deltaX: number, deltaY: number): void {
    for (const rider of riders) {
      if (deltaX !== 0) {
        this.carriersByRider ??= new Map();
        if ((this.carriersByRider.get(rider) ?? solid) !== solid) continue;
        this.carriersByRider.set(rider, solid);
      }
      this.moveAlongAxis(rider, deltaX, deltaY);
    }
  }

  private findEnclosingSolids(instance: Instance, box: Box): Instance[] {
    const blockers = this.rules.findBlockers(instance, box);
    if (blockers.length === 0) return blockers;
    this.watchdog.recordWork(blockers.length);
    return blockers.filter((solid) => isEnclosing(solid) && doBoxesOverlap(box, solid.box));
  }

  private pushOutOfSolids(instance: Instance): void {
    const solids = this.findEnclosingSolids(instance, instance.getBox());
    if (solids.length === 0) return;
    const exit = findAxisExit(instance, solids, (box) => this.findEnclosingSolids(instance, box));
    const { sidestep, direction } = exit;
    const { x, y } = getExitPosition(instance, exit);

    // Each solid's normal is the direction of the part of the exit that clears it.
    instance.setPosition(instance.x + sidestep.x, instance.y + sidestep.y);
    for (const solid of solids) {
      const normal = doBoxesOverlap(instance.getBox(), solid.box) ? direction : sidestep;
      this.recordHit(instance, solid, Math.sign(normal.x), Math.sign(normal.y));
    }
    instance.setPosition(x, y);
  }

  private recordHit(instance: Instance, solid: Instance, normalX: number, normalY: number): void {
    const hitCount = this.hits.length;
    if (hitCount >= MAX_CONTACT_COUNT) {
      throw createLimitError('tooManyCollisions', MAX_CONTACT_COUNT);
    }
    const { horizontalSpeed, verticalSpeed } = instance;
    this.hits[hitCount] = { instance, solid, normalX, normalY, horizontalSpeed, verticalSpeed };
  }
}
