import { FACE_VERTEX_STRIDE, FILLED } from '@spritefold/engine/runtime';
import type { ReadonlyMat2d } from 'gl-matrix';

import { countCornerSegments, inflateBox, type RoundedBox, traceOutline } from './outlines';
import type { TriangleBatch } from './TriangleBatch';

/** Turns shapes into triangles. Each method completes the primitive that the caller has begun. */
export class Tessellator {
  /** Maps the coordinates of shapes to canvas pixels. */
  transform: ReadonlyMat2d = [1, 0, 0, 1, 0, 0];

  constructor(private readonly batch: TriangleBatch) {}

  /** The largest scale of `transform` along either axis. */
  get pixelsPerUnit(): number {
    const [a, b, c, d] = this.transform;
    return Math.max(Math.hypot(a, b), Math.hypot(c, d));
  }

  /** Adds a rectangle whose top-left corner shows the texel at `u, v`. */
  addRectangle(x: number, y: number, width: number, height: number, u: number, v: number): void {
    this.addPoint(x, y, u, v);
    this.addPoint(x + width, y, u + width, v);
    this.addPoint(x + width, y + height, u + width, v + height);
    this.addPoint(x, y + height, u, v + height);
    this.batch.endFan();
  }

  addPolygon(points: readonly number[]): void {
    for (let index = 0; index < points.length; index += 2) {
      this.addPoint(points[index], points[index + 1], 0, 0);
    }
    this.batch.endFan();
  }

  addRoundedBox(box: RoundedBox, strokeWidth: number): void {
    const outerBox = inflateBox(box, strokeWidth / 2);
    const segmentCount = countCornerSegments(outerBox, this.pixelsPerUnit);
    const outerPoints = traceOutline(outerBox, segmentCount);
    if (strokeWidth === FILLED) {
      this.addPolygon(outerPoints);
      return;
    }
    const innerPoints = traceOutline(inflateBox(box, -strokeWidth / 2), segmentCount);
    for (let index = 0; index < outerPoints.length; index += 2) {
      this.addPoint(outerPoints[index], outerPoints[index + 1], 0, 0);
      this.addPoint(innerPoints[index], innerPoints[index + 1], 0, 0);
    }
    this.batch.endStrip();
  }

  addLine(x1: number, y1: number, x2: number, y2: number, strokeWidth: number): void {
    const angle = Math.atan2(y2 - y1, x2 - x1);
    const dx = (-Math.sin(angle) * strokeWidth) / 2;
    const dy = (Math.cos(angle) * strokeWidth) / 2;
    this.addPolygon([x1 + dx, y1 + dy, x2 + dx, y2 + dy, x2 - dx, y2 - dy, x1 - dx, y1 - dy]);
  }

  /** Takes the parameters of `DrawTarget.drawFace`. */
  addFace(matrix: readonly number[], vertices: readonly number[], vertexCount: number): void {
    const [a, b, c, d, tx, ty] = this.transform;
    for (let index = 0; index < vertexCount * FACE_VERTEX_STRIDE; index += FACE_VERTEX_STRIDE) {
      const u = vertices[index];
      const v = vertices[index + 1];
      const fog = vertices[index + 2];
      const x = matrix[0] * u + matrix[1] * v + matrix[2];
      const y = matrix[3] * u + matrix[4] * v + matrix[5];
      const w = matrix[6] * u + matrix[7] * v + matrix[8];
      this.batch.addVertex(a * x + c * y + tx * w, b * x + d * y + ty * w, w, u, v, fog);
    }
    this.batch.endFan();
  }

  private addPoint(x: number, y: number, u: number, v: number): void {
    const [a, b, c, d, tx, ty] = this.transform;
    this.batch.addVertex(a * x + c * y + tx, b * x + d * y + ty, 1, u, v, 0);
  }
}
