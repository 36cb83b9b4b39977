import {
  type Background,
  findResource,
  type Point,
  type Project,
  type Rectangle,
  type Room,
  type RoomInstance,
} from '@spritefold/core';

import { groupItems } from '../../collections/groupItems';
import { getUnion } from '../geometry';
import { Appearances } from './Appearances';
import { InstanceIndex } from './InstanceIndex';
import { getStartView } from './startView';

const HIT_AREA_SIZE = 0.01;

/** Spatial queries on one snapshot of a room. A query's cost is proportional to its area. */
export class RoomLayout {
  readonly appearances: Appearances;
  readonly background: Background | undefined;
  /** What the player sees first; undefined if that is the whole room. */
  readonly viewArea: Rectangle | undefined;
  private readonly index: InstanceIndex;
  private cachedContentArea?: Rectangle;

  /** With the `previous` layout of the room, only the instances that differ are indexed. */
  constructor(
    readonly project: Project,
    readonly room: Room,
    previous?: RoomLayout,
  ) {
    const hasSameAppearances =
      previous?.project.objects === project.objects && previous.project.sprites === project.sprites;
    const baseIndex = hasSameAppearances
      ? previous.index
      : new InstanceIndex(new Appearances(project));
    this.index = baseIndex.replaceInstances(room.instances);
    this.appearances = baseIndex.appearances;
    this.background = findResource(project, 'backgrounds', room.backgroundId);
    this.viewArea = room.viewSize && getStartView(project, room, room.viewSize);
  }

  /** Returns the instances whose boxes overlap `area`, from back to front. */
  listInstances(area: Rectangle): RoomInstance[] {
    return this.sortByDepth(this.index.listOverlapping(area));
  }

  /** Returns the room's instances from back to front. */
  listAllInstances(): RoomInstance[] {
    return this.sortByDepth(this.room.instances);
  }

  /** Returns the number of instances in and around `area`, without visiting them. */
  countNearbyInstances(area: Rectangle): number {
    return this.index.countCandidates(area);
  }

  findTopInstance(point: Point): RoomInstance | undefined {
    return this.listInstances({ ...point, width: HIT_AREA_SIZE, height: HIT_AREA_SIZE }).at(-1);
  }

  isInsideRoom({ x, y }: Point): boolean {
    return x >= 0 && y >= 0 && x < this.room.width && y < this.room.height;
  }

  /** Returns the area of the room together with the instances that lie outside it. */
  getContentArea(): Rectangle {
    this.cachedContentArea ??= this.room.instances
      .filter((instance) => !this.isInsideRoom(instance))
      .map((instance) => this.appearances.getBox(instance))
      .reduce(getUnion, { x: 0, y: 0, width: this.room.width, height: this.room.height });
    return this.cachedContentArea;
  }

  /** A room has few distinct depths, so grouping is much faster than a comparison sort. */
  private sortByDepth(instances: readonly RoomInstance[]): RoomInstance[] {
    const groupsByDepth = groupItems(
      instances,
      ({ objectId }) => this.appearances.getAppearance(objectId).depth,
    );
    return [...groupsByDepth]
      .sort(([first], [second]) => second - first)
      .flatMap(([, group]) => group);
  }
}
