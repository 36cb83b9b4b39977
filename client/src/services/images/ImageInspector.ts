import {
  MAX_FRAME_COUNT,
  MAX_IMAGE_BYTES,
  type Size,
  trackProgress,
  type TransferOptions,
} from '@spritefold/core';

import type { PickedFile } from '../../platform/pickers';
import { sortByFileName } from './fileNames';
import type { ImageCodec } from './ImageCodec';
import {
  type ImageContainer,
  type ImageFileFormat,
  type ImageFileSystem,
  readImageContainer,
} from './imageContainer';
import type { AnimationDecoder } from './PngAnimationDecoder';
import { removeJpegEndMarker } from './removeJpegEndMarker';

/** Allows a 50-megapixel photo. Decoding more, even to reduce it, can exhaust a phone's memory. */
const MAX_DECODED_PIXEL_COUNT = 8192 * 6144;

export type ImageFault = 'unsupportedFormat' | 'damaged' | 'fileTooLarge' | 'tooManyPixels';

/** The size is measured after EXIF rotation. */
interface ImageDetails extends Size {
  format: ImageFileFormat;
  frameCount: number;
}

export type ImageSource = PickedFile & ImageDetails;

export interface RejectedFile {
  name: string;
  fault: ImageFault;
}

export interface Inspection {
  /** In the natural order of their names. */
  sources: ImageSource[];
  rejectedFiles: RejectedFile[];
}

/** Decoding blocks the JavaScript thread, so pending events must run between frames. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** `animation` is at its first frame, which has decoded. */
async function canDecodeFrames(animation: AnimationDecoder, frameCount: number): Promise<boolean> {
  for (let index = 1; index < frameCount; index++) {
    if (animation.decodeNextFrame() < 0) return false;
    await yieldToEventLoop();
  }
  return true;
}

/** Checks that files are intact images, in a supported format and within the limits. */
export class ImageInspector {
  constructor(
    private readonly fileSystem: ImageFileSystem,
    private readonly imageCodec: ImageCodec,
  ) {}

  async inspectFiles(
    files: readonly PickedFile[],
    options: TransferOptions = {},
  ): Promise<Inspection> {
    const inspection: Inspection = { sources: [], rejectedFiles: [] };
    const countFiles = trackProgress(files.length, options);
    for (const file of sortByFileName(files)) {
      const result = await this.inspectFile(file.path);
      if ('fault' in result) inspection.rejectedFiles.push({ name: file.name, ...result });
      else inspection.sources.push({ ...file, ...result });
      countFiles(1);
    }
    return inspection;
  }

  async inspectFile(path: string): Promise<ImageDetails | { fault: ImageFault }> {
    const sizeBytes = await this.fileSystem.getFileSize(path);
    if (sizeBytes === 0) return { fault: 'damaged' };
    if (sizeBytes > MAX_IMAGE_BYTES) return { fault: 'fileTooLarge' };

    const container = await readImageContainer(this.fileSystem, path);
    if (!container) return { fault: 'unsupportedFormat' };
    if (container.isTruncated) return { fault: 'damaged' };

    const size = await this.imageCodec.measureImage(path);
    if (!size) return { fault: 'damaged' };
    if (size.width * size.height > MAX_DECODED_PIXEL_COUNT) return { fault: 'tooManyPixels' };

    if (container.format === 'jpeg' && (await this.hasIncompleteScan(path))) {
      return { fault: 'damaged' };
    }
    const frameCount = await this.countIntactFrames(path, container);
    if (frameCount === undefined) return { fault: 'damaged' };
    return { ...size, format: container.format, frameCount };
  }

  private async hasIncompleteScan(jpegPath: string): Promise<boolean> {
    const bytes = removeJpegEndMarker(await this.fileSystem.readFile(jpegPath));
    return bytes !== undefined && !this.imageCodec.canDecodeBytes(bytes);
  }

  /** Resolves to undefined if a frame is damaged. */
  private async countIntactFrames(
    path: string,
    { format, isInfiniteLoop }: ImageContainer,
  ): Promise<number | undefined> {
    const animation = await this.imageCodec.loadAnimation(path, format);
    if (!animation) return undefined;
    try {
      const frameCount = animation.getFrameCount();
      // The import rejects this `frameCount`, so the frames need not be decoded.
      if (frameCount > MAX_FRAME_COUNT) return frameCount;
      // `decodeNextFrame` also returns -1 for an intact frame on which the animation ends.
      const checkedCount = isInfiniteLoop ? frameCount : frameCount - 1;
      return (await canDecodeFrames(animation, checkedCount)) ? frameCount : undefined;
    } finally {
      animation.dispose();
    }
  }
}
