import { createLimitError } from '../limits';
import type { Camera } from './camera/camera';
import { type Billboard, createBillboardShape } from './geometry/billboard';
import type { Shape, TexelRange } from './geometry/shape';
import { DepthSorter } from './ordering/DepthSorter';
import { createWholeFragment } from './ordering/fragment';
import type { VisitFragment } from './ordering/traverseTree';
import { visitUnsorted } from './ordering/visitUnsorted';
import { type Material, Primitive } from './Primitive';

const MAX_FACE_COUNT = 200_000;

interface QueuedShape {
  /** The shape of a billboard depends on the camera. */
  getShape(camera: Camera): Shape;
  material: Material;
}

function visitQueuedShapes(shapes: QueuedShape[], camera: Camera, visitFragment: VisitFragment) {
  const fragments = shapes
    .map(({ getShape, material }) => new Primitive(getShape(camera), material))
    .filter((primitive) => primitive.isWithinRange())
    .map(createWholeFragment);
  visitUnsorted(fragments, camera.frustum, visitFragment);
}

/** Holds the primitives of a frame until the camera is known. */
export class PrimitiveQueue {
  /**
   * While this is false, primitives are drawn in the order added: behind the sorted ones if the
   * frame has added none of those yet, and otherwise in front of them.
   */
  isSortingEnabled = true;
  isRecordingPersistent = false;
  hasUnfoggedPrimitives = false;
  readonly sorter = new DepthSorter();
  private readonly sortedBillboards: QueuedShape[] = [];
  private readonly backdrop: QueuedShape[] = [];
  private readonly overlay: QueuedShape[] = [];
  private hasSortedPrimitives = false;
  private faceCount = 0;
  /** What every frame starts with. */
  private persistentState = this.getState();

  recordPersistent(addPrimitives: () => void): void {
    this.isRecordingPersistent = true;
    addPrimitives();
    this.isRecordingPersistent = this.hasSortedPrimitives = false;
    this.persistentState = this.getState();
  }

  addShape(shape: Shape, material: Material): void {
    this.recordPrimitive(shape.mesh.faces.length, material);
    if (!this.isSortingEnabled) this.addUnsorted({ getShape: () => shape, material });
    else if (this.isRecordingPersistent) this.sorter.addPersistentPrimitive(shape, material);
    else this.sorter.addPrimitive(shape, material);
  }

  addBillboard(billboard: Billboard, texels: TexelRange, material: Material): void {
    this.recordPrimitive(1, material);
    const getShape = (camera: Camera) => createBillboardShape(billboard, texels, camera);
    if (this.isSortingEnabled) this.sortedBillboards.push({ getShape, material });
    else this.addUnsorted({ getShape, material });
  }

  /** Visits what `camera` sees in drawing order, then keeps only the persistent primitives. */
  flushFrame(camera: Camera, visitFragment: VisitFragment): void {
    for (const { getShape, material } of this.sortedBillboards) {
      this.sorter.addTransientPrimitive(getShape(camera), material);
    }
    visitQueuedShapes(this.backdrop, camera, visitFragment);
    this.sorter.sortFrame(camera, visitFragment);
    visitQueuedShapes(this.overlay, camera, visitFragment);

    const state = this.persistentState;
    this.sorter.startNextFrame();
    this.faceCount = state.faceCount;
    this.hasUnfoggedPrimitives = state.hasUnfoggedPrimitives;
    this.sortedBillboards.length = state.billboardCount;
    this.backdrop.length = state.backdropCount;
    this.overlay.length = state.overlayCount;
    this.hasSortedPrimitives = false;
  }

  private getState() {
    return {
      faceCount: this.faceCount,
      hasUnfoggedPrimitives: this.hasUnfoggedPrimitives,
      billboardCount: this.sortedBillboards.length,
      backdropCount: this.backdrop.length,
      overlayCount: this.overlay.length,
    };
  }

  private addUnsorted(shape: QueuedShape): void {
    (this.hasSortedPrimitives ? this.overlay : this.backdrop).push(shape);
  }

  private recordPrimitive(faceCount: number, { isFogged }: Material): void {
    if (this.isSortingEnabled) this.hasSortedPrimitives = true;
    if (!isFogged) this.hasUnfoggedPrimitives = true;
    this.faceCount += faceCount;
    if (this.faceCount > MAX_FACE_COUNT) {
      throw createLimitError('tooManyDrawCommands', MAX_FACE_COUNT);
    }
  }
}
