import type { Project, Room } from '@spritefold/core';
import createLimiter from 'p-limit';

import type { ProjectFiles } from '../projects/ProjectFiles';
import type { RenderRoomPng } from './createRoomPngRenderer';
import type { ThumbnailFiles } from './ThumbnailFiles';

/** The width of a room's tile on a dense screen, in pixels. */
const THUMBNAIL_SIZE = 540;

interface CacheEntry {
  /** The project that the thumbnail was drawn from. */
  project: Project;
  url: Promise<string>;
}

function haveSameAppearance(first: Project, second: Project): boolean {
  return (
    first.sprites === second.sprites &&
    first.backgrounds === second.backgrounds &&
    first.objects === second.objects &&
    first.settings.scaling === second.settings.scaling
  );
}

/** Draws pictures of rooms, and keeps each until the room or what it shows changes. */
export class RoomThumbnails {
  private readonly entriesByRoom = new WeakMap<Room, CacheEntry>();
  private readonly runSerially = createLimiter(1);

  constructor(
    private readonly thumbnailFiles: ThumbnailFiles,
    private readonly renderRoomPng: RenderRoomPng,
  ) {}

  getUrl(project: Project, room: Room, files: ProjectFiles): Promise<string> {
    const entry = this.entriesByRoom.get(room);
    if (entry && haveSameAppearance(entry.project, project)) return entry.url;

    const url = this.runSerially(async () =>
      this.thumbnailFiles.storePng(await this.renderRoomPng(project, room, files, THUMBNAIL_SIZE)),
    );
    this.entriesByRoom.set(room, { project, url });
    url.catch(() => this.entriesByRoom.delete(room));
    return url;
  }
}
