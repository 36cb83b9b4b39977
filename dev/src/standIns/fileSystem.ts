import type { DirectoryEntry, FileSystem } from '@spritefold/client/src/platform';

import { getHostWindow } from '../previewWindow';

function splitPath(path: string): { directoryPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directoryPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function openFile(path: string, create = false): Promise<FileSystemFileHandle> {
  const { directoryPath, name } = splitPath(path);
  return (await openDirectory(directoryPath)).getFileHandle(name, { create });
}

async function readBlob(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

export function assertStorageAvailable(): void {
  if (getHostWindow().isStorageFull) throw new Error('storage is full (simulated)');
}

/** Writes `content` at `position`. Position 0 replaces the file. */
export async function writeBlob(path: string, content: Blob, position = 0): Promise<void> {
  assertStorageAvailable();
  const file = await openFile(path, true);
  const stream = await file.createWritable({ keepExistingData: position > 0 });
  await stream.write({ type: 'write', position, data: content });
  await stream.close();
}

async function hasEntry(path: string): Promise<boolean> {
  const results = await Promise.allSettled([openFile(path), openDirectory(path)]);
  return results.some((result) => result.status === 'fulfilled');
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for await (const handle of (await openDirectory(path)).values()) {
    const sizeBytes = handle.kind === 'file' ? (await handle.getFile()).size : 0;
    entries.push({ name: handle.name, isDirectory: handle.kind === 'directory', sizeBytes });
  }
  return entries;
}

async function removeEntry(path: string): Promise<void> {
  const { directoryPath, name } = splitPath(path);
  await (await openDirectory(directoryPath)).removeEntry(name, { recursive: true });
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (await hasEntry(destinationPath)) throw new Error(`destinationPath ${destinationPath} exists`);
  await writeBlob(destinationPath, await readBlob(sourcePath));
}

async function getFileSize(path: string): Promise<number> {
  return (await readBlob(path)).size;
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Stores files in the browser's origin private file system. */
export const fileSystem: FileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/caches',
  hasEntry,
  listDirectory,
  removeEntry,
  copyFile,
  getFileSize,
  createDirectory: async (path) => {
    await openDirectory(path, true);
  },
  getFileUrl: async (path) => {
    // A copy: the URL of a stored file stops working once the file is removed, even mid-load.
    const content = await (await readBlob(path)).arrayBuffer();
    return URL.createObjectURL(new Blob([content]));
  },
  readFile: async (path) => readBytes(await readBlob(path)),
  readFileRange: async (path, offset, length) =>
    readBytes((await readBlob(path)).slice(offset, offset + length)),
  writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
  appendFile: async (path, bytes) => {
    const position = (await hasEntry(path)) ? await getFileSize(path) : 0;
    await writeBlob(path, new Blob([bytes.slice()]), position);
  },
  moveFile: async (sourcePath, destinationPath) => {
    await copyFile(sourcePath, destinationPath);
    await removeEntry(sourcePath);
  },
};
