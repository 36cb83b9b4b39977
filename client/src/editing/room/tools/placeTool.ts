import {
  addInstances,
  createInstance,
  type Point,
  type RoomInstance,
  type Size,
} from '@spritefold/core';

import { startMoveDrag } from './moveDrag';
import { getPlacement } from './placement';
import type { RoomTool, ToolContext } from './RoomTool';

/** An instance this many times larger than the chosen object is scenery to place it on. */
const SCENERY_AREA_RATIO = 16;

function getArea({ width, height }: Size): number {
  return width * height;
}

function findDraggableInstance(
  { layout, objectId }: ToolContext,
  point: Point,
): RoomInstance | undefined {
  const instance = layout.findTopInstance(point);
  if (!instance || objectId === undefined) return instance;
  const instanceArea = getArea(layout.appearances.getAppearance(instance.objectId));
  const chosenObjectArea = getArea(layout.appearances.getAppearance(objectId));
  return instanceArea > SCENERY_AREA_RATIO * chosenObjectArea ? undefined : instance;
}

export function placeInstance(context: ToolContext, objectId: string, point: Point): RoomInstance {
  const { x, y } = getPlacement(context, objectId, point);
  const instance = createInstance(objectId, x, y);
  context.applyEdit((project) => addInstances(project, context.layout.room.id, [instance]));
  return instance;
}

/** A tap places the chosen object or selects an instance. A drag moves an instance or the view. */
export const placeTool: RoomTool = {
  handleTap(context, point) {
    const instance = findDraggableInstance(context, point);
    context.selectInstances(instance && !context.selection.includes(instance) ? [instance] : []);
    if (!instance && context.objectId !== undefined && context.layout.isInsideRoom(point)) {
      placeInstance(context, context.objectId, point);
    }
  },
  startDrag(context, point) {
    const instance = findDraggableInstance(context, point);
    return instance && startMoveDrag(context, instance, point);
  },
};
