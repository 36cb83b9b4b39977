import type { Point } from '@spritefold/core';

import { type Bitmap, TRANSPARENT_PIXEL } from './bitmap';
import { type Brush, listMirroredCorners, paintPoints } from './brush';
import { floodFill } from './floodFill';
import { type ShapeTracer, traceEllipse, traceLine, traceRectangle } from './shapes';

export interface DrawingTool {
  /** `freehand` uses every point of a stroke, `shape` the first and last, and `fill` the last. */
  kind: 'freehand' | 'shape' | 'fill';
  drawSegment(bitmap: Bitmap, brush: Brush, start: Point, end: Point): void;
}

function createShapeTool(traceShape: ShapeTracer): DrawingTool {
  return {
    kind: 'shape',
    drawSegment: (bitmap, brush, start, end) => paintPoints(bitmap, brush, traceShape(start, end)),
  };
}

export const DRAWING_TOOLS = {
  pencil: { ...createShapeTool(traceLine), kind: 'freehand' },
  eraser: {
    kind: 'freehand',
    drawSegment: (bitmap, brush, start, end) =>
      paintPoints(bitmap, { ...brush, pixel: TRANSPARENT_PIXEL }, traceLine(start, end)),
  },
  fill: {
    kind: 'fill',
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
