import { createLimitError } from '../limits';
import type { Camera } from './camera/camera';
import { type Billboard, createBillboardShape } from './geometry/billboard';
import type { Shape, TexelRange } from './geometry/shape';
import { DepthSorter } from './ordering/DepthSorter';
import type { VisitFragment } from './ordering/traverseTree';
import { visitUnsorted } from './ordering/visitUnsorted';
import { type Material, Primitive } from './Primitive';

const MAX_FACE_COUNT = 200_000;

interface QueuedBillboard {
  billboard: Billboard;
  texels: TexelRange;
  material: Material;
  isSorted: boolean;
}

/** Holds the primitives of a frame until the camera is known. */
export class PrimitiveQueue {
  /**
   * While this is false, primitives are drawn in the order added: behind the sorted ones if the
   * frame has added none of those yet, and otherwise in front of them.
   */
  isSortingEnabled = true;
  isRecordingPersistent = false;
  readonly sorter = new DepthSorter();
  private readonly billboards: QueuedBillboard[] = [];
  private readonly backdrop: Primitive[] = [];
  private overlay: Primitive[] = [];
  private hasSortedPrimitives = false;
  private faceCount = 0;
  private persistentCounts = { faces: 0, billboards: 0, backdrop: 0 };

  recordPersistent(addPrimitives: () => void): void {
    this.isRecordingPersistent = true;
    addPrimitives();
    this.isRecordingPersistent = false;
    this.persistentCounts = {
      faces: this.faceCount,
      billboards: this.billboards.length,
      backdrop: this.backdrop.length,
    };
  }

  addShape(shape: Shape, material: Material): void {
    this.countFaces(shape.mesh.faces.length);
    if (!this.isSortingEnabled) {
      const layer = this.hasSortedPrimitives ? this.overlay : this.backdrop;
      layer.push(new Primitive(shape, material));
    } else if (this.isRecordingPersistent) {
      this.sorter.addPersistentPrimitive(shape, material);
    } else {
      this.sorter.addPrimitive(shape, material);
      this.hasSortedPrimitives = true;
    }
  }

  addBillboard(billboard: Billboard, texels: TexelRange, material: Material): void {
    this.countFaces(1);
    this.billboards.push({ billboard, texels, material, isSorted: this.isSortingEnabled });
  }

  /** Visits what `camera` sees in drawing order, then keeps only the persistent primitives. */
  flushFrame(camera: Camera, visitFragment: VisitFragment): void {
    for (const { billboard, texels, material, isSorted } of this.billboards) {
      const shape = createBillboardShape(billboard, texels, camera);
      if (isSorted) this.sorter.addTransientPrimitive(shape, material);
      else this.overlay.push(new Primitive(shape, material));
    }
    visitUnsorted(this.backdrop, camera, visitFragment);
    this.sorter.sortFrame(camera, visitFragment);
    visitUnsorted(this.overlay, camera, visitFragment);

    this.sorter.startNextFrame();
    this.faceCount = this.persistentCounts.faces;
    this.billboards.length = this.persistentCounts.billboards;
    this.backdrop.length = this.persistentCounts.backdrop;
    this.overlay = [];
    this.hasSortedPrimitives = false;
  }

  private countFaces(faceCount: number): void {
    this.faceCount += faceCount;
    if (this.faceCount > MAX_FACE_COUNT)
      throw createLimitError('tooManyDrawCommands', MAX_FACE_COUNT);
  }
}
