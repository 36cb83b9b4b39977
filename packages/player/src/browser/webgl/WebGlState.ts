import { BlendMode, type Color, getBlue, getGreen, getRed } from '@spritefold/engine/runtime';

import { createProgram } from './program';
import type { TriangleBatch } from './TriangleBatch';

/** In whole canvas pixels. */
export interface ClipBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Changes the state of the context, after drawing what was collected under the previous state. */
export class WebGlState {
  private readonly canvasSizeLocation: WebGLUniformLocation | null;
  private readonly fogColorLocation: WebGLUniformLocation | null;
  /** The source and destination factors for premultiplied colours on an opaque canvas. */
  private readonly blendFactors: Record<BlendMode, [GLenum, GLenum]>;

  constructor(
    private readonly gl: WebGL2RenderingContext,
    private readonly batch: TriangleBatch,
  ) {
    const program = createProgram(gl);
    gl.useProgram(program);
    gl.enable(gl.BLEND);
    gl.enable(gl.SCISSOR_TEST);
    this.canvasSizeLocation = gl.getUniformLocation(program, 'canvasSize');
    this.fogColorLocation = gl.getUniformLocation(program, 'fogColor');
    this.blendFactors = {
      [BlendMode.Normal]: [gl.ONE, gl.ONE_MINUS_SRC_ALPHA],
      [BlendMode.Add]: [gl.ONE, gl.ONE],
      [BlendMode.Multiply]: [gl.DST_COLOR, gl.ONE_MINUS_SRC_ALPHA],
      [BlendMode.Screen]: [gl.ONE, gl.ONE_MINUS_SRC_COLOR],
    };
  }

  setCanvasSize(width: number, height: number): void {
    this.batch.flush();
    this.gl.viewport(0, 0, width, height);
    this.gl.uniform2f(this.canvasSizeLocation, width, height);
  }

  setClipBounds({ left, top, right, bottom }: ClipBounds): void {
    this.batch.flush();
    const y = this.gl.drawingBufferHeight - bottom;
    this.gl.scissor(left, y, Math.max(right - left, 0), Math.max(bottom - top, 0));
  }

  setBlendMode(blendMode: BlendMode): void {
    this.batch.flush();
    this.gl.blendFunc(...this.blendFactors[blendMode]);
  }

  setFogColor(color: Color): void {
    this.batch.flush();
    const channels = [getRed(color), getGreen(color), getBlue(color)];
    this.gl.uniform3fv(
      this.fogColorLocation,
      channels.map((channel) => channel / 255),
    );
  }
}
