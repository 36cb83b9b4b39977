import { spanCorners } from '../../geometry';
import { startMoveDrag } from './moveDrag';
import type { RoomTool } from './RoomTool';

/** A tap selects one instance. A drag moves the selection it starts on, or else selects a box. */
export const selectTool: RoomTool = {
  handleTap({ layout, selectInstances }, point) {
    const instance = layout.findTopInstance(point);
    selectInstances(instance ? [instance] : []);
  },
  startDrag(context, start) {
    const { layout, selection, selectInstances } = context;
    const instance = layout.findTopInstance(start);
    if (instance && selection.includes(instance)) return startMoveDrag(context, instance, start);

    let selectionBox = spanCorners(start, start);
    return {
      movePointer(point) {
        selectionBox = spanCorners(start, point);
        return { selectionBox };
      },
      commitDrag: () => selectInstances(layout.listInstances(selectionBox)),
    };
  },
};
