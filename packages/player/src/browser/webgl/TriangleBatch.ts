import { type Color, getBlue, getGreen, getRed, WHITE } from '@spritefold/engine/runtime';

import { ATTRIBUTE_SIZES } from './program';
import type { Texture } from './textures';

const FLOATS_PER_VERTEX = ATTRIBUTE_SIZES.reduce((sum, size) => sum + size);
const MAX_VERTEX_COUNT = 16_384;

/** No command has more vertices than this. */
const MAX_PRIMITIVE_VERTEX_COUNT = 1024;

/** Collects triangles, and draws each run that shares a texture and sampler with one call. */
export class TriangleBatch {
  private readonly vertices = new Float32Array(MAX_VERTEX_COUNT * FLOATS_PER_VERTEX);
  private readonly indices = new Uint16Array(MAX_VERTEX_COUNT * 3);
  private vertexCount = 0;
  private indexCount = 0;
  private primitiveStart = 0;
  private color = WHITE;
  private alpha = 1;

  constructor(
    private readonly gl: WebGL2RenderingContext,
    private texture: Texture,
    private sampler: WebGLSampler,
  ) {
    gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
    gl.bindBuffer(gl.ELEMENT_ARRAY_BUFFER, gl.createBuffer());
    const strideBytes = FLOATS_PER_VERTEX * Float32Array.BYTES_PER_ELEMENT;
    let offsetBytes = 0;
    ATTRIBUTE_SIZES.forEach((size, location) => {
      gl.enableVertexAttribArray(location);
      gl.vertexAttribPointer(location, size, gl.FLOAT, false, strideBytes, offsetBytes);
      offsetBytes += size * Float32Array.BYTES_PER_ELEMENT;
    });
  }

  /** Starts a primitive: `addVertex` calls, followed by `endFan` or `endStrip`. */
  beginPrimitive(texture: Texture, sampler: WebGLSampler, color: Color, alpha: number): void {
    const isFull = this.vertexCount + MAX_PRIMITIVE_VERTEX_COUNT > MAX_VERTEX_COUNT;
    if (isFull || texture !== this.texture || sampler !== this.sampler) this.flush();
    this.texture = texture;
    this.sampler = sampler;
    this.color = color;
    this.alpha = alpha;
    this.primitiveStart = this.vertexCount;
  }

  /** `x, y, w` are homogeneous canvas pixels, and `u, v` are texels. */
  addVertex(x: number, y: number, w: number, u: number, v: number, fog: number): void {
    const { vertices, color } = this;
    let index = this.vertexCount++ * FLOATS_PER_VERTEX;
    vertices[index++] = x;
    vertices[index++] = y;
    vertices[index++] = w;
    vertices[index++] = u / this.texture.width;
    vertices[index++] = v / this.texture.height;
    vertices[index++] = fog;
    vertices[index++] = getRed(color) / 255;
    vertices[index++] = getGreen(color) / 255;
    vertices[index++] = getBlue(color) / 255;
    vertices[index] = this.alpha;
  }

  endFan(): void {
    for (let index = this.primitiveStart + 2; index < this.vertexCount; index++) {
      this.addTriangle(this.primitiveStart, index - 1, index);
    }
  }

  endStrip(): void {
    for (let index = this.primitiveStart + 2; index < this.vertexCount; index++) {
      this.addTriangle(index - 2, index - 1, index);
    }
  }

  /** Draws the collected triangles. Any change to the context's state must follow this. */
  flush(): void {
    const { gl, vertexCount, indexCount } = this;
    this.vertexCount = 0;
    this.indexCount = 0;
    if (indexCount === 0) return;
    gl.bindTexture(gl.TEXTURE_2D, this.texture.handle);
    gl.bindSampler(0, this.sampler);
    gl.bufferData(
      gl.ARRAY_BUFFER,
      this.vertices,
      gl.STREAM_DRAW,
      0,
      vertexCount * FLOATS_PER_VERTEX,
    );
    gl.bufferData(gl.ELEMENT_ARRAY_BUFFER, this.indices, gl.STREAM_DRAW, 0, indexCount);
    gl.drawElements(gl.TRIANGLES, indexCount, gl.UNSIGNED_SHORT, 0);
  }

  private addTriangle(first: number, second: number, third: number): void {
    this.indices[this.indexCount++] = first;
    this.indices[this.indexCount++] = second;
    this.indices[this.indexCount++] = third;
  }
}
