import { existsSync, openAsBlob } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type GamePackage,
  openPackage,
  openPackageFiles,
  PROJECT_FILE_NAME,
  type RandomAccessFile,
  type SequentialFile,
} from '@spritefold/core';

async function openArchive(path: string): Promise<RandomAccessFile> {
  const blob = await openAsBlob(path);
  return {
    sizeBytes: blob.size,
    readRange: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

async function listPackageFiles(directory: string): Promise<Map<string, SequentialFile>> {
  const mediaDirectory = join(directory, 'media');
  const mediaNames = existsSync(mediaDirectory) ? await readdir(mediaDirectory) : [];
  const files = new Map<string, SequentialFile>();
  for (const relativePath of [PROJECT_FILE_NAME, ...mediaNames.map((name) => `media/${name}`)]) {
    const path = join(directory, relativePath);
    if (!existsSync(path)) continue;
    files.set(relativePath, {
      sizeBytes: (await stat(path)).size,
      copyTo: async (writeChunk) => writeChunk(await readFile(path)),
    });
  }
  return files;
}

/** Opens a package, or a directory that holds an unpacked one. Rejects with a `PackageError`. */
export async function loadProject(path: string): Promise<GamePackage> {
  return (await stat(path)).isDirectory()
    ? openPackageFiles(await listPackageFiles(path))
    : openPackage(await openArchive(path));
}
