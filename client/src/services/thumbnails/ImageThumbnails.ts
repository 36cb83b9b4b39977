import type { Size } from '@spritefold/core';
import createLimiter from 'p-limit';

import type { FileSystem } from '../../platform';
import { getTextureSize } from '../../rendering';
import type { ImageCodec } from '../images/ImageCodec';
import type { ThumbnailFiles } from './ThumbnailFiles';

/** The longer side, in pixels, of the largest picture in a list on a dense screen. */
const THUMBNAIL_SIZE = 256;

/** Returns the size at which an image view needs no further enlarging; undefined if it has it. */
function getEnlargedSize({ width, height }: Size): Size | undefined {
  const scale = Math.ceil(THUMBNAIL_SIZE / Math.max(width, height));
  return scale > 1 ? { width: width * scale, height: height * scale } : undefined;
}

/** Image views blur what they enlarge, so lists show small images through enlarged copies. */
export class ImageThumbnails {
  private readonly urlsByPath = new Map<string, Promise<string>>();
  private readonly runLimited = createLimiter(2);

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly thumbnailFiles: ThumbnailFiles,
    private readonly imageCodec: ImageCodec,
  ) {}

  /** Media files are immutable, so `imagePath` identifies its thumbnail. */
  getUrl(imagePath: string): Promise<string> {
    let url = this.urlsByPath.get(imagePath);
    if (!url) {
      url = this.runLimited(() => this.createThumbnail(imagePath));
      this.urlsByPath.set(imagePath, url);
      url.catch(() => this.urlsByPath.delete(imagePath));
    }
    return url;
  }

  private createThumbnail(imagePath: string): Promise<string> {
    return this.imageCodec.runWithImage(imagePath, (image) => {
      const size = getEnlargedSize(getTextureSize(image));
      if (!size) return this.fileSystem.getFileUrl(imagePath);
      return this.thumbnailFiles.storePng(this.imageCodec.encodeResized(image, size));
    });
  }
}
