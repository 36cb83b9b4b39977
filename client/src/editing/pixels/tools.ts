import type { Point } from '@spritefold/core';

import { type Bitmap, TRANSPARENT_PIXEL } from './bitmap';
import { type Brush, listMirroredCorners, paintPoints } from './brush';
import { floodFill } from './floodFill';
import { type ShapeTracer, traceEllipse, traceLine, traceRectangle } from './shapes';

export interface DrawingTool {
  /** True draws every segment of the finger's path; false draws one, from its start to its end. */
  isFreehand: boolean;
  drawSegment(bitmap: Bitmap, brush: Brush, start: Point, end: Point): void;
}

function createShapeTool(traceShape: ShapeTracer): DrawingTool {
  return {
    isFreehand: false,
    drawSegment: (bitmap, brush, start, end) => paintPoints(bitmap, brush, traceShape(start, end)),
  };
}

export const DRAWING_TOOLS = {
  pencil: { ...createShapeTool(traceLine), isFreehand: true },
  eraser: {
    isFreehand: true,
    drawSegment: (bitmap, brush, start, end) =>
      paintPoints(bitmap, { ...brush, pixel: TRANSPARENT_PIXEL }, traceLine(start, end)),
  },
  fill: {
    isFreehand: false,
    drawSegment(bitmap, brush, _start, end) {
      for (const point of listMirroredCorners(bitmap, brush, end, 1)) {
        floodFill(bitmap, point, brush.pixel);
      }
    },
  },
  line: createShapeTool(traceLine),
  rectangle: createShapeTool(traceRectangle),
  ellipse: createShapeTool(traceEllipse),
} satisfies Record<string, DrawingTool>;

export type PixelToolName = keyof typeof DRAWING_TOOLS | 'picker';
