/** `0xBBGGRR`: red is in the low byte, as in the script language. */
export type Color = number;

export const WHITE: Color = 0xffffff;
export const BLACK: Color = 0x000000;

/** The `textureIndex` of a face that has only a colour. */
export const NO_TEXTURE = -1;

/** The `strokeWidth` of a filled shape. */
export const FILLED = 0;

/** Height of a line of text, as a multiple of its font size. */
export const LINE_HEIGHT_RATIO = 1.25;

/** Distance from the top of a line of text to its baseline, as a multiple of its font size. */
export const BASELINE_RATIO = 0.98;

export enum BlendMode {
  Normal,
  Add,
  Multiply,
  Screen,
}

export enum Font {
  Regular,
  Bold,
  Monospace,
}

/** Returns the advance width of one line of text. */
export type MeasureText = (text: string, fontSize: number, font: Font) => number;

/**
 * The drawing commands. `DrawList` records them, and a back end executes them. Later commands
 * paint over earlier ones.
 *
 * - `textureIndex` indexes the list of image files that comes with the draw list.
 * - `color` multiplies an image's pixels, so `WHITE` leaves them unchanged.
 * - `alpha` is the opacity, from 0 to 1.
 * - `a, b, c, d, tx, ty` is the affine transform `x' = a·x + c·y + tx`, `y' = b·x + d·y + ty`.
 */
export interface DrawTarget {
  /** Multiplies the current transform by the given one, until the matching `popState`. */
  pushTransform(a: number, b: number, c: number, d: number, tx: number, ty: number): void;

  /** Clips to a rectangle until the matching `popState`. The transform must not rotate. */
  pushClip(x: number, y: number, width: number, height: number): void;

  popState(): void;

  /** Applies to the commands that follow. A list starts with `BlendMode.Normal`. */
  setBlendMode(blendMode: BlendMode): void;

  /** Applies to the faces that follow. */
  setFogColor(color: Color): void;

  /** Draws a whole image with its top-left corner at `x, y`. This is the cheapest command. */
  drawImage(textureIndex: number, x: number, y: number): void;

  /** Draws a whole image. The transform maps its pixel coordinates. */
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
  ): void;

  /** Draws a rectangle of an image, which must lie inside it, with its top-left at `x, y`. */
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
  ): void;

  /** Fills a rectangle with copies of an image, one of which starts at `originX, originY`. */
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
  ): void;

  /** The stroke is centred on the outline. `width` and `height` are not negative. */
  drawRectangle(
    x: number,
    y: number,
    width: number,
    height: number,
    cornerRadius: number,
    strokeWidth: number,
    color: Color,
    alpha: number,
  ): void;

  /** The stroke is centred on the outline. The radii are not negative. */
  drawEllipse(
    centerX: number,
    centerY: number,
    radiusX: number,
    radiusY: number,
    strokeWidth: number,
    color: Color,
    alpha: number,
  ): void;

  drawLine(
    x1: number,
    y1: number,
    x2: number,
    y2: number,
    strokeWidth: number,
    color: Color,
    alpha: number,
  ): void;

  /** Fills a convex polygon. `points` holds `x, y` for each corner. */
  drawPolygon(points: readonly number[], color: Color, alpha: number): void;

  /**
   * Draws one line of text, `fontSize * LINE_HEIGHT_RATIO` high, with its top at `y`. `anchorX` is
   * the fraction of its width that lies left of `x`: 0 aligns it left, 0.5 centres it.
   */
  drawText(
    text: string,
    x: number,
    y: number,
    anchorX: number,
    fontSize: number,
    font: Font,
    color: Color,
    alpha: number,
  ): void;

  /**
   * Fills a convex polygon in perspective, without antialiasing and in either winding order.
   *
   * `vertices` holds `u, v, fog` for each of `vertexCount` corners. `u, v` are texel coordinates
   * in the repeating texture; with `NO_TEXTURE`, any coordinates in the polygon's plane. The
   * row-major 3 × 3 `matrix` maps `(u, v, 1)` to `(x·w, y·w, w)`, and `w` must be positive at every
   * corner. `fog`, from 0 to 1, is interpolated linearly in `u, v`. A pixel's colour is
   * `mix(texel · color, fogColor, fog)`, so `color` includes the light.
   */
  drawFace(
    textureIndex: number,
    matrix: ArrayLike<number>,
    vertices: ArrayLike<number>,
    vertexCount: number,
    color: Color,
    alpha: number,
  ): void;
}
