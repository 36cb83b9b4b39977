import type { DirectoryEntry, FileSystem } from '../../platform';

async function removeIfExists(fileSystem: FileSystem, path: string): Promise<void> {
  if (await fileSystem.hasEntry(path)) await fileSystem.removeEntry(path);
}

/** Lists a directory, treating a missing one as empty. */
export async function listIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<DirectoryEntry[]> {
  return (await fileSystem.hasEntry(path)) ? fileSystem.listDirectory(path) : [];
}

/**
 * Removes a file or directory that nothing refers to. A failure is not reported, because the
 * caller's own work is complete and the next start-up or project opening repeats the removal.
 */
export async function discardEntry(fileSystem: FileSystem, path: string): Promise<void> {
  await removeIfExists(fileSystem, path).catch(() => undefined);
}
