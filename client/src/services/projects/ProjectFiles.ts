import { assertProjectMediaSize, generateId, sumFileSizes } from '@spritefold/core';

import type { AssetModule, BundledAssets, DirectoryEntry, FileSystem } from '../../platform';
import { discardEntry, listIfExists } from '../files/directories';

const MEDIA_DIRECTORY_NAME = 'media';

/**
 * The directory of one project. Media files are immutable: each `add…` method stores a file under
 * a new name and returns its `fileUri`, which an edit then puts into the project.
 */
export class ProjectFiles {
  private cachedMediaSize?: number;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly bundledAssets: BundledAssets,
    readonly directory: string,
  ) {}

  getPath(fileUri: string): string {
    return `${this.directory}/${fileUri}`;
  }

  getUrl(fileUri: string): Promise<string> {
    return this.fileSystem.getFileUrl(this.getPath(fileUri));
  }

  readBytes(fileUri: string): Promise<Uint8Array> {
    return this.fileSystem.readFile(this.getPath(fileUri));
  }

  createMediaDirectory(): Promise<void> {
    return this.fileSystem.createDirectory(this.getPath(MEDIA_DIRECTORY_NAME));
  }

  addBytes(bytes: Uint8Array, extension: string): Promise<string> {
    return this.addMedia(extension, (path) => this.fileSystem.writeFile(path, bytes));
  }

  /** Moves the file at `sourcePath` into the project. */
  addFile(sourcePath: string, extension: string): Promise<string> {
    return this.addMedia(extension, (path) => this.fileSystem.moveFile(sourcePath, path));
  }

  addBundledAsset(asset: AssetModule, extension: string): Promise<string> {
    return this.addMedia(extension, (path) => this.bundledAssets.copyAsset(asset, path));
  }

  /** Returns the total size in bytes of the media files in `fileUris`. */
  async measureMedia(fileUris: readonly string[]): Promise<number> {
    const includedUris = new Set(fileUris);
    const entries = await this.listMedia();
    return sumFileSizes(entries.filter((entry) => includedUris.has(getMediaUri(entry.name))));
  }

  /** Removes every media file that is not in `referencedUris`. */
  async removeUnreferencedMedia(referencedUris: readonly string[]): Promise<void> {
    const retainedUris = new Set(referencedUris);
    const storedUris = (await this.listMedia()).map((entry) => getMediaUri(entry.name));
    await this.removeMedia(storedUris.filter((fileUri) => !retainedUris.has(fileUri)));
  }

  /** Neither the project nor its undo history may refer to `fileUris`. */
  async removeMedia(fileUris: readonly string[]): Promise<void> {
    for (const fileUri of fileUris) await discardEntry(this.fileSystem, this.getPath(fileUri));
    this.cachedMediaSize = undefined;
  }

  private listMedia(): Promise<DirectoryEntry[]> {
    return listIfExists(this.fileSystem, this.getPath(MEDIA_DIRECTORY_NAME));
  }

  /** Files that only Undo refers to count towards the limit, since Undo can bring them back. */
  private async addMedia(
    extension: string,
    createFile: (path: string) => Promise<void>,
  ): Promise<string> {
    const fileUri = getMediaUri(`${generateId()}.${extension}`);
    const path = this.getPath(fileUri);
    const previousSize = this.cachedMediaSize ?? sumFileSizes(await this.listMedia());
    try {
      await createFile(path);
      const fileSize = await this.fileSystem.getFileSize(path);
      // A concurrent call may have updated or cleared the cached size.
      const mediaSize = (this.cachedMediaSize ?? previousSize) + fileSize;
      assertProjectMediaSize(mediaSize);
      this.cachedMediaSize = mediaSize;
      return fileUri;
    } catch (error) {
      await discardEntry(this.fileSystem, path);
      throw error;
    }
  }
}

function getMediaUri(fileName: string): string {
  return `${MEDIA_DIRECTORY_NAME}/${fileName}`;
}
