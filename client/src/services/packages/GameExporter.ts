import {
  listMediaUris,
  type Project,
  type RandomAccessFile,
  throwIfCancelled,
  type TransferOptions,
} from '@spritefold/core';

import type { FileSystem } from '../../platform';
import { discardEntry } from '../files/directories';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import type { ProjectFiles } from '../projects/ProjectFiles';
import { createDeviceFile, openDeviceFile } from './deviceFiles';
import { type ExportFormat, type ExportPlan, planExport, writeExport } from './exportPlan';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  package: { extension: 'zip', mimeType: 'application/zip' },
  singlePage: { extension: 'html', mimeType: 'text/html' },
};

export interface ExportedFile {
  /** Holds only this file. */
  directory: string;
  path: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export class MissingMediaError extends Error {
  /** The name of a sprite, background or sound that uses the file. */
  readonly resourceName: string | undefined;

  constructor({ sprites, backgrounds, sounds }: Project, fileUri: string, options: ErrorOptions) {
    super(`fileUri "${fileUri}" cannot be opened`, options);
    this.name = 'MissingMediaError';
    const usesFile = (item: { fileUri: string }) => item.fileUri === fileUri;
    const sprite = sprites.find(({ frames }) => frames.some(usesFile));
    this.resourceName = (sprite ?? [...backgrounds, ...sounds].find(usesFile))?.name;
  }
}

/** Keeps the letters and digits of any language, and nothing that a path or URL gives a meaning. */
function getFileStem(projectName: string): string {
  const words = projectName.replace(/['’]/g, '').match(/(\p{L}\p{M}*|[\p{N}_-])+/gu);
  return words?.join(' ') ?? 'Game';
}

/** Builds exports in the cache, where the share sheet can reach them. */
export class GameExporter {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  /** Rejects with a `MissingMediaError` if a file of `project` is gone. */
  async createPlan(project: Project, files: ProjectFiles): Promise<ExportPlan> {
    const mediaFiles = new Map<string, RandomAccessFile>();
    for (const fileUri of listMediaUris(project)) {
      try {
        mediaFiles.set(fileUri, await openDeviceFile(this.fileSystem, files.getPath(fileUri)));
      } catch (cause) {
        throw new MissingMediaError(project, fileUri, { cause });
      }
    }
    return planExport(project, mediaFiles);
  }

  /** A failure or cancellation leaves no file. A finished file lasts until the next start-up. */
  async buildFile(
    plan: ExportPlan,
    format: ExportFormat,
    options: TransferOptions = {},
  ): Promise<ExportedFile> {
    const { extension, mimeType } = FILE_TYPES[format];
    const directory = await this.temporaryFiles.createDirectory();
    const name = `${getFileStem(plan.project.name)}.${extension}`;
    const path = `${directory}/${name}`;
    try {
      await writeExport(plan, format, await createDeviceFile(this.fileSystem, path), options);
      const sizeBytes = await this.fileSystem.getFileSize(path);
      throwIfCancelled(options);
      return { directory, path, name, mimeType, sizeBytes };
    } catch (error) {
      await discardEntry(this.fileSystem, directory);
      throw error;
    }
  }

  discardFile({ directory }: ExportedFile): Promise<void> {
    return discardEntry(this.fileSystem, directory);
  }
}
