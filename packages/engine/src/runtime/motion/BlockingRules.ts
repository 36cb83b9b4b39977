import type { Bounds } from '../geometry/Box';
import type { Instance } from '../instances/Instance';
import { findInBounds, type InstanceGroup } from '../instances/InstanceGroup';

interface GroupRelations {
  /** The solid groups for which the group has a Collision event. */
  readonly blockingGroups: readonly InstanceGroup[];
  /** The groups that may have instances which the group's solids block. */
  readonly blockedGroups: readonly InstanceGroup[];
}

/** A solid blocks an instance that has a Collision event for it, or uses a movement behaviour. */
export class BlockingRules {
  /** The groups that have had a solid instance. */
  readonly solidGroups: InstanceGroup[] = [];
  private readonly behaviorGroups = new Set<InstanceGroup>();
  /** A cache, by object index. */
  private relations: (GroupRelations | undefined)[] = [];

  constructor(private readonly groups: readonly InstanceGroup[]) {}

  /** Call this when `groups` has grown. */
  invalidateRelations(): void {
    this.relations = [];
  }

  addSolidGroup(group: InstanceGroup): void {
    if (this.solidGroups.includes(group)) return;
    this.solidGroups.push(group);
    this.invalidateRelations();
  }

  addBehaviorGroup(group: InstanceGroup): void {
    if (this.behaviorGroups.has(group)) return;
    this.behaviorGroups.add(group);
    this.invalidateRelations();
  }

  /** Whether `group` has a Collision event for a group of solids. */
  hasBlockingEvent(group: InstanceGroup): boolean {
    return this.getRelations(group).blockingGroups.length > 0;
  }

  canBeBlocked(instance: Instance): boolean {
    return this.listBlockingGroups(instance).length > 0;
  }

  doesBlock(solid: Instance, instance: Instance): boolean {
    if (!solid.isSolid || solid === instance) return false;
    return this.listBlockingGroups(instance).includes(solid.group);
  }

  /** Returns the solids within `bounds` that block `instance`. */
  findBlockers(instance: Instance, bounds: Bounds): Instance[] {
    const candidates = findInBounds(this.listBlockingGroups(instance), bounds);
    // Usually every candidate blocks, and on Hermes `filter` would cost more than the query.
    for (let index = candidates.length - 1; index >= 0; index--) {
      const candidate = candidates[index];
      if (!candidate.isSolid || candidate === instance) candidates.splice(index, 1);
    }
    return candidates;
  }

  /** Returns the instances within `bounds` that `solid` blocks. */
  findBlockedInstances(solid: Instance, bounds: Bounds): Instance[] {
    const candidates = findInBounds(this.getRelations(solid.group).blockedGroups, bounds);
    if (candidates.length === 0) return candidates;
    return candidates.filter((candidate) => this.doesBlock(solid, candidate));
  }

  private listBlockingGroups({ isBlockedByAllSolids, group }: Instance): readonly InstanceGroup[] {
    return isBlockedByAllSolids ? this.solidGroups : this.getRelations(group).blockingGroups;
  }

  private getRelations(group: InstanceGroup): GroupRelations {
    return (this.relations[group.type.index] ??= this.createRelations(group));
  }

  private createRelations({ type }: InstanceGroup): GroupRelations {
    return {
      blockingGroups: this.solidGroups.filter((group) => type.hasCollisionEvent(group.type)),
      blockedGroups: this.groups.filter(
        (group) => this.behaviorGroups.has(group) || group.type.hasCollisionEvent(type),
      ),
    };
  }
}
