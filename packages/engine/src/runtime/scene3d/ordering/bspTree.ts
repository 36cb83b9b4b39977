import { type Bounds, getUnionBounds } from '../geometry/bounds';
import { BILLBOARD_MESH } from '../geometry/meshes';
import { createAxisPlane } from '../geometry/plane';
import { chooseSplitter } from './chooseSplitter';
import { compareCoplanar, type Fragment, getTotalFaceCount } from './fragment';
import { partitionFragments, type SelectFaces, type Splitter } from './partition';

const MAX_DEPTH = 96;

/** In room pixels. It keeps the slab's planes from cutting moving primitives near the tree. */
const SLAB_MARGIN = 128;

/** A node of a binary space partition (BSP) tree. */
export interface BspNode {
  /** Encloses all the fragments in and below the node. */
  readonly bounds: Bounds;
  /** Undefined in a leaf. */
  readonly splitter: Splitter | undefined;
  /**
   * In a branch, the fragments in its plane, in drawing order. In a leaf, one fragment, or several
   * whose faces are to be sorted by depth.
   */
  readonly fragments: readonly Fragment[];
  readonly front: BspNode | undefined;
  readonly back: BspNode | undefined;
}

export function isBillboard(fragment: Fragment): boolean {
  return fragment.primitive.shape.mesh === BILLBOARD_MESH;
}

/** A single fragment is a leaf, so it gets no share of the budget. */
function getBudgetWeight(fragments: readonly Fragment[]): number {
  return fragments.length > 1 ? getTotalFaceCount(fragments) : 0;
}

/**
 * Returns a tree from which `fragments` can be read in exact back-to-front order for any camera.
 *
 * `budget` limits the sum of `Partition.cost`, since cutting solids that intersect each other is
 * quadratic at worst. Subtrees get shares of it, so one dense cluster cannot use up the others'.
 */
export function buildTree(
  fragments: readonly Fragment[],
  selectFaces: SelectFaces,
  budget: number,
  depth = 0,
): BspNode | undefined {
  if (fragments.length === 0) return undefined;
  const bounds = fragments.length === 1 ? fragments[0].bounds : getUnionBounds(fragments);
  // Billboards are parallel, so sorting them by depth is exact.
  if (fragments.length === 1 || budget < 0 || depth >= MAX_DEPTH || fragments.every(isBillboard)) {
    return { bounds, splitter: undefined, fragments, front: undefined, back: undefined };
  }

  const splitter = chooseSplitter(fragments, bounds);
  const { front, back, coplanar, cost } = partitionFragments(fragments, splitter, selectFaces);
  const frontWeight = getBudgetWeight(front);
  const backWeight = getBudgetWeight(back);
  const budgetPerFace = (budget - cost) / (frontWeight + backWeight || 1);
  return {
    bounds,
    splitter,
    fragments: coplanar.sort(compareCoplanar),
    front: buildTree(front, selectFaces, budgetPerFace * frontWeight, depth + 1),
    back: buildTree(back, selectFaces, budgetPerFace * backWeight, depth + 1),
  };
}

/**
 * Returns `tree` under two more nodes, whose planes are above and below all of it. They keep the
 * tree's vertical planes from cutting a sky that moves with the camera into thousands of parts.
 */
export function encloseInSlab(tree: BspNode): BspNode {
  const { bounds } = tree;
  const bottom = { plane: createAxisPlane(2, bounds.minZ - SLAB_MARGIN), extractsFaces: false };
  const top = { plane: createAxisPlane(2, bounds.maxZ + SLAB_MARGIN), extractsFaces: false };
  const belowTop = { bounds, splitter: bottom, fragments: [], front: tree, back: undefined };
  return { bounds, splitter: top, fragments: [], front: undefined, back: belowTop };
}
