import type { Bounds } from '../geometry/Box';
import { SpatialIndex } from '../geometry/SpatialIndex';
import type { Layer } from '../rooms/Layer';
import type { Instance } from './Instance';
import { InstanceList } from './InstanceList';
import { updateShape } from './instanceShape';
import type { ObjectType } from './ObjectType';

/**
 * The instances of exactly one object, without those of its descendants.
 *
 * An instance is awake while it moves and for a tick after any change. Motion and collisions visit
 * only awake instances, so idle ones cost nothing per tick.
 */
export class InstanceGroup {
  readonly members = new InstanceList();
  /** Every list that holds the instances of this group. */
  readonly lists: readonly InstanceList[];
  /** Head of the linked list of instances whose `box` is out of date. */
  firstChanged: Instance | undefined = undefined;
  /** No indexed box is farther than this from its instance's position, along either axis. */
  maxBoxOffset = 0;
  private awakeInstances: Instance[] = [];
  private hasFormerMembers = false;
  /** Built by the first query, so that a group which nothing searches does not maintain one. */
  private spatialIndex: SpatialIndex<Instance> | undefined = undefined;

  constructor(
    readonly type: ObjectType,
    readonly layer: Layer,
    sharedLists: readonly InstanceList[],
  ) {
    this.lists = [this.members, ...sharedLists];
  }

  addInstance(instance: Instance): void {
    const { lists } = this;
    for (let index = 0; index < lists.length; index++) lists[index].add(instance);
    instance.markShapeChanged();
  }

  removeInstance(instance: Instance): void {
    instance.isRemoved = true;
    const { lists } = this;
    for (let index = 0; index < lists.length; index++) lists[index].recordRemoval(instance);
    instance.box.grid?.remove(instance.box);
    instance.offscreenBox?.grid?.remove(instance.offscreenBox);
    instance.timers?.setQueue(undefined);
  }

  /** Adds an instance that was removed from this group or from another. */
  restoreInstance(instance: Instance): void {
    const previousGroup = instance.group;
    previousGroup.updateBoxes();
    previousGroup.hasFormerMembers = true;
    for (const list of [...previousGroup.lists, ...this.lists]) list.invalidate();

    instance.group = this;
    instance.type = this.type;
    instance.isRemoved = instance.isAwake = false;
    instance.animation.setClock(this.layer.clock);
    instance.timers?.setQueue(this.layer.timerQueue);
    this.addInstance(instance);
  }

  wakeInstance(instance: Instance): void {
    if (instance.isRemoved) return;
    instance.isAwake = true;
    this.awakeInstances[this.awakeInstances.length] = instance;
    this.layer.drawOrder.add(instance);
  }

  /** The array may hold instances that were removed in this tick. */
  getAwakeInstances(): Instance[] {
    if (this.hasFormerMembers) {
      this.hasFormerMembers = false;
      this.awakeInstances = [...new Set(this.awakeInstances)].filter(({ group }) => group === this);
    }
    return this.awakeInstances;
  }

  /** Records previous positions, and puts to sleep the instances that were idle for a whole tick. */
  startTick(): void {
    if (this.awakeInstances.length === 0) return;
    this.updateBoxes();
    const instances = this.getAwakeInstances();
    const count = instances.length;
    let keptCount = 0;
    for (let index = 0; index < count; index++) {
      const instance = instances[index];
      instance.previousX = instance.x;
      instance.previousY = instance.y;
      let staysAwake = true;
      if (instance.horizontalSpeed === 0 && instance.verticalSpeed === 0) {
        staysAwake = instance.wasChangedThisTick || instance.gravity !== 0;
        instance.wasChangedThisTick = false;
      }
      if (!staysAwake || instance.isRemoved) instance.isAwake = false;
      else if (keptCount++ !== index) instances[keptCount - 1] = instance;
    }
    if (keptCount !== count) instances.length = keptCount;
  }

  /** Brings the box of every changed instance up to date. */
  updateBoxes(): void {
    let instance = this.firstChanged;
    this.firstChanged = undefined;
    while (instance !== undefined) {
      const { box, nextChanged } = instance;
      if (instance.isShapeChanged) {
        updateShape(instance);
        this.indexInstance(instance);
      } else {
        box.moveTo(instance.x, instance.y);
      }
      instance.isChanged = false;
      instance.nextChanged = undefined;
      instance = nextChanged;
    }
  }

  /** Returns the index of the boxes as they are now. */
  getSpatialIndex(): SpatialIndex<Instance> {
    if (this.firstChanged !== undefined) this.updateBoxes();
    return this.spatialIndex ?? this.buildSpatialIndex();
  }

  private buildSpatialIndex(): SpatialIndex<Instance> {
    this.spatialIndex = new SpatialIndex(this.layer.size);
    for (const instance of this.members.getItems()) this.indexInstance(instance);
    return this.spatialIndex;
  }

  private indexInstance({ box, isRemoved }: Instance): void {
    if (this.spatialIndex === undefined || isRemoved) return;
    this.spatialIndex.insert(box);
    this.maxBoxOffset = Math.max(
      this.maxBoxOffset,
      box.offsetLeft,
      box.offsetTop,
      -box.offsetRight,
      -box.offsetBottom,
    );
  }
}

/** Returns the instances in `groups` whose box's bounds overlap `bounds`, in no defined order. */
export function findInBounds(groups: readonly InstanceGroup[], bounds: Bounds): Instance[] {
  const instances: Instance[] = [];
  let count = 0;
  for (let index = groups.length - 1; index >= 0; index--) {
    count = groups[index].getSpatialIndex().collectOwners(bounds, instances, count);
  }
  return instances;
}
