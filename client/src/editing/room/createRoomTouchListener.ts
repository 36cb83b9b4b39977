import type { Point } from '@spritefold/core';

import type { TouchListener } from '../TouchRecognizer';
import type { RoomSession } from './RoomSession';
import { ROOM_TOOLS } from './tools';
import type { RoomTool, ToolDrag } from './tools/RoomTool';

export interface RoomTouchListener extends TouchListener {
  /** False for a drag that pans the view. */
  isToolDragActive(): boolean;
}

/** Routes gestures to the chosen tool or to the camera. A long press erases with any tool. */
export function createRoomTouchListener(session: RoomSession): RoomTouchListener {
  const { camera, store } = session;
  let drag: ToolDrag | undefined;
  let dragStartLayout = session.layout;

  /** An edit during a drag, such as Undo with another finger, invalidates the drag. */
  function getValidDrag(): ToolDrag | undefined {
    return session.layout === dragStartLayout ? drag : undefined;
  }

  function getTool(): RoomTool {
    return ROOM_TOOLS[store.getState().toolName];
  }

  /** The bar would have to follow the selection with a React render per frame. */
  function hideSelectionBar(): void {
    if (store.getState().selectionArea) store.setState({ selectionArea: undefined });
  }

  function moveCamera(from: Point, to: Point, zoomFactor: number): void {
    hideSelectionBar();
    camera.transformView(from, to, zoomFactor);
    camera.constrainCenter(session.layout.getContentArea());
    session.setPreview({});
  }

  function discardGesture(): void {
    drag = undefined;
    session.setPreview({});
  }

  return {
    isToolDragActive: () => getValidDrag() !== undefined,
    onTap: (point) => getTool().handleTap(session.getToolContext(), camera.convertToContent(point)),
    onHold: (point) =>
      session.setPreview({
        removalTarget: session.layout.findTopInstance(camera.convertToContent(point)),
      }),
    onLongPress(point) {
      const tool = session.preview.removalTarget ? ROOM_TOOLS.erase : getTool();
      tool.handleTap(session.getToolContext(), camera.convertToContent(point));
    },
    onDragStart(point) {
      hideSelectionBar();
      dragStartLayout = session.layout;
      drag = getTool().startDrag(session.getToolContext(), camera.convertToContent(point));
    },
    onDragMove(from, to) {
      const validDrag = getValidDrag();
      if (validDrag) session.setPreview(validDrag.movePointer(camera.convertToContent(to)));
      else moveCamera(from, to, 1);
    },
    onDragEnd: () => getValidDrag()?.commitDrag(),
    onPinch: moveCamera,
    onCancel: discardGesture,
    onIdle() {
      discardGesture();
      session.publishView();
    },
  };
}
