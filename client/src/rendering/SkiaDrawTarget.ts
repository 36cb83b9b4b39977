import type { SkCanvas, SkHostRect, SkPoint } from '@shopify/react-native-skia';
import {
  BlendMode,
  type Color,
  type DrawTarget,
  FILLED,
  type Font,
  WHITE,
} from '@spritefold/engine/runtime';

import type { RenderResources } from './SkiaRenderer';

const SKIA_BLEND_MODE_NAMES = {
  [BlendMode.Normal]: 'SrcOver',
  [BlendMode.Add]: 'Plus',
  [BlendMode.Multiply]: 'Multiply',
  [BlendMode.Screen]: 'Screen',
} as const;

/** Executes drawing commands on one canvas, with as few calls into Skia as each needs. */
export class SkiaDrawTarget implements DrawTarget {
  private readonly affineMatrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
  private blendMode = BlendMode.Normal;

  constructor(
    private readonly canvas: SkCanvas,
    private readonly resources: RenderResources,
  ) {}

  pushTransform(a: number, b: number, c: number, d: number, tx: number, ty: number): void {
    const matrix = this.affineMatrix;
    matrix[0] = a;
    matrix[1] = c;
    matrix[2] = tx;
    matrix[3] = b;
    matrix[4] = d;
    matrix[5] = ty;
    this.canvas.save();
    this.canvas.concat(matrix);
  }

  pushClip(x: number, y: number, width: number, height: number): void {
    const { ClipOp } = this.resources.skia;
    this.canvas.save();
    this.canvas.clipRect(this.getRectangle(x, y, width, height), ClipOp.Intersect, false);
  }

  popState(): void {
    this.canvas.restore();
  }

  setBlendMode(blendMode: BlendMode): void {
    if (blendMode === this.blendMode) return;
    const { skia, shapePaint, texturePaint } = this.resources;
    const skiaBlendMode = skia.BlendMode[SKIA_BLEND_MODE_NAMES[blendMode]];
    this.blendMode = blendMode;
    shapePaint.paint.setBlendMode(skiaBlendMode);
    texturePaint.paint.setBlendMode(skiaBlendMode);
  }

  setFogColor(color: Color): void {
    this.resources.texturePaint.setFogColor(color);
  }

  drawImage(textureIndex: number, x: number, y: number): void {
    const { scaling, textures } = this.resources;
    if (scaling === 'crisp' && this.blendMode === BlendMode.Normal) {
      this.canvas.drawImage(textures[textureIndex], x, y);
    } else {
      this.drawTintedImage(textureIndex, x, y, WHITE, 1);
    }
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
    if (a === 1 && b === 0 && c === 0 && d === 1) {
      this.drawTintedImage(textureIndex, tx, ty, color, alpha);
      return;
    }
    this.pushTransform(a, b, c, d, tx, ty);
    this.drawTintedImage(textureIndex, 0, 0, color, alpha);
    this.canvas.restore();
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
    const { textures, filterMode, mipmapMode, texturePaint } = this.resources;
    this.canvas.drawImageRectOptions(
      textures[textureIndex],
      { x: sourceX, y: sourceY, width, height },
      this.getRectangle(x, y, width, height),
      filterMode,
      mipmapMode,
      texturePaint.configurePaint(null, color, 0, alpha),
    );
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
    const { shaders, texturePaint } = this.resources;
    const shader = shaders.getShader(textureIndex, true, WHITE);
    this.pushTransform(1, 0, 0, 1, originX, originY);
    this.canvas.drawRect(
      this.getRectangle(x - originX, y - originY, width, height),
      texturePaint.configurePaint(shader, color, 0, alpha),
    );
    this.canvas.restore();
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
    const rect = this.getRectangle(x, y, width, height);
    // Antialiasing would show seams between adjacent filled rectangles.
    const isAntialiased = cornerRadius > 0 || strokeWidth !== FILLED;
    const { shapePaint } = this.resources;
    const paint = shapePaint.configurePaint(strokeWidth, color, alpha, isAntialiased);
    if (cornerRadius > 0) {
      this.canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, paint);
    } else {
      this.canvas.drawRect(rect, paint);
    }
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
    const paint = this.resources.shapePaint.configurePaint(strokeWidth, color, alpha);
    if (radiusX === radiusY && radiusX > 0) {
      this.canvas.drawCircle(centerX, centerY, radiusX, paint);
      return;
    }
    const oval = this.getRectangle(centerX - radiusX, centerY - radiusY, radiusX * 2, radiusY * 2);
    this.canvas.drawOval(oval, paint);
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
    const paint = this.resources.shapePaint.configurePaint(strokeWidth, color, alpha);
    this.canvas.drawLine(x1, y1, x2, y2, paint);
  }

  drawPolygon(points: readonly number[], color: Color, alpha: number): void {
    const { skia, shapePaint } = this.resources;
    const corners: SkPoint[] = [];
    for (let index = 0; index < points.length; index += 2) {
      corners.push({ x: points[index], y: points[index + 1] });
    }
    const path = skia.Skia.Path.Polygon(corners, true);
    this.canvas.drawPath(path, shapePaint.configurePaint(FILLED, color, alpha));
    path.dispose();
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
    const { textPainter, shapePaint } = this.resources;
    // A paragraph takes no paint, so a layer carries the blend mode.
    const needsLayer = this.blendMode !== BlendMode.Normal;
    if (needsLayer) this.canvas.saveLayer(shapePaint.configurePaint(FILLED, WHITE, 1));
    textPainter?.drawText(this.canvas, text, x, y, anchorX, fontSize, font, color, alpha);
    if (needsLayer) this.canvas.restore();
  }

  drawFace(
    textureIndex: number,
    matrix: number[],
    vertices: number[],
    vertexCount: number,
    color: Color,
    alpha: number,
  ): void {
    const { canvas } = this;
    canvas.save();
    canvas.concat(matrix);
    this.resources.facePainter.fillFace(canvas, textureIndex, vertices, vertexCount, color, alpha);
    canvas.restore();
  }

  private drawTintedImage(
    textureIndex: number,
    x: number,
    y: number,
    color: Color,
    alpha: number,
  ): void {
    const { textures, filterMode, mipmapMode, texturePaint } = this.resources;
    const paint = texturePaint.configurePaint(null, color, 0, alpha);
    this.canvas.drawImageOptions(textures[textureIndex], x, y, filterMode, mipmapMode, paint);
  }

  private getRectangle(x: number, y: number, width: number, height: number): SkHostRect {
    const { rectangle } = this.resources;
    rectangle.setXYWH(x, y, width, height);
    return rectangle;
  }
}
