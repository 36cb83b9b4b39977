import type { Point } from '@spritefold/core';

import { type Bitmap, copyBitmap } from './bitmap';
import type { Brush } from './brush';
import type { DrawingTool } from './tools';

interface Rendering {
  source: Bitmap;
  result: Bitmap;
  /** How many of the stroke's points `result` shows. */
  pointCount: number;
}

/**
 * One touch with a drawing tool. It records the path instead of pixels, so it can be applied to
 * whatever its frame holds when it is saved.
 */
export class Stroke {
  private readonly points: Point[];
  private rendering: Rendering | undefined;

  constructor(
    private readonly tool: DrawingTool,
    private readonly brush: Brush,
    start: Point,
  ) {
    this.points = [start];
  }

  get pointCount(): number {
    return this.points.length;
  }

  addPoint(point: Point): void {
    const lastPoint = this.points[this.points.length - 1];
    if (point.x !== lastPoint.x || point.y !== lastPoint.y) this.points.push(point);
  }

  /**
   * Returns a copy of `source` with the stroke on it. Consecutive calls with the same `source`
   * return the same copy, updated with the points that were added in between.
   */
  applyTo(source: Bitmap): Bitmap {
    const { tool, brush, points } = this;
    if (this.rendering?.source !== source) {
      this.rendering = { source, result: copyBitmap(source), pointCount: 0 };
    }
    const { result, pointCount } = this.rendering;
    if (pointCount === points.length) return result;

    if (tool.kind === 'freehand') {
      for (let index = pointCount; index < points.length; index++) {
        tool.drawSegment(result, brush, points[Math.max(index - 1, 0)], points[index]);
      }
    } else {
      result.pixels.set(source.pixels);
      tool.drawSegment(result, brush, points[0], points[points.length - 1]);
    }
    this.rendering.pointCount = points.length;
    return result;
  }
}
