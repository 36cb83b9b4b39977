import type { Size } from '@spritefold/core';

import { FACE_VERTEX_STRIDE } from './format';

/** Clipping leaves coordinates on a texture's edge this far outside it, at most. */
const TOLERANCE_TEXELS = 0.001;

/**
 * Tells whether a face extends beyond one copy of its texture. Back ends clamp the texture of any
 * other face, so that a billboard's bottom row does not bleed into its top edge.
 */
export function isFaceRepeating(
  vertices: readonly number[],
  vertexCount: number,
  textureSize: Size,
): boolean {
  const maxU = textureSize.width + TOLERANCE_TEXELS;
  const maxV = textureSize.height + TOLERANCE_TEXELS;
  for (let index = 0; index < vertexCount * FACE_VERTEX_STRIDE; index += FACE_VERTEX_STRIDE) {
    const u = vertices[index];
    const v = vertices[index + 1];
    if (u < -TOLERANCE_TEXELS || u > maxU || v < -TOLERANCE_TEXELS || v > maxV) return true;
  }
  return false;
}
