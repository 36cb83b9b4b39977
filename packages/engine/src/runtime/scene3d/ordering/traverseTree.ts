import type { Camera } from '../camera/camera';
import { getVisibleFaces, isBlockSeenFromOutside } from '../camera/faceVisibility';
import { cullBounds, getFullMask, OUTSIDE } from '../camera/frustum';
import { getFaceCenter } from '../geometry/face';
import { getSignedDistance, PLANE_TOLERANCE } from '../geometry/plane';
import { Side } from '../geometry/polygon';
import { type BspNode, buildTree, isBillboard } from './bspTree';
import { compareCoplanar, type Fragment, getTotalFaceCount } from './fragment';
import { classifyBounds, partitionByCenter, partitionFragments, type Splitter } from './partition';

/** The `buildTree` budget of one frame, which the moving fragments share by their face counts. */
const FRAME_BUDGET = 4000;
const MIN_BUDGET_PER_FACE = 0.25;

/** Past this sum of `Partition.cost`, moving fragments descend the tree without being cut. */
const MAX_DESCENT_COST = 20_000;

const NO_FRAGMENTS: readonly Fragment[] = [];

/** `clipMask` selects the planes of the frustum that may cross `fragment`. */
export type VisitFragment = (fragment: Fragment, clipMask: number) => void;

interface Traversal {
  tree: BspNode | undefined;
  /** The fragments that are not in `tree`. */
  movingFragments: readonly Fragment[];
  /** Primitives in `tree` that this frame does not show are skipped. */
  frameIndex: number;
  camera: Camera;
  visitFragment: VisitFragment;
}

function getUnionMask(movingFragments: readonly Fragment[]): number {
  let clipMask = 0;
  for (let index = 0; index < movingFragments.length; index++) {
    clipMask |= movingFragments[index].primitive.clipMask;
  }
  return clipMask;
}

/**
 * Visits the fragments inside the frustum from back to front. Moving fragments descend the tree
 * along with the traversal, and get a temporary subtree where they end up, so `tree` is unchanged.
 */
