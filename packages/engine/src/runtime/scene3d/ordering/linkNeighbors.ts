import { type Bounds, getMax, getMin } from '../geometry/bounds';
import { BLOCK_MESH } from '../geometry/meshes';
import { hashPoint } from '../geometry/vector';
import type { Primitive } from '../Primitive';

function isAlignedBlock({ shape }: Primitive): boolean {
  const hasAllFaces = Math.min(shape.xAxisX, shape.yAxisY, shape.zAxisZ) >= 1;
  const { xAxisY, xAxisZ, yAxisX, yAxisZ, zAxisX, zAxisY } = shape;
  const isAligned = Math.hypot(xAxisY, xAxisZ, yAxisX, yAxisZ, zAxisX, zAxisY) === 0;
  return shape.mesh === BLOCK_MESH && isAligned && hasAllFaces;
}

function haveSameRange(a: Bounds, b: Bounds, axis: number): boolean {
  return getMin(a, axis) === getMin(b, axis) && getMax(a, axis) === getMax(b, axis);
}

/** Whether the face at the high end of `low` along `axis` is the one at the low end of `high`. */
function doShareFace(low: Bounds, high: Bounds, axis: number): boolean {
  return (
    getMax(low, axis) === getMin(high, axis) &&
    haveSameRange(low, high, (axis + 1) % 3) &&
    haveSameRange(low, high, (axis + 2) % 3)
  );
}

/** Sets `neighbors` on blocks that share a whole face, which then need not be drawn. */
export function linkNeighbors(primitives: readonly Primitive[]): void {
  const blocks = primitives.filter(isAlignedBlock);
  const blocksByCorner = new Map<number, Primitive>();
  for (const block of blocks) {
    const { minX, minY, minZ } = block.bounds;
    block.neighbors = undefined;
    blocksByCorner.set(hashPoint(minX, minY, minZ), block);
  }

  for (const block of blocks) {
    const { minX, minY, minZ, maxX, maxY, maxZ } = block.bounds;
    const nextCornerHashes = [
      hashPoint(maxX, minY, minZ),
      hashPoint(minX, maxY, minZ),
      hashPoint(minX, minY, maxZ),
    ];
    for (let axis = 0; axis < 3; axis++) {
      const next = blocksByCorner.get(nextCornerHashes[axis]);
      if (!next || !doShareFace(block.bounds, next.bounds, axis)) continue;
      (block.neighbors ??= createNeighborList())[2 * axis + 1] = next;
      (next.neighbors ??= createNeighborList())[2 * axis] = block;
    }
  }
}

function createNeighborList(): (Primitive | undefined)[] {
  return BLOCK_MESH.faces.map(() => undefined);
}
