import { addInstances, createInstance, type Rectangle, type RoomInstance } from '@spritefold/core';

import { hasOverlap } from '../../geometry';
import { getPlacement } from './placement';
import { createStrokeTool } from './strokeTool';

/** Lays the chosen object along a drag, over other objects but never over itself. */
export const paintTool = createStrokeTool((context) => {
  const { layout, objectId } = context;
  const addedInstances: RoomInstance[] = [];
  /** The newest first, since the finger is usually still on it. */
  const paintedBoxes: Rectangle[] = [];

  function isOccupied(box: Rectangle): boolean {
    return (
      paintedBoxes.some((paintedBox) => hasOverlap(paintedBox, box)) ||
      layout.listInstances(box).some((instance) => instance.objectId === objectId)
    );
  }

  return {
    preview: { addedInstances },
    visitPoint(point) {
      if (objectId === undefined || !layout.isInsideRoom(point)) return;
      const { x, y } = getPlacement(context, objectId, point);
      const box = layout.appearances.getBox({ objectId, x, y });
      if (isOccupied(box)) return;
      paintedBoxes.unshift(box);
      addedInstances.push(createInstance(objectId, x, y));
    },
    commitStroke() {
      context.applyEdit((project) => addInstances(project, layout.room.id, addedInstances));
    },
  };
});
