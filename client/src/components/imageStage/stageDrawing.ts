import type { ScalingMode } from '@spritefold/core';
import { type DrawList, WHITE } from '@spritefold/engine';

import type { LazyTextures } from '../../rendering/LazyTextures';
import type { StageLayout } from './stageLayout';

/** Crisp scaling would drop whole rows of an image that is reduced. */
export function getStageScaling({ scale }: StageLayout): ScalingMode {
  return scale < 1 ? 'smooth' : 'crisp';
}

/** Draws nothing until the image has loaded. */
export function drawStageImage(
  list: DrawList,
  textures: LazyTextures,
  fileUri: string,
  { x, y, scale }: StageLayout,
): void {
  const texture = textures.findTexture(fileUri);
  if (texture) list.drawTransformedImage(texture.textureIndex, scale, 0, 0, scale, x, y, WHITE, 1);
}
