import type { SkCanvas, SkColor, SkHostRect, SkImage, SkPoint } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';
import {
  type Color,
  FACE_VERTEX_STRIDE,
  isFaceRepeating,
  NO_TEXTURE,
  WHITE,
} from '@spritefold/engine/runtime';

import { createSkiaColor } from './skiaColor';
import type { SkiaModule } from './SkiaModule';
import type { TexturePaint } from './TexturePaint';
import { getTextureSize } from './textures';
import type { TextureShaders } from './TextureShaders';

/** Tells whether four `u, v, fog` vertices form an axis-aligned rectangle with constant fog. */
function isUniformRectangle(vertices: readonly number[]): boolean {
  const { 0: u0, 1: v0, 2: fog0, 3: u1, 4: v1, 5: fog1 } = vertices;
  const { 6: u2, 7: v2, 8: fog2, 9: u3, 10: v3, 11: fog3 } = vertices;
  const isFogConstant = fog0 === fog1 && fog0 === fog2 && fog0 === fog3;
  const startsHorizontally = v0 === v1 && u1 === u2 && v2 === v3 && u3 === u0;
  const startsVertically = u0 === u1 && v1 === v2 && u2 === u3 && v3 === v0;
  return isFogConstant && (startsHorizontally || startsVertically);
}

/** Fills the faces of 3D scenes, on a canvas whose transform already maps texel coordinates. */
export class FacePainter {
  private readonly textureSizes: Size[];
  private readonly rectangle: SkHostRect;
  private rectangleCorners = { u1: 0, v1: 0, u2: 0, v2: 0 };

  constructor(
    private readonly skia: SkiaModule,
    textures: readonly SkImage[],
    private readonly shaders: TextureShaders,
    private readonly texturePaint: TexturePaint,
  ) {
    this.textureSizes = textures.map(getTextureSize);
    this.rectangle = skia.Skia.XYWHRect(0, 0, 0, 0);
  }

  /** Takes the parameters of `DrawTarget.drawFace`. */
  fillFace(
    canvas: SkCanvas,
    textureIndex: number,
    vertices: readonly number[],
    vertexCount: number,
    color: Color,
    alpha: number,
  ): void {
    const isRepeating =
      textureIndex !== NO_TEXTURE &&
      isFaceRepeating(vertices, vertexCount, this.textureSizes[textureIndex]);

    // Most faces are such rectangles, which take a quarter of the time of a vertex fan.
    if (vertexCount === 4 && isUniformRectangle(vertices)) {
      const { 0: u0, 1: v0, 2: fog, 6: u2, 7: v2 } = vertices;
      const shader = this.shaders.getShader(textureIndex, isRepeating, WHITE);
      this.setRectangle(u0, v0, u2, v2);
      canvas.drawRect(this.rectangle, this.texturePaint.configurePaint(shader, color, fog, alpha));
      return;
    }

    const { Skia, BlendMode, VertexMode } = this.skia;
    const points: SkPoint[] = [];
    const fogColors: SkColor[] = [];
    for (let index = 0; index < vertexCount * FACE_VERTEX_STRIDE; index += FACE_VERTEX_STRIDE) {
      points.push({ x: vertices[index], y: vertices[index + 1] });
      fogColors.push(createSkiaColor(this.texturePaint.fogColor, vertices[index + 2]));
    }
    // The tint is in the shader, because a colour filter would tint the fog too.
    const shader = this.shaders.getShader(textureIndex, isRepeating, color);
    const paint = this.texturePaint.configurePaint(shader, WHITE, 0, alpha);
    const fan = Skia.MakeVertices(VertexMode.TriangleFan, points, null, fogColors);
    canvas.drawVertices(fan, BlendMode.DstATop, paint);
    fan.dispose();
  }

  dispose(): void {
    this.rectangle.dispose();
  }

  /** Consecutive faces usually cover the same texels, and then need no call into Skia. */
  private setRectangle(u1: number, v1: number, u2: number, v2: number): void {
    const corners = this.rectangleCorners;
    if (u1 === corners.u1 && v1 === corners.v1 && u2 === corners.u2 && v2 === corners.v2) return;
    this.rectangleCorners = { u1, v1, u2, v2 };
    this.rectangle.setXYWH(u1, v1, u2 - u1, v2 - v1);
  }
}
