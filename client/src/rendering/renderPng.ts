import type { Size } from '@spritefold/core';
import type { DrawList } from '@spritefold/engine/runtime';

import { SkiaRenderer, type SkiaRendererOptions } from './SkiaRenderer';

/** Renders `list` on the CPU, and returns it as a PNG file of `size`. */
export function renderPng(list: DrawList, size: Size, options: SkiaRendererOptions): Uint8Array {
  const surface = options.skia.Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Creating a ${size.width} × ${size.height} surface failed`);
  const renderer = new SkiaRenderer(options);
  try {
    renderer.renderDrawList(list, surface.getCanvas());
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes();
    snapshot.dispose();
    return bytes;
  } finally {
    renderer.dispose();
    surface.dispose();
  }
}
