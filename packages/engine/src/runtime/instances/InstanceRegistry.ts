import type { EventKind } from '@spritefold/core';

import { ALL_INSTANCES, FIRST_INSTANCE_ID, NO_RESOURCE } from '../handles';
import { createLimitError, MAX_INSTANCE_COUNT, MAX_NEW_INSTANCES_PER_TICK } from '../limits';
import type { Layer } from '../rooms/Layer';
import { Clock } from '../timing/Clock';
import { Instance } from './Instance';
import { InstanceGroup } from './InstanceGroup';
import { InstanceList } from './InstanceList';
import type { ObjectType } from './ObjectType';

/** The kinds of event for which the engine goes through the instances that handle them. */
const LISTED_EVENT_KINDS = [
  'step',
  'key',
  'tap',
  'globalTap',
  'swipe',
  'roomStart',
  'animationEnd',
  'livesDepleted',
  'drawHud',
] as const satisfies EventKind[];

export type ListedEventKind = (typeof LISTED_EVENT_KINDS)[number];

/** The instances of an object and of its descendants. */
interface Family {
  readonly list: InstanceList;
  readonly groups: InstanceGroup[];
}

function createFamily(): Family {
  return { list: new InstanceList(), groups: [] };
}

const EMPTY_FAMILY = createFamily();
const STOPPED_CLOCK = new Clock();

function applyObjectSettings(instance: Instance): void {
  const { spriteIndex, depth, visible, solid } = instance.type.definition;
  instance.setDepth(depth);
  instance.setSprite(spriteIndex);
  instance.setVisible(visible);
  instance.setSolid(solid);
}

/**
 * The instances of a room. It runs no events. A `handle` is an instance id, `ALL_INSTANCES`, or an
 * object, which includes its descendants; any other number matches nothing.
 */
export class InstanceRegistry {
  readonly deactivatedInstances = new Set<Instance>();
  /** By object index, the groups of that object and its descendants. */
  readonly groupsByObject: readonly (readonly InstanceGroup[] | undefined)[];
  /** With `instancesById`, this lets a script's `handle.name` skip the calls of `find`. */
  readonly listsByObject: readonly (InstanceList | undefined)[];
  readonly instancesById = new Map<number, Instance>();
  private readonly allInstances = createFamily();
  private readonly families: readonly Family[];
  private readonly groups: (InstanceGroup | undefined)[] = [];
  private readonly listsByEventKind = new Map<ListedEventKind, InstanceList>();
  private newInstanceCount = 0;

  constructor(
    objectCount: number,
    private readonly world: Layer,
    private readonly hud: Layer,
    public nextId: number,
  ) {
    this.families = Array.from({ length: objectCount }, createFamily);
    this.groupsByObject = this.families.map((family) => family.groups);
    this.listsByObject = this.families.map((family) => family.list);
  }

  startTick(): void {
    this.newInstanceCount = 0;
  }

  /** Returns the first match in creation order. */
  find(handle: number): Instance | undefined {
    if (handle >= FIRST_INSTANCE_ID) return this.instancesById.get(handle);
    return this.getFamily(handle).list.findFirst();
  }

  /** Returns the match at `index` in creation order. */
  findAt(handle: number, index: number): Instance | undefined {
    return index === 0 ? this.find(handle) : this.getFamily(handle).list.findAt(index);
  }

  /** Follows the contract of `InstanceList.getItems`. */
  list(handle: number): readonly Instance[] {
    if (handle < FIRST_INSTANCE_ID) return this.getFamily(handle).list.getItems();
    const instance = this.instancesById.get(handle);
    return instance === undefined ? [] : [instance];
  }

  /** Returns a new array without removed instances. */
  listActive(handle: number): Instance[] {
    return this.list(handle).filter((instance) => !instance.isRemoved);
  }

  /** Follows the contract of `InstanceList.getItems`. */
  listWithEvent(kind: ListedEventKind): readonly Instance[] {
    return this.getEventList(kind).getItems();
  }

  count(handle: number): number {
    if (handle >= FIRST_INSTANCE_ID) return Number(this.instancesById.has(handle));
    return this.getFamily(handle).list.count;
  }

