import type { Point } from '@spritefold/core';

import type { TouchListener } from '../TouchRecognizer';
import { convertToPixel, findColorAt } from './pixelColors';
import type { PixelSession, TouchPreview } from './PixelSession';
import { Stroke } from './Stroke';
import { DRAWING_TOOLS, type DrawingTool } from './tools';

/** In points: enough to ignore the jitter of a tap, and less than a stroke of two small pixels. */
const DRAG_THRESHOLD = 3;

/** A touch with one tool. It has no effect unless it is committed. Points are frame pixels. */
interface ToolTouch {
  movePointer(point: Point): TouchPreview;
  commitTouch(): void;
}

function startPicking(session: PixelSession): ToolTouch {
  let color: string | undefined;
  return {
    movePointer(point) {
      const bitmap = session.findCurrentBitmap();
      color = bitmap && findColorAt(bitmap, point);
      return { target: { point, color } };
    },
    commitTouch() {
      if (color !== undefined) session.toolStore.getState().chooseColor(color);
    },
  };
}

function startDrawing(session: PixelSession, tool: DrawingTool, start: Point): ToolTouch {
  const { frameIndex } = session.store.getState();
  const { color, brushSize, isMirroredX, isMirroredY, shapeStart, setShapeStart, addPaletteColor } =
    session.toolStore.getState();
  const brush = { pixel: convertToPixel(color), size: brushSize, isMirroredX, isMirroredY };
  const stroke = new Stroke(tool, brush, shapeStart ?? start);
  return {
    movePointer(point) {
      stroke.addPoint(point);
      // A previewed fill would flash across the frame at the start of every pinch.
      return tool.kind === 'fill' ? { target: { point, color } } : { stroke };
    },
    commitTouch() {
      // A second finger may have selected another frame, or removed this one with Undo.
      if (session.store.getState().frameIndex !== frameIndex) return;
      const isFirstTap = tool.kind === 'shape' && !shapeStart && stroke.pointCount === 1;
      setShapeStart(isFirstTap ? start : undefined);
      if (isFirstTap) return;
      session.spriteDocument.addStroke(frameIndex, stroke);
      addPaletteColor(color);
    },
  };
}

/** Routes one finger to the chosen tool, and two fingers to the camera. */
export function createPixelTouchListener(session: PixelSession): TouchListener {
  let touch: ToolTouch | undefined;

  function convertToFramePoint(viewportPoint: Point): Point {
    const { x, y } = session.camera.convertToContent(viewportPoint);
    return { x: Math.floor(x), y: Math.floor(y) };
  }

  function movePointer(viewportPoint: Point): void {
    if (touch) session.setPreview(touch.movePointer(convertToFramePoint(viewportPoint)));
  }

  function commitTouch(): void {
    touch?.commitTouch();
  }

  function discardTouch(): void {
    touch = undefined;
    session.setPreview({});
  }

  return {
    dragThreshold: DRAG_THRESHOLD,
    onPress(point) {
      const { toolName } = session.toolStore.getState();
      touch =
        toolName === 'picker'
          ? startPicking(session)
          : startDrawing(session, DRAWING_TOOLS[toolName], convertToFramePoint(point));
      movePointer(point);
    },
    onDragMove: (_from, to) => movePointer(to),
    onTap: commitTouch,
    onLongPress: commitTouch,
    onDragEnd: commitTouch,
    onPinch: (from, to, zoomFactor) => session.moveCamera(from, to, zoomFactor),
    onCancel: discardTouch,
    onIdle: discardTouch,
  };
}
