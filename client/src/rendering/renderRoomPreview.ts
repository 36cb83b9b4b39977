import { type Project, scaleSize } from '@spritefold/core';
import { DrawList, drawRoomPreview, listRoomPreviewTextureUris } from '@spritefold/engine';

import { renderPng } from './renderPng';
import type { SkiaModule } from './SkiaModule';
import { disposeTextures, getTextureSize, loadTextures, type MediaDataLoader } from './textures';

export interface RoomPreviewOptions {
  skia: SkiaModule;
  project: Project;
  roomId: string;
  loadData: MediaDataLoader;
  /** The length of the image's longer side, in pixels. */
  maxSize: number;
}

/**
 * Resolves to a PNG file of what a room's view shows before any code runs. Rejects with a
 * `TextureError` if the room's images cannot be loaded.
 */
export async function renderRoomPreview(options: RoomPreviewOptions): Promise<Uint8Array> {
  const { skia, project, roomId, loadData, maxSize } = options;
  const textures = await loadTextures(skia, listRoomPreviewTextureUris(project, roomId), loadData);
  try {
    const preview = drawRoomPreview(project, roomId, (index) => getTextureSize(textures[index]));
    const scale = maxSize / Math.max(preview.width, preview.height);
    const { width, height } = scaleSize(preview, scale);

    const list = new DrawList();
    list.pushTransform(width / preview.width, 0, 0, height / preview.height, 0, 0);
    list.drawNestedList(preview.drawList);
    // Crisp scaling would drop whole rows of a sprite that is reduced.
    const scaling = scale < 1 ? 'smooth' : project.settings.scaling;
    return renderPng(list, { width, height }, { skia, textures, scaling });
  } finally {
    disposeTextures(textures);
  }
}
