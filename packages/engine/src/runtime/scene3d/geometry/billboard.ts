import type { Orientation } from '../camera/camera';
import { BILLBOARD_MESH } from './meshes';
import type { Shape, TexelRange } from './shape';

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
  { right, up }: Orientation,
): Shape {
  const xAxisX = right[0] * width;
  const xAxisY = right[1] * width;
  const xAxisZ = right[2] * width;
  const yAxisX = -up[0] * height;
  const yAxisY = -up[1] * height;
  const yAxisZ = -up[2] * height;
  return {
    mesh: BILLBOARD_MESH,
    texels,
    originX: x - (xAxisX + yAxisX) / 2,
    originY: y - (xAxisY + yAxisY) / 2,
    originZ: z - Math.min(xAxisZ, 0) - Math.min(yAxisZ, 0),
    xAxisX,
    xAxisY,
    xAxisZ,
    yAxisX,
    yAxisY,
    yAxisZ,
    zAxisX: 0,
    zAxisY: 0,
    zAxisZ: 0,
  };
}
