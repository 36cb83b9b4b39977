import { removeInstances } from '@spritefold/core';

import { createStrokeTool } from './strokeTool';

/** Removes the topmost instance at each point, so one stroke takes a coin but not its floor. */
export const eraseTool = createStrokeTool(({ layout, applyEdit }) => {
  const erasedIds = new Set<string>();
  return {
    preview: { hiddenIds: erasedIds },
    visitPoint(point) {
      const instance = layout.findTopInstance(point);
      if (instance) erasedIds.add(instance.id);
    },
    commitStroke() {
      applyEdit((project) => removeInstances(project, layout.room.id, erasedIds));
    },
  };
});
