import { generateId } from '@spritefold/core';

import type { FileSystem } from '../../platform';
import { discardEntry } from './directories';

/** Hands out directories in the cache that last until the next start-up at the longest. */
export class TemporaryFiles {
  private readonly rootDirectory: string;

  constructor(private readonly fileSystem: FileSystem) {
    this.rootDirectory = `${fileSystem.cacheDirectory}/temporary`;
  }

  /** Returns the path of a new, empty directory. */
  async createDirectory(): Promise<string> {
    const directory = `${this.rootDirectory}/${generateId()}`;
    await this.fileSystem.createDirectory(directory);
    return directory;
  }

  /** Passes a new directory to `task`, and removes it when `task` settles. */
  async runWithDirectory<Result>(task: (directory: string) => Promise<Result>): Promise<Result> {
    const directory = await this.createDirectory();
    try {
      return await task(directory);
    } finally {
      await discardEntry(this.fileSystem, directory);
    }
  }

  removeAll(): Promise<void> {
    return discardEntry(this.fileSystem, this.rootDirectory);
  }
}
