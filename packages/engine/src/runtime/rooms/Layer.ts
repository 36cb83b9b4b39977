import type { Size } from '@spritefold/core';

import { ContactTracker } from '../collisions/ContactTracker';
import { DrawOrder } from '../drawing/DrawOrder';
import { Particles } from '../drawing/Particles';
import type { InstanceGroup } from '../instances/InstanceGroup';
import { BlockingRules } from '../motion/BlockingRules';
import type { Resources } from '../Resources';
import { Clock } from '../timing/Clock';
import { TimerQueue } from '../timing/TimerQueue';

/**
 * Instances that share coordinates and time. A room has two layers: the world, and the HUD, which
 * is fixed to the screen and keeps running while the game is paused.
 */
export class Layer {
  readonly groups: InstanceGroup[] = [];
  readonly timerQueue = new TimerQueue();
  readonly blocking = new BlockingRules(this.groups);
  readonly contacts = new ContactTracker();
  readonly drawOrder: DrawOrder;
  readonly particles: Particles;

  constructor(
    readonly size: Size,
    readonly resources: Resources,
    readonly clock = new Clock(),
  ) {
    this.drawOrder = new DrawOrder(size);
    this.particles = new Particles(clock);
  }

  addGroup(group: InstanceGroup): void {
    this.groups.push(group);
    this.blocking.invalidateRelations();
    for (const other of this.groups) {
      if (group.type.hasCollisionEvent(other.type) || other.type.hasCollisionEvent(group.type)) {
        this.contacts.addGroupPair(other, group);
      }
    }
  }

  startTick(ticksPerSecond: number): void {
    this.clock.advance(ticksPerSecond);
    for (const group of this.groups) group.startTick();
  }
}