  /** `handle` is an object or `ALL_INSTANCES`. */
  listGroups(handle: number): readonly InstanceGroup[] {
    return this.getFamily(handle).groups;
  }

  add(type: ObjectType, x: number, y: number): Instance {
    if (this.allInstances.list.count + this.deactivatedInstances.size >= MAX_INSTANCE_COUNT) {
      throw createLimitError('tooManyInstances', MAX_INSTANCE_COUNT);
    }
    if (++this.newInstanceCount > MAX_NEW_INSTANCES_PER_TICK) {
      throw createLimitError('tooManyNewInstances', MAX_NEW_INSTANCES_PER_TICK);
    }
    return this.addToGroup(this.getGroup(type), x, y);
  }

  /** Adds an instance that only its id finds, and that neither moves nor collides. */
  addUnlisted(type: ObjectType): Instance {
    return this.addToGroup(new InstanceGroup(type, this.world, []), 0, 0);
  }

  /** Adds an instance of the previous room, with all its state. */
  addPersistent(instance: Instance): void {
    instance.group.removeInstance(instance);
    this.instancesById.set(instance.id, instance);
    this.getGroup(instance.type).restoreInstance(instance);
    // The blocking rules of this room learn of both through the instance's setters.
    instance.isBlockedByAllSolids = false;
    instance.setSolid(instance.isSolid);
  }

  remove(instance: Instance): void {
    if (instance.isRemoved) {
      this.deactivatedInstances.delete(instance);
      return;
    }
    this.instancesById.delete(instance.id);
    instance.group.removeInstance(instance);
  }

  /**
   * Keeps the id, position, motion, variables and timers. Applies the settings of `type`, and adds
   * those of its declared variables that the instance lacks.
   */
  changeType(instance: Instance, type: ObjectType): void {
    for (const [key, initialValue] of Object.entries(type.createVariables())) {
      instance.variables[key] ??= initialValue;
    }
    instance.group.removeInstance(instance);
    this.getGroup(type).restoreInstance(instance);
    instance.isBlockedByAllSolids = instance.isDirectionLocked = false;
    instance.setMask(NO_RESOURCE);
    instance.animation.setPosition(0);
    applyObjectSettings(instance);
  }

  /** Takes `instance` out of the game, with its timers and animation frozen, until `activate`. */
  deactivate(instance: Instance): void {
    this.remove(instance);
    instance.animation.setClock(STOPPED_CLOCK);
    this.deactivatedInstances.add(instance);
  }

  activate(instance: Instance): void {
    this.deactivatedInstances.delete(instance);
    this.instancesById.set(instance.id, instance);
    instance.group.restoreInstance(instance);
  }

  private addToGroup(group: InstanceGroup, x: number, y: number): Instance {
    const instance = new Instance(this.nextId++, group, x, y);
    this.instancesById.set(instance.id, instance);
    applyObjectSettings(instance);
    group.addInstance(instance);
    return instance;
  }

  private getFamily(handle: number): Family {
    if (handle >= 0) return this.families[handle] ?? EMPTY_FAMILY;
    return handle === ALL_INSTANCES ? this.allInstances : EMPTY_FAMILY;
  }

  private getEventList(kind: ListedEventKind): InstanceList {
    let list = this.listsByEventKind.get(kind);
    if (list === undefined) this.listsByEventKind.set(kind, (list = new InstanceList()));
    return list;
  }

  private getGroup(type: ObjectType): InstanceGroup {
    return (this.groups[type.index] ??= this.createGroup(type));
  }

  private createGroup(type: ObjectType): InstanceGroup {
    const families = [this.allInstances, ...type.lineage.map((index) => this.families[index])];
    const eventKinds = LISTED_EVENT_KINDS.filter((kind) => type.findEvent(kind));
    const layer = type.definition.isHud ? this.hud : this.world;
    const group = new InstanceGroup(type, layer, [
      ...families.map((family) => family.list),
      ...eventKinds.map((kind) => this.getEventList(kind)),
    ]);
    for (const family of families) family.groups.push(group);
    layer.addGroup(group);
    return group;
  }
}
