/**
 * A command is stored as its opcode followed by the arguments of its `DrawTarget` method, in order.
 * The exceptions are noted here.
 */
export enum Opcode {
  Image,
  TransformedImage,
  /** `textureIndex, color, alpha, vertexCount`, then the matrix, then the vertices. */
  Face,
  Rectangle,
  Ellipse,
  /** The text is stored as an index into `DrawList.strings`. */
  Text,
  Line,
  /** `color, alpha, coordinateCount`, then the coordinates. */
  Polygon,
  ImageRegion,
  TiledImage,
  PushTransform,
  PushClip,
  PopState,
  BlendMode,
  FogColor,
  /** An index into `DrawList.nestedLists`. */
  NestedList,
}

export const FACE_MATRIX_LENGTH = 9;

/** Numbers per vertex of a face: `u, v, fog`. */
export const FACE_VERTEX_STRIDE = 3;
