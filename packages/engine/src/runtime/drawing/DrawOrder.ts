import type { Size } from '@spritefold/core';

import { sortNearlySorted } from '../collections/sortNearlySorted';
import type { EventRunner } from '../events/EventRunner';
import { type Bounds, Box } from '../geometry/Box';
import { SpatialIndex } from '../geometry/SpatialIndex';
import type { Instance } from '../instances/Instance';

/** `Target` is a draw list or a 3D scene. */
export type DrawSprite<Target> = (target: Target, instance: Instance) => void;

/** By depth from high to low, and ties in creation order. */
export function compareDrawOrder(left: Instance, right: Instance): number {
  return right.depth - left.depth || left.id - right.id;
}

/**
 * The instances of a layer that may need drawing, kept sorted from frame to frame. An idle instance
 * that is hidden or outside the view leaves the list until it wakes or the view reaches it, so a
 * frame's cost does not depend on the size of the room.
 */
export class DrawOrder {
  private instances: Instance[] = [];
  /** Kept apart until the next frame, because a Draw event may create instances. */
  private addedInstances: Instance[] = [];
  private readonly offscreenIndex: SpatialIndex<Instance>;
  private isSorted = true;
  /** An instance that left for the other layer is listed twice if it returns before a frame. */
  private hasFormerMembers = false;

  constructor(size: Size) {
    this.offscreenIndex = new SpatialIndex(size);
  }

  add(instance: Instance): void {
    if (instance.drawOrder === this) return;
    if (instance.drawOrder !== undefined) instance.drawOrder.hasFormerMembers = true;
    instance.drawOrder = this;
    instance.offscreenBox?.grid?.remove(instance.offscreenBox);
    this.addedInstances[this.addedInstances.length] = instance;
  }

  invalidateOrder(): void {
    this.isSorted = false;
  }

  /**
   * Goes through the visible instances back to front. It runs the Draw event of each that has one,
   * if `events` is given, and otherwise calls `drawSprite` if the sprite may be within `bounds`.
   * The boxes of the layer's groups must be up to date.
   */
  drawInstances<Target>(
    bounds: Bounds,
    events: EventRunner | undefined,
    target: Target,
    drawSprite: DrawSprite<Target>,
  ): void {
    this.updateInstances(bounds);
    const { left, top, right, bottom } = bounds;
    const { instances } = this;
    const count = instances.length;
    let keptCount = 0;
    for (let index = 0; index < count; index++) {
      const instance = instances[index];
      if (instance.drawOrder !== this) continue;
      const { x, y, drawRadius } = instance;
      const { drawEvent } = instance.type;
      const isInView =
        x + drawRadius > left &&
        x - drawRadius < right &&
        y + drawRadius > top &&
        y - drawRadius < bottom;
      if ((isInView || drawEvent) && instance.isVisible && !instance.isRemoved) {
        if (drawEvent && events) events.run(drawEvent, instance, instance);
        else drawSprite(target, instance);
      } else if (!instance.isAwake || instance.isRemoved) {
        this.removeInstance(instance);
        continue;
      }
      if (keptCount++ !== index) instances[keptCount - 1] = instance;
    }
    if (keptCount !== count) instances.length = keptCount;
  }

  private updateInstances(bounds: Bounds): void {
    const enteringInstances: Instance[] = [];
    this.offscreenIndex.collectOwners(bounds, enteringInstances, 0);
    for (const instance of enteringInstances) this.add(instance);

    const { instances, addedInstances } = this;
    const sortedCount = this.isSorted && !this.hasFormerMembers ? instances.length : 0;
    for (const instance of addedInstances) instances[instances.length] = instance;
    this.addedInstances = [];
    sortNearlySorted(instances, compareDrawOrder, sortedCount);
    this.isSorted = true;
    if (this.hasFormerMembers) this.instances = [...new Set(instances)];
    this.hasFormerMembers = false;
  }

  private removeInstance(instance: Instance): void {
    instance.drawOrder = undefined;
    if (instance.isRemoved || !instance.isVisible || instance.sprite === undefined) return;
    const radius = instance.drawRadius;
    const box = (instance.offscreenBox ??= new Box(instance));
    box.setShape({ x: -radius, y: -radius, width: 2 * radius, height: 2 * radius }, 1, 1, 0);
    box.moveTo(instance.x, instance.y);
    this.offscreenIndex.insert(box);
  }
}
