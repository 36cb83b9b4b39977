import type { Project, Room } from '@spritefold/core';

import type { FileSystem } from '../../platform';
import { createMediaDataLoader, renderRoomPreview, type SkiaModule } from '../../rendering';
import type { ProjectFiles } from '../projects/ProjectFiles';

/** `maxSize` is the length of the image's longer side, in pixels. */
export type RenderRoomPng = (
  project: Project,
  room: Room,
  files: ProjectFiles,
  maxSize: number,
) => Promise<Uint8Array>;

export function createRoomPngRenderer(skia: SkiaModule, fileSystem: FileSystem): RenderRoomPng {
  return (project, room, files, maxSize) => {
    const loadData = createMediaDataLoader(skia, fileSystem, files.directory);
    return renderRoomPreview({ skia, project, roomId: room.id, loadData, maxSize });
  };
}
