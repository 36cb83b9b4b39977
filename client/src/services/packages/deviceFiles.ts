import type { RandomAccessFile, WriteChunk } from '@spritefold/core';

import type { FileSystem } from '../../platform';

export async function openDeviceFile(
  fileSystem: FileSystem,
  path: string,
): Promise<RandomAccessFile> {
  return {
    sizeBytes: await fileSystem.getFileSize(path),
    readRange: (offset, length) => fileSystem.readFileRange(path, offset, length),
  };
}

/** Creates an empty file, and resolves to the function that appends to it. */
export async function createDeviceFile(fileSystem: FileSystem, path: string): Promise<WriteChunk> {
  await fileSystem.writeFile(path, new Uint8Array());
  return (chunk) => fileSystem.appendFile(path, chunk);
}
