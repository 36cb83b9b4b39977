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
  /** Every item before this index is removed. */
  private firstIndex = 0;
  private needsRebuild = false;

  add(instance: Instance): void {
    this.items[this.items.length] = instance;
    this.count++;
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
    const items = this.getItems();
    while (items[this.firstIndex].isRemoved) this.firstIndex++;
    return (this.first = items[this.firstIndex]);
  }

  findAt(index: number): Instance | undefined {
    if (this.getItems().length !== this.count) this.compactItems();
    return this.items[index];
  }

  private compactItems(): void {
    if (this.needsRebuild) this.rebuildItems();
    else this.replaceItems(this.items.filter((instance) => !instance.isRemoved));
  }

  private rebuildItems(): void {
    this.needsRebuild = false;
    const members = [...new Set(this.items)].filter(
      (instance) => !instance.isRemoved && instance.group.lists.includes(this),
    );
    this.replaceItems(sortNearlySorted(members, compareCreationOrder));
  }

  private replaceItems(items: Instance[]): void {
    this.items = items;
    this.firstIndex = 0;
  }
}
