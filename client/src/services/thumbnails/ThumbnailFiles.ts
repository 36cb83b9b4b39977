import { generateId } from '@spritefold/core';
import { fromByteArray } from 'base64-js';

import type { FileSystem } from '../../platform';
import type { TemporaryFiles } from '../files/TemporaryFiles';

/** Keeps thumbnails in the cache until the next start-up. */
export class ThumbnailFiles {
  private directory?: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  /** Resolves to the URL of a new file that holds `bytes`, or to a data URL if storage is full. */
  storePng(bytes: Uint8Array): Promise<string> {
    return this.writePng(bytes).catch(() => `data:image/png;base64,${fromByteArray(bytes)}`);
  }

  private async writePng(bytes: Uint8Array): Promise<string> {
    this.directory ??= await this.temporaryFiles.createDirectory();
    // The system may have cleared the cache while the app was in the background.
    await this.fileSystem.createDirectory(this.directory);
    const path = `${this.directory}/${generateId()}.png`;
    await this.fileSystem.writeFile(path, bytes);
    return this.fileSystem.getFileUrl(path);
  }
}
