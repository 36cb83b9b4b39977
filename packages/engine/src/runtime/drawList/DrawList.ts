import { GameError } from '../script/GameError';
import type { BlendMode, Color, DrawTarget, Font } from './DrawTarget';
import { FACE_MATRIX_LENGTH, FACE_VERTEX_STRIDE, Opcode } from './format';

const INITIAL_CAPACITY = 1024;

/** Each character of a text counts as a command. */
export const MAX_DRAW_COMMAND_COUNT = 200_000;

function createCommandCountError(commandCount: number): GameError {
  const message = `commandCount ${commandCount} exceeds MAX_DRAW_COMMAND_COUNT ${MAX_DRAW_COMMAND_COUNT}`;
  return new GameError('tooManyDrawCommands', message, { limit: MAX_DRAW_COMMAND_COUNT });
}

/**
 * Records the commands of one frame, for `replayDrawList`. Storage is reused from frame to frame,
 * and the commands that a frame has thousands of are written without allocating.
 */
export class DrawList implements DrawTarget {
  /** The first `length` values are the commands, laid out as `Opcode` describes. */
  values = new Float64Array(INITIAL_CAPACITY);
  length = 0;
  readonly strings: string[] = [];
  readonly nestedLists: DrawList[] = [];
  /** Lets a back end cache the list. Its owner must not change it, nor nest it under a blend mode. */
  isConstant = false;
  /** Equals `values.length`, which on Hermes is a getter call. */
  private capacity = INITIAL_CAPACITY;
  private commandCount = 0;

  clear(): void {
    this.length = 0;
    this.commandCount = 0;
    this.strings.length = 0;
    this.nestedLists.length = 0;
  }

  pushTransform(a: number, b: number, c: number, d: number, tx: number, ty: number): void {
    this.appendValues([Opcode.PushTransform, a, b, c, d, tx, ty]);
  }

  pushClip(x: number, y: number, width: number, height: number): void {
    this.appendValues([Opcode.PushClip, x, y, width, height]);
  }

  popState(): void {
    const index = this.reserveValues(1);
    this.values[index] = Opcode.PopState;
  }

  setBlendMode(blendMode: BlendMode): void {
    this.appendValues([Opcode.BlendMode, blendMode]);
  }

  setFogColor(color: Color): void {
    this.appendValues([Opcode.FogColor, color]);
  }

  drawImage(textureIndex: number, x: number, y: number): void {
    const index = this.reserveValues(4);
    const values = this.values;
    values[index] = Opcode.Image;
    values[index + 1] = textureIndex;
    values[index + 2] = x;
    values[index + 3] = y;
  }

  drawTransformedImage(
    textureIndex: number,
    a: number,
    b: number,
    c: number,
    d: number,
    tx: number,
    ty: number,
    color: Color,
    alpha: number,
  ): void {
    const index = this.reserveValues(10);
    const values = this.values;
    values[index] = Opcode.TransformedImage;
    values[index + 1] = textureIndex;
    values[index + 2] = a;
    values[index + 3] = b;
    values[index + 4] = c;
    values[index + 5] = d;
    values[index + 6] = tx;
    values[index + 7] = ty;
    values[index + 8] = color;
    values[index + 9] = alpha;
  }

  drawImageRegion(
    textureIndex: number,
    sourceX: number,
    sourceY: number,
    width: number,
    height: number,
    x: number,
    y: number,
    color: Color,
    alpha: number,
  ): void {
    this.appendValues([
      Opcode.ImageRegion,
      textureIndex,
      sourceX,
      sourceY,
      width,
      height,
      x,
      y,
      color,
      alpha,
    ]);
  }

  drawTiledImage(
    textureIndex: number,
    x: number,
    y: number,
    width: number,
    height: number,
    originX: number,
    originY: number,
    color: Color,
    alpha: number,
  ): void {
    this.appendValues([
      Opcode.TiledImage,
      textureIndex,
      x,
      y,
      width,
      height,
      originX,
      originY,
      color,
      alpha,
    ]);
  }

