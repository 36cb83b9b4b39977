import type { Orientation } from '../camera/camera';
import { BILLBOARD_MESH } from './meshes';
import { createShape, type Shape, type TexelRange } from './shape';

/** A rectangle that stands on `x, y, z` and faces the camera. A negative size mirrors it. */
export interface Billboard {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly width: number;
  readonly height: number;
}

/**
 * The billboard tilts about its centre, with its lowest edge at `z`. So it does not lean into the
 * wall behind it, and from straight above it lies where the room editor shows it.
 */
export function createBillboardShape(
  { x, y, z, width, height }: Billboard,
  texels: TexelRange,
  { forward, right, up }: Orientation,
): Shape {
  const centerZ = z + (Math.abs(height * up[2]) + Math.abs(width * right[2])) / 2;
  const box = { x1: -width / 2, y1: height / 2, z1: 0, x2: width / 2, y2: -height / 2, z2: 0 };
  // prettier-ignore
  const transform = [
    right[0], right[1], right[2], 0,
    up[0], up[1], up[2], 0,
    forward[0], forward[1], forward[2], 0,
    x, y, centerZ, 1,
  ];
  return createShape(BILLBOARD_MESH, box, texels, transform);
}
