import { sortNearlySorted } from '../collections/sortNearlySorted';
import { compareCreationOrder, type Instance } from './Instance';

const MIN_ACTIVE_FRACTION = 0.75;

/** Instances in creation order, safe to change while it is being iterated. */
export class InstanceList {
  /** The number of instances that are not removed. */
  count = 0;
  /** The cached result of `findFirst`. It is undefined if that must be called again. */
  first: Instance | undefined = undefined;
  private items: Instance[] = [];
  /** No item before this index is a member. */
  private firstIndex = 0;
  private needsRebuild = false;
  /** False from the addition of an instance that is not the newest until the next rebuild. */
  private isSorted = true;
  private maxId = 0;

  add(instance: Instance): void {
    this.items[this.items.length] = instance;
    this.count++;
    if (instance.id > this.maxId) this.maxId = instance.id;
    else this.isSorted = false;
    if (this.first !== undefined && instance.id < this.first.id) this.first = instance;
  }

  /** Records that `instance` has been marked `isRemoved`. Takes amortized constant time. */
  recordRemoval(instance: Instance): void {
    if (instance === this.first) this.first = undefined;
    if (--this.count < this.items.length * MIN_ACTIVE_FRACTION) this.compactItems();
  }

  /** Call this when a removed instance returns to the room, whether to this list or not. */
  invalidate(): void {
    this.needsRebuild = true;
  }

  /**
   * The array is only ever appended to, so iterating up to its initial length visits a snapshot.
   * Skip the items that are `isRemoved`.
   */
  getItems(): readonly Instance[] {
    if (this.needsRebuild) this.rebuildItems();
    return this.items;
  }

  findFirst(): Instance | undefined {
    if (this.first !== undefined || this.count === 0) return this.first;
    // Former members are skipped, so that reads between many changes of object rebuild nothing.
    const items = this.isSorted ? this.items : this.getItems();
    while (!this.isMember(items[this.firstIndex])) this.firstIndex++;
    return (this.first = items[this.firstIndex]);
  }

  findAt(index: number): Instance | undefined {
    if (this.getItems().length !== this.count) this.compactItems();
    return this.items[index];
  }

  private isMember({ isRemoved, group }: Instance): boolean {
    return !isRemoved && group.lists.includes(this);
  }

  private compactItems(): void {
    if (this.needsRebuild) this.rebuildItems();
    else this.replaceItems(this.items.filter((instance) => !instance.isRemoved));
  }

  private rebuildItems(): void {
    this.needsRebuild = false;
    this.isSorted = true;
    const members = [...new Set(this.items)].filter((instance) => this.isMember(instance));
    this.replaceItems(sortNearlySorted(members, compareCreationOrder));
  }

  private replaceItems(items: Instance[]): void {
    this.items = items;
    this.firstIndex = 0;
  }
}
