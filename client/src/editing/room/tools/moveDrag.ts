import { moveInstances, type Point, type RoomInstance } from '@spritefold/core';

import { getCenter } from '../../geometry';
import { getPlacement } from './placement';
import type { ToolContext, ToolDrag } from './RoomTool';

/** Drags `draggedInstance`, and with it the rest of the selection if it is selected. */
export function startMoveDrag(
  context: ToolContext,
  draggedInstance: RoomInstance,
  start: Point,
): ToolDrag {
  const { layout, selection } = context;
  const instances = selection.includes(draggedInstance) ? selection : [draggedInstance];
  const instanceIds = new Set(instances.map(({ id }) => id));
  const center = getCenter(layout.appearances.getBox(draggedInstance));
  let offset = { x: 0, y: 0 };

  return {
    movePointer(point) {
      const movedCenter = { x: center.x + point.x - start.x, y: center.y + point.y - start.y };
      const { x, y } = getPlacement(context, draggedInstance.objectId, movedCenter);
      offset = { x: x - draggedInstance.x, y: y - draggedInstance.y };
      const addedInstances = instances.map((instance) => ({
        ...instance,
        x: instance.x + offset.x,
        y: instance.y + offset.y,
      }));
      return { hiddenIds: instanceIds, addedInstances };
    },
    commitDrag() {
      context.applyEdit((project) => moveInstances(project, layout.room.id, instanceIds, offset));
    },
  };
}
