import { DrawList } from '@spritefold/engine';
import { shallow } from 'zustand/vanilla/shallow';

import { type DrawingResources, drawInstances } from './drawInstances';
import type { RoomLayout } from './RoomLayout';

/** Keeps the drawing of all of a room's instances for as long as they look the same. */
export class InstanceLayer {
  private list = new DrawList();
  private inputs: unknown[] = [];
  /** The images that `list` shows as markers, because they had not loaded. */
  private missingUris = new Set<string>();

  /** `hiddenIds` may grow between calls, as it does during an eraser stroke. */
  getDrawList(
    layout: RoomLayout,
    hiddenIds: ReadonlySet<string> | undefined,
    resources: DrawingResources,
  ): DrawList {
    const inputs = [layout, hiddenIds, hiddenIds?.size, resources];
    const hasNewTexture = [...this.missingUris].some((fileUri) => resources.findTexture(fileUri));
    if (hasNewTexture || !shallow(inputs, this.inputs)) {
      this.inputs = inputs;
      this.recordList(layout, hiddenIds, resources);
    }
    return this.list;
  }

  private recordList(
    layout: RoomLayout,
    hiddenIds: ReadonlySet<string> | undefined,
    resources: DrawingResources,
  ): void {
    const findTexture = (fileUri: string) => {
      const texture = resources.findTexture(fileUri);
      if (!texture) this.missingUris.add(fileUri);
      return texture;
    };
    const instances = layout.listAllInstances().filter(({ id }) => !hiddenIds?.has(id));
    this.missingUris.clear();
    this.list = new DrawList();
    drawInstances(this.list, layout, instances, { ...resources, findTexture });
    this.list.isConstant = true;
  }
}