  drawRectangle(
    x: number,
    y: number,
    width: number,
    height: number,
    cornerRadius: number,
    strokeWidth: number,
    color: Color,
    alpha: number,
  ): void {
    const index = this.reserveValues(9);
    const values = this.values;
    values[index] = Opcode.Rectangle;
    values[index + 1] = x;
    values[index + 2] = y;
    values[index + 3] = width;
    values[index + 4] = height;
    values[index + 5] = cornerRadius;
    values[index + 6] = strokeWidth;
    values[index + 7] = color;
    values[index + 8] = alpha;
  }

  drawEllipse(
    centerX: number,
    centerY: number,
    radiusX: number,
    radiusY: number,
    strokeWidth: number,
    color: Color,
    alpha: number,
  ): void {
    const index = this.reserveValues(8);
    const values = this.values;
    values[index] = Opcode.Ellipse;
    values[index + 1] = centerX;
    values[index + 2] = centerY;
    values[index + 3] = radiusX;
    values[index + 4] = radiusY;
    values[index + 5] = strokeWidth;
    values[index + 6] = color;
    values[index + 7] = alpha;
  }

  drawLine(
    x1: number,
    y1: number,
    x2: number,
    y2: number,
    strokeWidth: number,
    color: Color,
    alpha: number,
  ): void {
    this.appendValues([Opcode.Line, x1, y1, x2, y2, strokeWidth, color, alpha]);
  }

  drawText(
    text: string,
    x: number,
    y: number,
    anchorX: number,
    fontSize: number,
    font: Font,
    color: Color,
    alpha: number,
  ): void {
    this.commandCount += text.length;
    const stringIndex = this.strings.push(text) - 1;
    this.appendValues([Opcode.Text, stringIndex, x, y, anchorX, fontSize, font, color, alpha]);
  }

  drawPolygon(points: readonly number[], color: Color, alpha: number): void {
    this.appendValues([Opcode.Polygon, color, alpha, points.length, ...points]);
  }

  drawFace(
    textureIndex: number,
    matrix: ArrayLike<number>,
    vertices: ArrayLike<number>,
    vertexCount: number,
    color: Color,
    alpha: number,
  ): void {
    const vertexValueCount = vertexCount * FACE_VERTEX_STRIDE;
    let index = this.reserveFace(textureIndex, vertexCount, color, alpha);
    const values = this.values;
    for (let offset = 0; offset < FACE_MATRIX_LENGTH; offset++) values[index++] = matrix[offset];
    for (let offset = 0; offset < vertexValueCount; offset++) values[index++] = vertices[offset];
  }

  /**
   * `drawFace` without its copies: returns the index in `values` from which the caller must write
   * the matrix and then the vertices. It may replace `values`.
   */
  reserveFace(textureIndex: number, vertexCount: number, color: Color, alpha: number): number {
    let index = this.reserveValues(5 + FACE_MATRIX_LENGTH + vertexCount * FACE_VERTEX_STRIDE);
    const values = this.values;
    values[index++] = Opcode.Face;
    values[index++] = textureIndex;
    values[index++] = color;
    values[index++] = alpha;
    values[index++] = vertexCount;
    return index;
  }

  /** Draws `list` as it is at replay time. Its blend mode and unmatched pushes end with it. */
  drawNestedList(list: DrawList): void {
    this.appendValues([Opcode.NestedList, this.nestedLists.push(list) - 1]);
  }

  private appendValues(values: readonly number[]): void {
    const index = this.reserveValues(values.length);
    this.values.set(values, index);
  }

  /** Returns the index of the first of `count` new values. It may replace `this.values`. */
  private reserveValues(count: number): number {
    if (++this.commandCount > MAX_DRAW_COMMAND_COUNT) {
      throw createCommandCountError(this.commandCount);
    }
    const index = this.length;
    const length = index + count;
    if (length > this.capacity) this.growStorage(length);
    this.length = length;
    return index;
  }

  private growStorage(length: number): void {
    const values = new Float64Array(length * 2);
    values.set(this.values);
    this.values = values;
    this.capacity = values.length;
  }
}
