import type { Camera } from '../camera/camera';
import { areShapesEqual, hashShape, type Shape } from '../geometry/shape';
import { type Material, Primitive } from '../Primitive';
import { type BspNode, buildTree, encloseInSlab } from './bspTree';
import { createWholeFragment, getFragmentFaces, getTotalFaceCount } from './fragment';
import { linkNeighbors } from './linkNeighbors';
import { traverseTree, type VisitFragment } from './traverseTree';

/** The `buildTree` budget of the cached tree. */
const BASE_BUDGET = 100_000;
const BUDGET_PER_FACE = 3;

/** Building a primitive into the tree costs about as much as inserting it in this many frames. */
const BUILD_COST_IN_FRAMES = 2;

/**
 * What a room draws in its first frames is assumed to be stationary. Draw events do not run until the
 * second one.
 */
const INITIAL_FRAME_COUNT = 2;

/**
 * Orders the primitives of each frame from back to front.
 *
 * Games add their primitives again in every frame, so the sorter recognizes the shapes that it has
 * seen and keeps them in a cached BSP tree. Other primitives are inserted during each traversal.
 * A primitive that disappears is only skipped, until half of the tree has gone. One that stops
 * moving joins the tree once inserting it frame after frame has cost as much as a rebuild.
 */
export class DepthSorter {
  /** How many times the cached tree has been built. */
  buildCount = 0;
  frameIndex = 0;
  private tree: BspNode | undefined;
  private treePrimitives: Primitive[] = [];
  private treePrimitivesByHash = new Map<number, Primitive>();
  /** The primitives of this frame that are not in the tree, and those of the previous frame. */
  private uncachedByHash = new Map<number, Primitive>();
  private previousUncachedByHash = new Map<number, Primitive>();
  /** Primitives that are not in the tree although they are persistent or have not moved. */
  private stationaryPrimitives: Primitive[] = [];
  private movingPrimitives: Primitive[] = [];
  /** The number of insertions of stationary primitives since the last build. */
  private avoidableInsertionCount = 0;
  private persistentCount = 0;
  private addedCount = 0;
  /** From `addedCount` on, it still holds the primitives of earlier frames. */
  private readonly primitivesByDrawIndex: (Primitive | undefined)[] = [];

  /** Adds a primitive to the current frame. */
  addPrimitive(shape: Shape, material: Material): void {
    const known = this.findKnownPrimitive(shape);
    if (known) {
      known.material = material;
      this.showPrimitive(known);
      if (known.isInTree) return;
      this.uncachedByHash.set(hashShape(shape), known);
      this.stationaryPrimitives.push(known);
      return;
    }

    const isInitialFrame = this.frameIndex < INITIAL_FRAME_COUNT;
    const queue = isInitialFrame ? this.stationaryPrimitives : this.movingPrimitives;
    const primitive = this.queuePrimitive(shape, material, queue);
    if (primitive) this.uncachedByHash.set(hashShape(shape), primitive);
  }

  /** Adds a primitive that depends on the camera, and so never joins the tree. */
  addTransientPrimitive(shape: Shape, material: Material): void {
    this.queuePrimitive(shape, material, this.movingPrimitives);
  }

  /** Adds a primitive to this frame and to all later ones. */
  addPersistentPrimitive(shape: Shape, material: Material): void {
    const primitive = this.queuePrimitive(shape, material, this.stationaryPrimitives);
    if (!primitive) return;
    primitive.lastFrameIndex = Infinity;
    this.persistentCount++;
    this.avoidableInsertionCount = Infinity;
  }

  /** Visits the visible fragments of the current frame from back to front. */
  sortFrame(camera: Camera, visitFragment: VisitFragment): void {
    this.avoidableInsertionCount += this.stationaryPrimitives.length;
    if (this.shouldRebuildTree()) this.rebuildTree();

    const uncachedPrimitives = this.movingPrimitives.concat(this.stationaryPrimitives);
    const movingFragments = uncachedPrimitives.map(createWholeFragment);
    const { tree, frameIndex } = this;
    traverseTree({ tree, movingFragments, frameIndex, camera, visitFragment });
  }

  startNextFrame(): void {
    this.frameIndex++;
    this.addedCount = this.persistentCount;
    this.stationaryPrimitives = [];
    this.movingPrimitives = [];
    this.previousUncachedByHash = this.uncachedByHash;
    this.uncachedByHash = new Map();
  }

  /** Returns a primitive of an earlier frame that has `shape` and is not yet in this frame. */
  private findKnownPrimitive(shape: Shape): Primitive | undefined {
    const { frameIndex } = this;
    // Most frames add their primitives in the order of the previous one, which saves the hashing.
    const expected = this.primitivesByDrawIndex[this.addedCount];
    if (expected?.lastFrameIndex === frameIndex - 1 && areShapesEqual(expected.shape, shape)) {
      return expected;
    }
    const hash = hashShape(shape);
    const known = this.treePrimitivesByHash.get(hash) ?? this.previousUncachedByHash.get(hash);
    const isMatch =
      known && known.lastFrameIndex < frameIndex && areShapesEqual(known.shape, shape);
    return isMatch ? known : undefined;
  }

  private showPrimitive(primitive: Primitive): void {
    const drawIndex = this.addedCount++;
    primitive.lastFrameIndex = this.frameIndex;
    primitive.drawIndex = drawIndex;
    this.primitivesByDrawIndex[drawIndex] = primitive;
  }

  private queuePrimitive(shape: Shape, material: Material, queue: Primitive[]) {
    const primitive = new Primitive(shape, material);
    if (!primitive.isWithinRange()) return undefined;
    this.showPrimitive(primitive);
    queue.push(primitive);
    return primitive;
  }

  private shouldRebuildTree(): boolean {
    const treeCount = this.treePrimitives.length;
    const stationaryCount = this.stationaryPrimitives.length;
    const shownTreeCount = this.addedCount - stationaryCount - this.movingPrimitives.length;
    return (
      stationaryCount > treeCount ||
      shownTreeCount < treeCount / 2 ||
      this.avoidableInsertionCount > BUILD_COST_IN_FRAMES * (treeCount + stationaryCount)
    );
  }

  private rebuildTree(): void {
    const primitives = this.treePrimitives
      .filter((primitive) => primitive.lastFrameIndex >= this.frameIndex)
      .concat(this.stationaryPrimitives);
    this.treePrimitivesByHash = new Map();
    for (const primitive of primitives) {
      primitive.isInTree = true;
      this.treePrimitivesByHash.set(hashShape(primitive.shape), primitive);
    }
    linkNeighbors(primitives);

    const fragments = primitives.map(createWholeFragment);
    const budget = BASE_BUDGET + BUDGET_PER_FACE * getTotalFaceCount(fragments);
    const tree = buildTree(fragments, getFragmentFaces, budget);
    this.tree = tree && encloseInSlab(tree);
    this.treePrimitives = primitives;
    this.stationaryPrimitives = [];
    this.avoidableInsertionCount = 0;
    this.buildCount++;
  }
}
