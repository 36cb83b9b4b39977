import { vec3 } from 'gl-matrix';

import { BLOCK_MESH } from '../geometry/meshes';
import { hashPoint, type Vector } from '../geometry/vector';
import type { Primitive } from '../Primitive';

function isAlignedBlock({ shape }: Primitive): boolean {
  const hasAllFaces = Math.min(shape.x2 - shape.x1, shape.y2 - shape.y1, shape.z2 - shape.z1) >= 1;
  return shape.mesh === BLOCK_MESH && !shape.transform && hasAllFaces;
}

/** Sets `neighbors` on blocks that share a whole face. In a maze, that hides a third of the faces. */
export function linkNeighbors(primitives: readonly Primitive[]): void {
  const blocks = primitives.filter(isAlignedBlock);
  const blocksByCorner = new Map<number, Primitive>();
  for (const block of blocks) {
    block.neighbors = undefined;
    blocksByCorner.set(hashPoint(block.shape.x1, block.shape.y1, block.shape.z1), block);
  }

  for (const block of blocks) {
    const { min, max } = block.bounds;
    for (let axis = 0; axis < 3; axis++) {
      const expectedMin: Vector = [min[0], min[1], min[2]];
      expectedMin[axis] = max[axis];
      const next = blocksByCorner.get(hashPoint(expectedMin[0], expectedMin[1], expectedMin[2]));
      if (!next) continue;

      const expectedMax: Vector = [max[0], max[1], max[2]];
      expectedMax[axis] = next.bounds.max[axis];
      const sharesFace =
        vec3.exactEquals(next.bounds.min, expectedMin) &&
        vec3.exactEquals(next.bounds.max, expectedMax);
      if (!sharesFace) continue;
      (block.neighbors ??= createNeighborList())[2 * axis + 1] = next;
      (next.neighbors ??= createNeighborList())[2 * axis] = block;
    }
  }
}

function createNeighborList(): (Primitive | undefined)[] {
  return BLOCK_MESH.faces.map(() => undefined);
}
