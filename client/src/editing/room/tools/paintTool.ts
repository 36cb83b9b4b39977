import { addInstances, createInstance, type Rectangle, type RoomInstance } from '@spritefold/core';

import { PaintedBoxes } from './PaintedBoxes';
import { getPlacement } from './placement';
import { createStrokeTool } from './strokeTool';

/** Lays the chosen object along a drag, over other objects but never over itself. */
export const paintTool = createStrokeTool((context) => {
  const { layout, objectId } = context;
  const addedInstances: RoomInstance[] = [];
  const paintedBoxes = new PaintedBoxes();
  let previousBox: Rectangle | undefined;

  function isOccupied(box: Rectangle): boolean {
    return (
      paintedBoxes.overlapsBox(box) ||
      layout.listInstances(box).some((instance) => instance.objectId === objectId)
    );
  }

  return {
    preview: { addedInstances },
    visitPoint(point) {
      if (objectId === undefined || !layout.isInsideRoom(point)) return;
      const { x, y } = getPlacement(context, objectId, point);
      const box = layout.appearances.getBox({ objectId, x, y });
      const isRepeated = box.x === previousBox?.x && box.y === previousBox.y;
      previousBox = box;
      if (isRepeated || isOccupied(box)) return;
      paintedBoxes.addBox(box);
      addedInstances.push(createInstance(objectId, x, y));
    },
    commitStroke() {
      context.applyEdit((project) => addInstances(project, layout.room.id, addedInstances));
    },
  };
});
