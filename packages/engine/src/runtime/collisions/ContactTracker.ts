import { sortNearlySorted } from '../collections/sortNearlySorted';
import type { SpatialGrid } from '../geometry/SpatialGrid';
import { NO_RESOURCE } from '../handles';
import type { Instance } from '../instances/Instance';
import type { InstanceGroup } from '../instances/InstanceGroup';
import { createLimitError, MAX_CONTACT_COUNT } from '../limits';
import type { SolidHit } from '../motion/SolidMotion';

/** Two instances that may be colliding. `first` was created before `second`. */
export interface Contact {
  readonly first: Instance;
  readonly second: Instance;
  readonly key: number;
  /** Whether the two have collided, and not only their bounds. */
  hasEntered: boolean;
  /** For each side, the object that its latest `enter` event named. */
  firstEnteredObjectIndex: number;
  secondEnteredObjectIndex: number;
  /** Set during a tick in which one of the two stopped or pushed the other. */
  solidHits: SolidHit[] | undefined;
}

/** Two ids modulo this fit in one double. Live instances are never this many creations apart. */
const KEY_RADIX = 2 ** 26;

function compareContacts(left: Contact, right: Contact): number {
  return left.first.id - right.first.id || left.second.id - right.second.id;
}

/** Finds the pairs of a layer that have a Collision event, and remembers them between ticks. */
export class ContactTracker {
  private readonly groupPairs: { first: InstanceGroup; second: InstanceGroup }[] = [];
  private readonly contacts: Contact[] = [];
  private readonly contactsByKey = new Map<number, Contact>();
  private readonly queryBuffer: Instance[] = [];
  private sortedCount = 0;

  /** From now on, looks for overlaps between these two groups, which may be the same. */
  addGroupPair(first: InstanceGroup, second: InstanceGroup): void {
    this.groupPairs.push({ first, second });
  }

  /** Returns the contact of two instances, and adds it if it is new. */
  getContact(instance: Instance, other: Instance): Contact {
    const isInOrder = instance.id < other.id;
    const first = isInOrder ? instance : other;
    const second = isInOrder ? other : instance;
    const key = (first.id & (KEY_RADIX - 1)) * KEY_RADIX + (second.id & (KEY_RADIX - 1));
    return this.contactsByKey.get(key) ?? this.addContact(first, second, key);
  }

  /** Adds a contact for each pair whose bounds have begun to overlap. */
  addOverlappingPairs(): void {
    for (const { first, second } of this.groupPairs) {
      const isFirstSmaller = first.members.count <= second.members.count;
      const smaller = isFirstSmaller ? first : second;
      const larger = isFirstSmaller ? second : first;
      const smallerAwake = smaller.getAwakeInstances();
      const largerAwake = larger.getAwakeInstances();

      // A new pair has an awake instance, and has one of each group. Search from the fewer.
      if (smaller === larger) {
        this.addOverlaps(smaller, smallerAwake, larger);
      } else if (smallerAwake.length + largerAwake.length < smaller.members.count) {
        this.addOverlaps(smaller, smallerAwake, larger);
        this.addOverlaps(larger, largerAwake, smaller);
      } else {
        this.addOverlaps(smaller, smaller.members.getItems(), larger);
      }
    }
  }

  /** Returns the contacts in creation order. */
  getSortedContacts(): Contact[] {
    const contacts = sortNearlySorted(this.contacts, compareContacts, this.sortedCount);
    this.sortedCount = contacts.length;
    return contacts;
  }

  /** Calls `shouldKeep` for each contact in creation order, and forgets those that it rejects. */
  retainContacts(shouldKeep: (contact: Contact) => boolean): void {
    const contacts = this.getSortedContacts();
    const count = contacts.length;
    let keptCount = 0;
    for (let index = 0; index < count; index++) {
      const contact = contacts[index];
      if (shouldKeep(contact)) contacts[keptCount++] = contact;
      else this.contactsByKey.delete(contact.key);
    }
    if (keptCount !== count) contacts.length = keptCount;
    this.sortedCount = keptCount;
  }

  private addContact(first: Instance, second: Instance, key: number): Contact {
    const { contacts } = this;
    if (contacts.length >= MAX_CONTACT_COUNT) {
      throw createLimitError('tooManyCollisions', MAX_CONTACT_COUNT);
    }
    const contact = {
      first,
      second,
      key,
      hasEntered: false,
      firstEnteredObjectIndex: NO_RESOURCE,
      secondEnteredObjectIndex: NO_RESOURCE,
      solidHits: undefined,
    };
    contacts[contacts.length] = contact;
    this.contactsByKey.set(key, contact);
    return contact;
  }

  /** `instances` belong to `group`. */
  private addOverlaps(
    group: InstanceGroup,
    instances: readonly Instance[],
    otherGroup: InstanceGroup,
  ): void {
    if (instances.length === 0) return;
    group.updateBoxes();
    for (let grid = otherGroup.getSpatialIndex().firstGrid; grid; grid = grid.nextGrid) {
      this.addGridOverlaps(instances, grid, group === otherGroup);
    }
  }

  private addGridOverlaps(
    instances: readonly Instance[],
    grid: SpatialGrid<Instance>,
    isSameGroup: boolean,
  ): void {
    const others = this.queryBuffer;
    for (let index = 0, count = instances.length; index < count; index++) {
      const instance = instances[index];
      if (instance.isRemoved) continue;
      const { left, top, right, bottom } = instance.box;
      const otherCount = grid.collectOwners(left, top, right, bottom, others, 0);
      for (let otherIndex = 0; otherIndex < otherCount; otherIndex++) {
        const other = others[otherIndex];
        // Two awake instances of one group find each other, and once is enough.
        const isDuplicate = isSameGroup && other.isAwake && other.id <= instance.id;
        if (!isDuplicate) this.getContact(instance, other);
      }
    }
  }
}
