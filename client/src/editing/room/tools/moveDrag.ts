import { moveInstances, type Point, type RoomInstance } from '@spritefold/core';

import { getCenter } from '../../geometry';
import { getPlacement } from './placement';
import type { ToolContext, ToolDrag } from './RoomTool';

/** Drags `grabbedInstance`, and with it the rest of the selection if it is selected. */
export function startMoveDrag(
  context: ToolContext,
  grabbedInstance: RoomInstance,
  start: Point,
): ToolDrag {
  const { layout, selection } = context;
  const instances = selection.includes(grabbedInstance) ? selection : [grabbedInstance];
  const instanceIds = new Set(instances.map(({ id }) => id));
  const center = getCenter(layout.appearances.getBox(grabbedInstance));
  let offset = { x: 0, y: 0 };

  return {
    moveFinger(point) {
      const movedCenter = { x: center.x + point.x - start.x, y: center.y + point.y - start.y };
      const { x, y } = getPlacement(context, grabbedInstance.objectId, movedCenter);
      offset = { x: x - grabbedInstance.x, y: y - grabbedInstance.y };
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
