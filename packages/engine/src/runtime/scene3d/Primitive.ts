import type { Color } from '../drawList';
import type { Bounds } from './geometry/bounds';
import type { Face } from './geometry/face';
import { getShapeBounds, getSignedVolume, type Shape } from './geometry/shape';
import { createShapeFaces } from './geometry/shapeFaces';
import type { SceneInstance } from './sceneInputs';

/** A primitive that reaches beyond this coordinate is not drawn. */
const MAX_COORDINATE = 1e9;

/** The properties of a primitive that can change without affecting its position in the BSP tree. */
export interface Material {
  readonly textureIndex: number;
  readonly color: Color;
  readonly alpha: number;
  readonly isLit: boolean;
  readonly isFogged: boolean;
  readonly cullsBackFaces: boolean;
  /** The instance that a tap on the primitive reaches. */
  readonly owner: SceneInstance | undefined;
}

/** A convex shape in a scene. It is reused for as long as every frame adds an equal shape. */
export class Primitive {
  readonly bounds: Bounds;
  /** How many primitives its last frame added before it. */
  drawIndex = 0;
  /** The last frame that shows it; `Infinity` if it is persistent. */
  lastFrameIndex = -1;
  isInTree = false;
  /** If it is not in the tree, the planes of this frame's frustum that cross it. */
  clipMask = 0;
  /** For each face of a block, the block that shares that face. */
  neighbors: (Primitive | undefined)[] | undefined = undefined;
  private faces: Face[] | undefined = undefined;

  constructor(
    readonly shape: Shape,
    public material: Material,
  ) {
    this.bounds = getShapeBounds(shape);
  }

  /** Creates the faces on first use, which a primitive outside the view never reaches. */
  getFaces(): readonly Face[] {
    return (this.faces ??= createShapeFaces(this.shape));
  }

  /** Also false if a transform has overflowed to `NaN`. */
  isWithinRange(): boolean {
    const { minX, minY, minZ, maxX, maxY, maxZ } = this.bounds;
    return Math.max(-minX, -minY, -minZ, maxX, maxY, maxZ) <= MAX_COORDINATE;
  }

  isFlat(): boolean {
    return this.shape.mesh.kind === 'flat' || getSignedVolume(this.shape) === 0;
  }
}
