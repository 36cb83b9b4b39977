import type { Face } from './face';
import { UNIT_SQUARE } from './meshes';
import type { Polygon } from './polygon';
import { getSignedVolume, type Shape, type TexelRange } from './shape';

/** A face whose mesh square would cover less than this, in square room pixels, is left out. */
const MIN_SURFACE_AREA = 1e-8;

function scalePolygon({ u, v, next }: Polygon, texels: TexelRange): Polygon {
  const { u1, v1, u2, v2 } = texels;
  return { u: u1 + u * (u2 - u1), v: v1 + v * (v2 - v1), next: next && scalePolygon(next, texels) };
}

/**
 * Returns the faces of `shape` in the order of its mesh, without those that have no area. A moving
 * primitive needs this in every frame, so the vector arithmetic is written out.
 */
export function createShapeFaces(shape: Shape): Face[] {
  const { xAxisX, xAxisY, xAxisZ, yAxisX, yAxisY, yAxisZ, zAxisX, zAxisY, zAxisZ, texels } = shape;
  const mirrorSign = getSignedVolume(shape) < 0 ? -1 : 1;
  const { u1, v1 } = texels;
  const uSize = texels.u2 - u1;
  const vSize = texels.v2 - v1;
  const square = scalePolygon(UNIT_SQUARE, texels);
  const meshFaces = shape.mesh.faces;
  const faces: Face[] = [];

  for (let faceIndex = 0; faceIndex < meshFaces.length; faceIndex++) {
    const { origin, uAxis, vAxis, polygon: unitPolygon } = meshFaces[faceIndex];
    const { 0: meshUx, 1: meshUy, 2: meshUz } = uAxis;
    const { 0: meshVx, 1: meshVy, 2: meshVz } = vAxis;
    const ux = xAxisX * meshUx + yAxisX * meshUy + zAxisX * meshUz;
    const uy = xAxisY * meshUx + yAxisY * meshUy + zAxisY * meshUz;
    const uz = xAxisZ * meshUx + yAxisZ * meshUy + zAxisZ * meshUz;
    const vx = xAxisX * meshVx + yAxisX * meshVy + zAxisX * meshVz;
    const vy = xAxisY * meshVx + yAxisY * meshVy + zAxisY * meshVz;
    const vz = xAxisZ * meshVx + yAxisZ * meshVy + zAxisZ * meshVz;
    const crossX = uy * vz - uz * vy;
    const crossY = uz * vx - ux * vz;
    const crossZ = ux * vy - uy * vx;
    const area = Math.sqrt(crossX * crossX + crossY * crossY + crossZ * crossZ);
    if (area < MIN_SURFACE_AREA) continue;

    const x = (crossX * mirrorSign) / area;
    const y = (crossY * mirrorSign) / area;
    const z = (crossZ * mirrorSign) / area;
    const { 0: meshX, 1: meshY, 2: meshZ } = origin;
    const cornerX = xAxisX * meshX + yAxisX * meshY + zAxisX * meshZ + shape.originX;
    const cornerY = xAxisY * meshX + yAxisY * meshY + zAxisY * meshZ + shape.originY;
    const cornerZ = xAxisZ * meshX + yAxisZ * meshY + zAxisZ * meshZ + shape.originZ;
    const polygon = unitPolygon === UNIT_SQUARE ? square : scalePolygon(unitPolygon, texels);
    const surface = {
      originX: cornerX - (ux * u1) / uSize - (vx * v1) / vSize,
      originY: cornerY - (uy * u1) / uSize - (vy * v1) / vSize,
      originZ: cornerZ - (uz * u1) / uSize - (vz * v1) / vSize,
      uAxisX: ux / uSize,
      uAxisY: uy / uSize,
      uAxisZ: uz / uSize,
      vAxisX: vx / vSize,
      vAxisY: vy / vSize,
      vAxisZ: vz / vSize,
      plane: { x, y, z, offset: x * cornerX + y * cornerY + z * cornerZ },
      litColor: 0,
      litColorKey: 0,
    };
    faces.push({ surface, polygon });
  }
  return faces;
}