export function traverseTree(traversal: Traversal): void {
  const { tree, frameIndex, camera, visitFragment } = traversal;
  const { eye, frustum, depthPlane } = camera;
  const fullMask = getFullMask(frustum);
  for (const { primitive, bounds } of traversal.movingFragments) {
    primitive.clipMask = cullBounds(frustum, bounds, fullMask);
  }
  const movingFragments = traversal.movingFragments.filter(
    ({ primitive }) => primitive.clipMask !== OUTSIDE,
  );
  const budgetPerFace = MIN_BUDGET_PER_FACE + FRAME_BUDGET / getTotalFaceCount(movingFragments);
  let descentCost = 0;

  function isShown(fragment: Fragment): boolean {
    return fragment.primitive.lastFrameIndex >= frameIndex;
  }

  /** What is cut for this frame alone needs only the faces that its camera sees. */
  function selectFaces(fragment: Fragment) {
    return getVisibleFaces(fragment, eye, frameIndex);
  }

  function visitInOrder(fragments: readonly Fragment[], parentMask: number): void {
    for (let index = 0; index < fragments.length; index++) {
      const fragment = fragments[index];
      const clipMask = cullBounds(frustum, fragment.bounds, parentMask);
      if (clipMask !== OUTSIDE && isShown(fragment)) visitFragment(fragment, clipMask);
    }
  }

  function visitFacesByDepth(fragments: readonly Fragment[], clipMask: number): void {
    const parts: (Fragment & { depth: number })[] = [];
    for (const fragment of fragments.filter(isShown)) {
      const { primitive, bounds } = fragment;
      for (const face of selectFaces(fragment)) {
        const depth = getSignedDistance(depthPlane, getFaceCenter(face));
        parts.push({ primitive, bounds, faces: [face], depth });
      }
    }
    parts.sort((a, b) => b.depth - a.depth || compareCoplanar(a, b));
    visitInOrder(parts, clipMask);
  }

  /**
   * A ray from the eye that gets behind all the visible faces of a block stays behind them.
   * So their planes order billboards around `block` exactly, and `block` needs no cut.
   */
  function visitAroundBlock(block: Fragment, billboards: readonly Fragment[], clipMask: number) {
    let farther = billboards;
    let nearer = NO_FRAGMENTS;
    for (const face of block.primitive.getFaces()) {
      const { plane } = face.surface;
      if (farther.length === 0 || getSignedDistance(plane, eye) <= PLANE_TOLERANCE) continue;
      const partition = partitionFragments(farther, { plane, extractsFaces: false }, selectFaces);
      nearer = nearer.concat(partition.front, partition.coplanar);
      farther = partition.back;
    }
    visitBillboards(farther, clipMask);
    visitFragment(block, clipMask);
    visitBillboards(nearer, clipMask);
  }

  function visitBillboards(billboards: readonly Fragment[], clipMask: number): void {
    if (billboards.length > 1) visitFacesByDepth(billboards, clipMask);
    else visitInOrder(billboards, clipMask);
  }

  /** Orders `moving` together with the fragments of the leaf that they have reached. */
  function visitLeaf(cached: readonly Fragment[], moving: readonly Fragment[], clipMask: number) {
    const isOneWholeBlock =
      cached.length === 1 && !cached[0].faces && isBlockSeenFromOutside(cached[0].primitive, eye);
    if (isOneWholeBlock && moving.every(isBillboard)) {
      visitAroundBlock(cached[0], moving, clipMask);
    } else {
      const budget = budgetPerFace * getTotalFaceCount(moving);
      visitStaticNode(buildTree(moving.concat(cached), selectFaces, budget), clipMask);
    }
  }

  function visitStaticNode(node: BspNode | undefined, parentMask: number): void {
    if (!node) return;
    const clipMask = parentMask === 0 ? 0 : cullBounds(frustum, node.bounds, parentMask);
    if (clipMask === OUTSIDE) return;

    const { splitter, fragments } = node;
    if (splitter) {
      const isEyeInFront = getSignedDistance(splitter.plane, eye) > 0;
      visitStaticNode(isEyeInFront ? node.back : node.front, clipMask);
      if (fragments.length > 0) visitInOrder(fragments, clipMask);
      visitStaticNode(isEyeInFront ? node.front : node.back, clipMask);
    } else if (fragments.length > 1) {
      visitFacesByDepth(fragments, clipMask);
    } else if (isShown(fragments[0])) {
      visitFragment(fragments[0], clipMask);
    }
  }

  function partitionMoving(moving: readonly Fragment[], splitter: Splitter) {
    // Most nodes pass a single fragment on whole, which needs no new arrays.
    const side = moving.length === 1 ? classifyBounds(moving[0].bounds, splitter) : Side.Both;
    if (side !== Side.Both) {
      return {
        front: side === Side.Front ? moving : NO_FRAGMENTS,
        back: side === Side.Back ? moving : NO_FRAGMENTS,
        coplanar: side === Side.Coplanar ? moving : NO_FRAGMENTS,
        cost: 0,
      };
    }
    return descentCost < MAX_DESCENT_COST
      ? partitionFragments(moving, splitter, selectFaces)
      : partitionByCenter(moving, splitter.plane);
  }

  function visitNode(node: BspNode | undefined, moving: readonly Fragment[], parentMask: number) {
    if (moving.length === 0) {
      visitStaticNode(node, parentMask);
      return;
    }

    const clipMask = node ? cullBounds(frustum, node.bounds, parentMask) : OUTSIDE;
    if (!node?.splitter || clipMask === OUTSIDE) {
      const cached = node && clipMask !== OUTSIDE ? node.fragments.filter(isShown) : NO_FRAGMENTS;
      visitLeaf(cached, moving, getUnionMask(moving) | (cached.length > 0 ? clipMask : 0));
      return;
    }

    const { front, back, coplanar, cost } = partitionMoving(moving, node.splitter);
    descentCost += cost;
    const isEyeInFront = getSignedDistance(node.splitter.plane, eye) > 0;
    visitNode(isEyeInFront ? node.back : node.front, isEyeInFront ? back : front, clipMask);
    if (coplanar.length === 0) visitInOrder(node.fragments, clipMask);
    else visitInOrder(coplanar.concat(node.fragments).sort(compareCoplanar), fullMask);
    visitNode(isEyeInFront ? node.front : node.back, isEyeInFront ? front : back, clipMask);
  }

  visitNode(tree, movingFragments, fullMask);
}
