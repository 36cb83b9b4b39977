import type { Point } from '@spritefold/core';

import type { RoomTouchListener } from '../../editing/room/createRoomTouchListener';
import type { RoomSession } from '../../editing/room/RoomSession';
import type { TouchListener } from '../../editing/TouchRecognizer';
import { FrameScheduler } from '../canvas';
import { getEdgeScrollSpeed } from '../dragScrolling';

/** In points. Scrolling stops once the room's edge is this far inside the viewport. */
const ROOM_EDGE_MARGIN = 32;
const MAX_FRAME_DURATION_MS = 50;

/**
 * Returns whether the camera moved. It scrolls only in the main direction of the drag, so that a
 * row painted along the viewport's bottom edge stays straight.
 */
function scrollCamera(
  { camera, layout }: RoomSession,
  start: Point,
  pointer: Point,
  elapsedMs: number,
): boolean {
  const isHorizontal = Math.abs(pointer.x - start.x) > Math.abs(pointer.y - start.y);
  const axis = isHorizontal ? 'x' : 'y';
  const dimension = isHorizontal ? 'width' : 'height';
  const direction = Math.sign(pointer[axis] - start[axis]);
  const speed = direction * getEdgeScrollSpeed(pointer[axis], camera.viewport[dimension]);

  const { width, height } = layout.room;
  const roomArea = camera.convertToViewport({ x: 0, y: 0, width, height });
  const hiddenLength =
    direction > 0
      ? roomArea[axis] + roomArea[dimension] - camera.viewport[dimension]
      : -roomArea[axis];
  const distance = Math.min((speed * elapsedMs) / 1000, hiddenLength + ROOM_EDGE_MARGIN);
  if (distance <= 0) return false;
  camera.center = {
    ...camera.center,
    [axis]: camera.center[axis] + (direction * distance) / camera.zoom,
  };
  return true;
}

/** Returns `listener`, extended to scroll the view while a tool is dragged to the viewport's edge. */
export function addEdgeScrolling(listener: RoomTouchListener, session: RoomSession): TouchListener {
  const scheduler = new FrameScheduler(runFrame);
  let start = { x: 0, y: 0 };
  let pointer = start;
  let previousTimeMs = 0;

  function runFrame(): void {
    if (!listener.isToolDragActive()) return;
    const elapsedMs = Math.min(Date.now() - previousTimeMs, MAX_FRAME_DURATION_MS);
    previousTimeMs = Date.now();
    if (scrollCamera(session, start, pointer, elapsedMs)) listener.onDragMove(pointer, pointer);
    scheduler.requestFrame();
  }

  return {
    ...listener,
    onDragStart(point) {
      start = point;
      listener.onDragStart?.(point);
    },
    onDragMove(from, to) {
      pointer = to;
      listener.onDragMove(from, to);
      scheduler.requestFrame();
    },
  };
}
