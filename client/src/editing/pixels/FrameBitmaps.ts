import type { FrameImage } from '@spritefold/core';

import type { ImageCodec } from '../../services/images/ImageCodec';
import type { ProjectFiles } from '../../services/projects/ProjectFiles';
import type { Bitmap } from './bitmap';
import { encodeBitmapAsPng } from './bitmapImages';

/** 16 MB at the largest drawable size. */
const MAX_CACHED_BITMAP_COUNT = 64;

/** Reads and writes frame files. It keeps the recent ones decoded, so that Undo shows at once. */
export class FrameBitmaps {
  /** The least recently used comes first. */
  private readonly bitmapsByUri = new Map<string, Bitmap>();

  constructor(
    private readonly files: ProjectFiles,
    private readonly imageCodec: ImageCodec,
  ) {}

  findCachedBitmap(fileUri: string): Bitmap | undefined {
    const bitmap = this.bitmapsByUri.get(fileUri);
    if (bitmap) this.cacheBitmap(fileUri, bitmap);
    return bitmap;
  }

  async loadBitmap(fileUri: string): Promise<Bitmap> {
    const bitmap = this.findCachedBitmap(fileUri) ?? (await this.decodeFile(fileUri));
    this.cacheBitmap(fileUri, bitmap);
    return bitmap;
  }

  /** Writes a new file. `bitmap` must not change afterwards. */
  async storeBitmap(bitmap: Bitmap): Promise<FrameImage> {
    const fileUri = await this.files.addBytes(encodeBitmapAsPng(bitmap), 'png');
    this.cacheBitmap(fileUri, bitmap);
    return { fileUri, width: bitmap.width, height: bitmap.height };
  }

  private async decodeFile(fileUri: string): Promise<Bitmap> {
    const { width, height, data } = await this.imageCodec.loadPixels(this.files.getPath(fileUri));
    return { width, height, pixels: new Uint32Array(new Uint8Array(data).buffer) };
  }

  private cacheBitmap(fileUri: string, bitmap: Bitmap): void {
    this.bitmapsByUri.delete(fileUri);
    this.bitmapsByUri.set(fileUri, bitmap);
    const [oldestUri] = this.bitmapsByUri.keys();
    if (this.bitmapsByUri.size > MAX_CACHED_BITMAP_COUNT) this.bitmapsByUri.delete(oldestUri);
  }
}
