import {
  findResource,
  generateId,
  getProjectJsonSize,
  listMediaUris,
  type ProjectSummary,
} from '@spritefold/core';

import type { FileSystem } from '../../platform';
import { discardEntry } from '../files/directories';
import type { StorageServices } from '../openStorage';
import type { RenderRoomPng } from '../thumbnails/createRoomPngRenderer';
import type { LoadedProject } from './ProjectLibrary';

const THUMBNAIL_PREFIX = 'thumbnail-';
/** The width of the largest project card on a dense phone screen, in pixels. */
const THUMBNAIL_SIZE = 1080;

/** Computes the thumbnail and size that a project's card shows. */
export class SummaryUpdater {
  constructor(
    private readonly storage: StorageServices,
    private readonly fileSystem: FileSystem,
    private readonly renderRoomPng: RenderRoomPng,
  ) {}

  async updateSummary(
    summary: ProjectSummary,
    { project, files }: LoadedProject,
  ): Promise<ProjectSummary> {
    const mediaSize = await files.measureMedia(listMediaUris(project));
    const room = findResource(project, 'rooms', project.settings.firstRoomId) ?? project.rooms[0];
    // Image views cache by URL, so each thumbnail gets a new name.
    const thumbnailUri = `${THUMBNAIL_PREFIX}${generateId()}.png`;
    const png = await this.renderRoomPng(project, room, files, THUMBNAIL_SIZE);
    await this.fileSystem.writeFile(files.getPath(thumbnailUri), png);

    const updatedSummary = {
      ...summary,
      thumbnailUri,
      sizeBytes: mediaSize + getProjectJsonSize(project),
    };
    await this.storage.projectRepository.updateSummary(updatedSummary);

    for (const { name } of await this.fileSystem.listDirectory(files.directory)) {
      const isObsolete = name.startsWith(THUMBNAIL_PREFIX) && name !== thumbnailUri;
      if (isObsolete) await discardEntry(this.fileSystem, files.getPath(name));
    }
    return updatedSummary;
  }
}
