import { ImageCodec } from '@spritefold/client/src/services/images/ImageCodec';
import type { ImageFileSystem } from '@spritefold/client/src/services/images/imageContainer';
import { ImageInspector } from '@spritefold/client/src/services/images/ImageInspector';
import { type GamePackage, readAllBytes, type Size, verifyPackageMedia } from '@spritefold/core';
import { parseBuffer } from 'music-metadata';

import { loadHeadlessSkia } from './headlessSkia';

export async function readMediaFile(
  { mediaFiles }: GamePackage,
  fileUri: string,
): Promise<Uint8Array> {
  const file = mediaFiles.get(fileUri);
  if (!file) throw new Error(`fileUri ${fileUri} is not in the package`);
  return readAllBytes(file);
}

/** Returns a file system in which every path holds `bytes`. */
function createSingleFileSystem(bytes: Uint8Array): ImageFileSystem {
  return {
    hasEntry: async () => true,
    getFileSize: async () => bytes.length,
    getFileUrl: async () => `data:;base64,${Buffer.from(bytes).toString('base64')}`,
    readFile: async () => bytes,
    readFileRange: async (_path, offset, length) => bytes.subarray(offset, offset + length),
  };
}

async function measureImage(gamePackage: GamePackage, fileUri: string): Promise<Size | undefined> {
  const fileSystem = createSingleFileSystem(await readMediaFile(gamePackage, fileUri));
  const imageCodec = new ImageCodec(await loadHeadlessSkia(), fileSystem);
  const result = await new ImageInspector(fileSystem, imageCodec).inspectFile(fileUri);
  return 'fault' in result ? undefined : result;
}

/** Node has no audio decoder, so this parses the file's structure and not its samples. */
async function hasAudio(gamePackage: GamePackage, fileUri: string): Promise<boolean> {
  const bytes = await readMediaFile(gamePackage, fileUri);
  return parseBuffer(bytes, { path: fileUri }, { duration: true, skipCovers: true }).then(
    ({ format }) => Boolean(format.duration),
    () => false,
  );
}

/** Checks the media as the app's import does. Rejects with a `PackageError`. */
export function verifyMedia(gamePackage: GamePackage): Promise<void> {
  return verifyPackageMedia(gamePackage.project, {
    measureImage: (fileUri) => measureImage(gamePackage, fileUri),
    isSoundPlayable: (fileUri) => hasAudio(gamePackage, fileUri),
  });
}
