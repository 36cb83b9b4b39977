import type { SkData, SkImage } from '@shopify/react-native-skia';
import { BYTES_PER_MEGABYTE, type Size } from '@spritefold/core';

import type { FileSystem } from '../platform/fileSystem';
import { decodeImage, loadFileData } from './imageDecoding';
import type { SkiaModule } from './SkiaModule';

const BYTES_PER_PIXEL = 4;

/** Six images of the largest size. Beyond this, phones with little memory kill the app. */
export const MAX_TEXTURE_BYTES = 384 * BYTES_PER_MEGABYTE;

/** Resolves to the content of a media file. The caller disposes of it. */
export type MediaDataLoader = (fileUri: string) => Promise<SkData>;

export class TextureError extends Error {
  constructor(
    readonly code: 'unreadableImage' | 'textureMemoryExceeded',
    readonly fileUri: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'TextureError';
  }
}

export function createMediaDataLoader(
  skia: SkiaModule,
  fileSystem: FileSystem,
  projectDirectory: string,
): MediaDataLoader {
  return (fileUri) => loadFileData(skia, fileSystem, `${projectDirectory}/${fileUri}`);
}

async function loadTexture(
  skia: SkiaModule,
  fileUri: string,
  loadData: MediaDataLoader,
): Promise<SkImage> {
  const data = await loadData(fileUri).catch((cause: unknown) => {
    throw new TextureError('unreadableImage', fileUri, `Reading ${fileUri} failed`, { cause });
  });
  const image = decodeImage(skia, data);
  data.dispose();
  if (!image) throw new TextureError('unreadableImage', fileUri, `Decoding ${fileUri} failed`);
  return image;
}

export function getTextureSize(texture: SkImage): Size {
  return { width: texture.width(), height: texture.height() };
}

export function getTextureByteCount(texture: SkImage): number {
  return texture.width() * texture.height() * BYTES_PER_PIXEL;
}

export function disposeTextures(textures: readonly SkImage[]): void {
  textures.forEach((texture) => texture.dispose());
}

/**
 * Resolves to an image for each of `fileUris`, which the caller passes to `disposeTextures`.
 * Rejects with a `TextureError`, or with what `onProgress` throws, and then keeps nothing.
 */
export async function loadTextures(
  skia: SkiaModule,
  fileUris: readonly string[],
  loadData: MediaDataLoader,
  onProgress?: (loadedCount: number) => void,
): Promise<SkImage[]> {
  const textures: SkImage[] = [];
  let byteCount = 0;
  try {
    for (const fileUri of fileUris) {
      const texture = await loadTexture(skia, fileUri, loadData);
      textures.push(texture);
      byteCount += getTextureByteCount(texture);
      if (byteCount > MAX_TEXTURE_BYTES) {
        const message = `byteCount ${byteCount} exceeds MAX_TEXTURE_BYTES ${MAX_TEXTURE_BYTES}`;
        throw new TextureError('textureMemoryExceeded', fileUri, message);
      }
      onProgress?.(textures.length);
    }
  } catch (error) {
    disposeTextures(textures);
    throw error;
  }
  return textures;
}
