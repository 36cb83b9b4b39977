import {
  createMemoryFile,
  FORMAT_VERSION,
  type GamePackage,
  MAX_CATALOG_PACKAGE_BYTES,
  type RandomAccessFile,
  readAllBytes,
  writePackage,
} from '@spritefold/core';
import type { PublishedCatalogItem } from '@spritefold/server/publishing';

import { loadProject } from '../game/loadProject';
import type { CatalogEntry } from './catalogFile';
import { renderCover } from './renderCover';

/** Leaves out the web page, which the app does not read and generates again on export. */
async function buildPackageFile(gamePackage: GamePackage): Promise<Buffer> {
  const mediaFiles = new Map<string, RandomAccessFile>();
  for (const [fileUri, file] of gamePackage.mediaFiles) {
    mediaFiles.set(fileUri, createMemoryFile(await readAllBytes(file)));
  }
  const chunks: Buffer[] = [];
  await writePackage({ project: gamePackage.project, mediaFiles }, (chunk) => {
    chunks.push(Buffer.from(chunk));
  });
  return Buffer.concat(chunks);
}

/** Rejects if the project does not load, compile and run, or is too large to download. */
export async function buildCatalogItem(
  entry: CatalogEntry,
  projectDirectory: string,
): Promise<PublishedCatalogItem> {
  const gamePackage = await loadProject(projectDirectory);
  const packageFile = await buildPackageFile(gamePackage);
  if (packageFile.length > MAX_CATALOG_PACKAGE_BYTES) {
    throw new Error(
      `sizeBytes ${packageFile.length} exceeds MAX_CATALOG_PACKAGE_BYTES ${MAX_CATALOG_PACKAGE_BYTES}`,
    );
  }
  return {
    id: entry.id,
    title: gamePackage.project.name,
    level: entry.level,
    kind: entry.kind,
    sizeBytes: packageFile.length,
    packageKey: `${entry.id}-${FORMAT_VERSION}`,
    packageFile,
    coverImage: await renderCover(gamePackage, entry),
  };
}
