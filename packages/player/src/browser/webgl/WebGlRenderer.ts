import {
  BASELINE_RATIO,
  BlendMode,
  type Color,
  type DrawList,
  type DrawTarget,
  type Font,
  isFaceRepeating,
  NO_TEXTURE,
  replayDrawList,
  WHITE,
} from '@spritefold/engine/runtime';
import { mat2d, type ReadonlyMat2d, vec2 } from 'gl-matrix';

import { Tessellator } from './Tessellator';
import type { TextRasterizer } from './TextRasterizer';
import { TextTextureCache } from './TextTextureCache';
import { createSamplers, createTexture, type Samplers, type Texture } from './textures';
import { TriangleBatch } from './TriangleBatch';
import { type ClipBounds, WebGlState } from './WebGlState';

/** Replays draw lists onto a WebGL 2 canvas. */
export class WebGlRenderer implements DrawTarget {
  private readonly textures: Texture[];
  private readonly whiteTexture: Texture;
  private readonly samplers: Samplers;
  private readonly textCache: TextTextureCache;
  private readonly batch: TriangleBatch;
  private readonly tessellator: Tessellator;
  private readonly state: WebGlState;
  private readonly savedStates: { transform: ReadonlyMat2d; clipBounds: ClipBounds }[] = [];
  private clipBounds: ClipBounds = { left: 0, top: 0, right: 0, bottom: 0 };

  constructor(
    private readonly gl: WebGL2RenderingContext,
    images: readonly HTMLImageElement[],
    isSmooth: boolean,
    textRasterizer: TextRasterizer,
  ) {
    this.textures = images.map((image) => createTexture(gl, image));
    this.whiteTexture = createTexture(gl, new ImageData(new Uint8ClampedArray(4).fill(255), 1));
    this.samplers = createSamplers(gl, isSmooth);
    this.textCache = new TextTextureCache(gl, textRasterizer);
    this.batch = new TriangleBatch(gl, this.whiteTexture, this.samplers.image);
    this.tessellator = new Tessellator(this.batch);
    this.state = new WebGlState(gl, this.batch);
  }

  /** Draws `list` so that `width` × `height` of its units fill the canvas. */
  renderDrawList(list: DrawList, width: number, height: number): void {
    const { drawingBufferWidth: right, drawingBufferHeight: bottom } = this.gl;
    this.state.setCanvasSize(right, bottom);
    this.state.setBlendMode(BlendMode.Normal);
    this.setClipBounds({ left: 0, top: 0, right, bottom });
    this.tessellator.transform = [right / width, 0, 0, bottom / height, 0, 0];
    replayDrawList(list, this);
    this.batch.flush();
    this.textCache.endFrame();
  }

  pushTransform(a: number, b: number, c: number, d: number, tx: number, ty: number): void {
    const { transform } = this.tessellator;
    this.savedStates.push({ transform, clipBounds: this.clipBounds });
    this.tessellator.transform = mat2d.multiply([0, 0, 0, 0, 0, 0], transform, [
      a,
      b,
      c,
      d,
      tx,
      ty,
    ]);
  }

  pushClip(x: number, y: number, width: number, height: number): void {
    const { transform } = this.tessellator;
    const { clipBounds } = this;
    this.savedStates.push({ transform, clipBounds });
    const [x1, y1] = vec2.transformMat2d([0, 0], [x, y], transform);
    const [x2, y2] = vec2.transformMat2d([0, 0], [x + width, y + height], transform);
    this.setClipBounds({
      left: Math.max(clipBounds.left, Math.round(Math.min(x1, x2))),
      top: Math.max(clipBounds.top, Math.round(Math.min(y1, y2))),
      right: Math.min(clipBounds.right, Math.round(Math.max(x1, x2))),
      bottom: Math.min(clipBounds.bottom, Math.round(Math.max(y1, y2))),
    });
  }

  popState(): void {
    const savedState = this.savedStates.pop();
    if (!savedState) throw new Error('popState has no matching push');
    this.tessellator.transform = savedState.transform;
    if (savedState.clipBounds !== this.clipBounds) this.setClipBounds(savedState.clipBounds);
  }

  setBlendMode(blendMode: BlendMode): void {
    this.state.setBlendMode(blendMode);
  }

  setFogColor(color: Color): void {
    this.state.setFogColor(color);
  }

  drawImage(textureIndex: number, x: number, y: number): void {
    const { width, height } = this.textures[textureIndex];
    this.drawImageRegion(textureIndex, 0, 0, width, height, x, y, WHITE, 1);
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
    const { width, height } = this.textures[textureIndex];
    this.pushTransform(a, b, c, d, tx, ty);
    this.drawImageRegion(textureIndex, 0, 0, width, height, 0, 0, color, alpha);
    this.popState();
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
    this.batch.beginPrimitive(this.textures[textureIndex], this.samplers.image, color, alpha);
    this.tessellator.addRectangle(x, y, width, height, sourceX, sourceY);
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
    this.batch.beginPrimitive(this.textures[textureIndex], this.samplers.repeating, color, alpha);
    this.tessellator.addRectangle(x, y, width, height, x - originX, y - originY);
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
    const halfWidth = width / 2;
    const halfHeight = height / 2;
    const radius = Math.min(cornerRadius, halfWidth, halfHeight);
    const center = { centerX: x + halfWidth, centerY: y + halfHeight };
    const box = { ...center, halfWidth, halfHeight, radiusX: radius, radiusY: radius };
    this.beginShape(color, alpha);
    this.tessellator.addRoundedBox(box, strokeWidth);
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
    const box = { centerX, centerY, halfWidth: radiusX, halfHeight: radiusY, radiusX, radiusY };
    this.beginShape(color, alpha);
    this.tessellator.addRoundedBox(box, strokeWidth);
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
    this.beginShape(color, alpha);
    this.tessellator.addLine(x1, y1, x2, y2, strokeWidth);
  }

  drawPolygon(points: readonly number[], color: Color, alpha: number): void {
    this.beginShape(color, alpha);
    this.tessellator.addPolygon(points);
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
    const { pixelsPerUnit } = this.tessellator;
    if (fontSize * pixelsPerUnit < 1) return;
    const line = this.textCache.getLine(text, fontSize, font, color, pixelsPerUnit);
    const { texture } = line;
    const scale = 1 / line.pixelsPerUnit;
    const left = -line.left - anchorX * line.advanceWidth;
    this.pushTransform(scale, 0, 0, scale, x, y + fontSize * BASELINE_RATIO);
    this.batch.beginPrimitive(texture, this.samplers.text, WHITE, alpha);
    this.tessellator.addRectangle(left, -line.baseline, texture.width, texture.height, 0, 0);
    this.popState();
  }

  drawFace(
    textureIndex: number,
    matrix: number[],
    vertices: number[],
    vertexCount: number,
    color: Color,
    alpha: number,
  ): void {
    const { repeating, clampedFace } = this.samplers;
    if (textureIndex === NO_TEXTURE) {
      this.beginShape(color, alpha);
    } else {
      const texture = this.textures[textureIndex];
      const sampler = isFaceRepeating(vertices, vertexCount, texture) ? repeating : clampedFace;
      this.batch.beginPrimitive(texture, sampler, color, alpha);
    }
    this.tessellator.addFace(matrix, vertices, vertexCount);
  }

  private beginShape(color: Color, alpha: number): void {
    this.batch.beginPrimitive(this.whiteTexture, this.samplers.image, color, alpha);
  }

  private setClipBounds(clipBounds: ClipBounds): void {
    this.clipBounds = clipBounds;
    this.state.setClipBounds(clipBounds);
  }
}
