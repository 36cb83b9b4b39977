import {
  createStageOptions,
  type GamePackage,
  type MediaInspector,
  openPackage,
  type RandomAccessFile,
  type Size,
  sumFileSizes,
  throwIfCancelled,
  trackProgress,
  type TransferOptions,
  verifyPackageMedia,
} from '@spritefold/core';

import type { PlatformServices } from '../../platform';
import type { ImageInspector } from '../images/ImageInspector';
import type { StorageServices } from '../openStorage';
import { detectSoundFormat, EXPORTABLE_FORMATS, PORTABLE_FORMATS } from '../sounds/soundFormats';
import { createDeviceFile } from './deviceFiles';

/** Divides an import's progress among its stages, roughly by their duration. */
function createStages(options: TransferOptions) {
  return {
    opening: createStageOptions(options, 0, 0.05),
    extraction: createStageOptions(options, 0.05, 0.7),
    verification: createStageOptions(options, 0.7, 0.95),
    storing: createStageOptions(options, 0.95, 1),
  };
}

export class PackageImporter {
  constructor(
    private readonly platform: Pick<PlatformServices, 'fileSystem' | 'audioDevice'>,
    private readonly storage: StorageServices,
    private readonly imageInspector: ImageInspector,
  ) {}

  /**
   * Stores the package in `archive` as a new project, and resolves to its id. Media is extracted
   * and checked in a temporary directory first, so a failure, a cancellation or a kill leaves no
   * project. Rejects with a `PackageError`, a `CancellationError` or the storage's own error.
   */
  async importPackage(archive: RandomAccessFile, options: TransferOptions = {}): Promise<string> {
    const { temporaryFiles, projectLibrary } = this.storage;
    const stages = createStages(options);
    const { project, mediaFiles } = await openPackage(archive, stages.opening);

    return temporaryFiles.runWithDirectory(async (directory) => {
      await this.extractMedia(mediaFiles, directory, stages.extraction);
      const inspector: MediaInspector = {
        measureImage: (fileUri) => this.measureImage(`${directory}/${fileUri}`),
        isSoundPlayable: (fileUri) => this.isSoundPlayable(`${directory}/${fileUri}`),
      };
      await verifyPackageMedia(project, inspector, stages.verification);

      throwIfCancelled(options);
      const countFiles = trackProgress(mediaFiles.size, stages.storing);
      return projectLibrary.addProject(project, async (fileUri, destinationPath) => {
        await this.platform.fileSystem.moveFile(`${directory}/${fileUri}`, destinationPath);
        countFiles(1);
      });
    });
  }

  private async extractMedia(
    mediaFiles: GamePackage['mediaFiles'],
    directory: string,
    options: TransferOptions,
  ): Promise<void> {
    const { fileSystem } = this.platform;
    const countBytes = trackProgress(sumFileSizes(mediaFiles.values()), options);
    await fileSystem.createDirectory(`${directory}/media`);
    for (const [fileUri, file] of mediaFiles) {
      const writeChunk = await createDeviceFile(fileSystem, `${directory}/${fileUri}`);
      await file.copyTo(async (chunk) => {
        await writeChunk(chunk);
        countBytes(chunk.length);
      });
    }
  }

  private async measureImage(path: string): Promise<Size | undefined> {
    const result = await this.imageInspector.inspectFile(path);
    return 'fault' in result ? undefined : result;
  }

  private async isSoundPlayable(path: string): Promise<boolean> {
    // The exporting phone played it. If this one cannot, the game runs without that sound.
    if (await this.needsOptionalDecoder(path)) return true;
    const player = await this.platform.audioDevice.loadPlayer(path).catch(() => undefined);
    player?.release();
    return player !== undefined;
  }

  private async needsOptionalDecoder(path: string): Promise<boolean> {
    const { fileSystem } = this.platform;
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === 0) return false;
    const format = await detectSoundFormat(fileSystem, path, sizeBytes);
    return EXPORTABLE_FORMATS.includes(format) && !PORTABLE_FORMATS.includes(format);
  }
}
