import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';

import type { SkiaModule } from './SkiaModule';
import {
  disposeTextures,
  getTextureByteCount,
  getTextureSize,
  loadTextures,
  MAX_TEXTURE_BYTES,
  type MediaDataLoader,
} from './textures';

interface LoadedTexture extends Size {
  textureIndex: number;
}

/** Loads each image when it is first drawn, one at a time, for an editor that shows few of them. */
export class LazyTextures {
  /** By `textureIndex`. It grows as images load. */
  readonly images: SkImage[] = [];
  private readonly texturesByUri = new Map<string, LoadedTexture | undefined>();
  private lastLoad = Promise.resolve();
  private byteCount = 0;
  private isDisposed = false;

  constructor(
    private readonly skia: SkiaModule,
    private readonly loadData: MediaDataLoader,
    private readonly onLoad: () => void,
  ) {}

  /** Returns undefined while the image loads, if it is unreadable, and past the memory limit. */
  findTexture(fileUri: string): LoadedTexture | undefined {
    const texture = this.texturesByUri.get(fileUri);
    if (texture || this.texturesByUri.has(fileUri)) return texture;
    this.texturesByUri.set(fileUri, undefined);
    // Play reports an unreadable image; the editor stays usable without it.
    this.lastLoad = this.lastLoad.then(() => this.loadTexture(fileUri)).catch(() => undefined);
    return undefined;
  }

  /** Resolves once the images requested so far have loaded or failed. */
  waitForLoads(): Promise<void> {
    return this.lastLoad;
  }

  /** Resolves to whether every image of `fileUris` has loaded. */
  async loadAll(fileUris: readonly string[]): Promise<boolean> {
    fileUris.forEach((fileUri) => this.findTexture(fileUri));
    await this.lastLoad;
    return fileUris.every((fileUri) => this.findTexture(fileUri));
  }

  dispose(): void {
    this.isDisposed = true;
    disposeTextures(this.images);
  }

  private async loadTexture(fileUri: string): Promise<void> {
    if (this.isDisposed || this.byteCount >= MAX_TEXTURE_BYTES) return;
    const [image] = await loadTextures(this.skia, [fileUri], this.loadData);
    if (this.isDisposed) {
      image.dispose();
      return;
    }
    const { width, height } = getTextureSize(image);
    this.byteCount += getTextureByteCount(image);
    this.texturesByUri.set(fileUri, { textureIndex: this.images.length, width, height });
    this.images.push(image);
    this.onLoad();
  }
}
