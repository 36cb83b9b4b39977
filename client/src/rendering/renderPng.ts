import type { Size } from '@spritefold/core';
import type { DrawList } from '@spritefold/engine/runtime';

import { encodeDrawing } from './encodeDrawing';
import { SkiaRenderer, type SkiaRendererOptions } from './SkiaRenderer';

/** Renders `list` on the CPU, and returns it as a PNG file of `size`. */
export function renderPng(list: DrawList, size: Size, options: SkiaRendererOptions): Uint8Array {
  const renderer = new SkiaRenderer(options);
  try {
    return encodeDrawing(options.skia.Skia, size, (canvas) =>
      renderer.renderDrawList(list, canvas),
    );
  } finally {
    renderer.dispose();
  }
}
