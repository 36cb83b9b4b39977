import type { Point } from '@spritefold/core';

import { type Color, FILLED } from '../drawList';
import type { Painter } from './Painter';

/** The values are those of classic GML. */
export enum PrimitiveKind {
  PointList = 1,
  LineList,
  LineStrip,
  TriangleList,
  TriangleStrip,
  TriangleFan,
}

export interface Primitive {
  readonly kind: PrimitiveKind;
  /** The vertices that the next line or triangle starts with. */
  vertices: Point[];
}

/** Returns the vertices of a finished line or triangle that the next one shares. */
function listSharedVertices({ kind, vertices }: Primitive): Point[] {
  if (kind === PrimitiveKind.TriangleFan) return [vertices[0], vertices[2]];
  const isStrip = kind === PrimitiveKind.LineStrip || kind === PrimitiveKind.TriangleStrip;
  return isStrip ? vertices.slice(1) : [];
}

/** Draws the point, line or triangle that `vertex` completes, if a primitive has been begun. */
export function addVertex(painter: Painter, vertex: Point, color: Color, alpha: number): void {
  const list = painter.requireTarget();
  const { primitive } = painter;
  if (primitive === undefined) return;
  const { kind, vertices } = primitive;
  vertices.push(vertex);

  if (kind === PrimitiveKind.PointList) {
    list.drawRectangle(vertex.x, vertex.y, 1, 1, 0, FILLED, color, alpha);
  } else if (kind < PrimitiveKind.TriangleList && vertices.length === 2) {
    list.drawLine(vertices[0].x, vertices[0].y, vertex.x, vertex.y, 1, color, alpha);
  } else if (vertices.length === 3) {
    const points = vertices.flatMap(({ x, y }) => [x, y]);
    list.drawPolygon(points, color, alpha);
  } else {
    return;
  }
  primitive.vertices = listSharedVertices(primitive);
}
