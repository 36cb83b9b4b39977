import { isInt, isPositive, matches } from 'class-validator';

import {
  type FrameRef,
  MAX_FRAME_COUNT,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIZE,
  MAX_PROJECT_MEDIA_BYTES,
  MAX_SOUND_BYTES,
  type Size,
} from '../model';
import { ValidationError } from './ValidationError';
import { assertWithinLimit, formatValue, MEDIA_URI_PATTERN } from './values';

export function assertImageSize({ width, height }: Size): void {
  if (![width, height].every((length) => isInt(length) && isPositive(length))) {
    throw new ValidationError(
      'invalidData',
      `image size ${formatValue(width)} × ${formatValue(height)} is not two positive integers`,
    );
  }
  assertWithinLimit('imageTooLarge', 'image width', width, MAX_IMAGE_SIZE);
  assertWithinLimit('imageTooLarge', 'image height', height, MAX_IMAGE_SIZE);
}

export function assertImageFileSize(sizeBytes: number): void {
  assertWithinLimit('imageFileTooLarge', 'image sizeBytes', sizeBytes, MAX_IMAGE_BYTES);
}

export function assertFrameCount(frameCount: number): void {
  assertWithinLimit('tooManyFrames', 'frameCount', frameCount, MAX_FRAME_COUNT);
}

export function assertSoundFileSize(sizeBytes: number): void {
  assertWithinLimit('soundTooLarge', 'sound sizeBytes', sizeBytes, MAX_SOUND_BYTES);
}

/** `sizeBytes` is the total of a project's media files. */
export function assertProjectMediaSize(sizeBytes: number): void {
  assertWithinLimit('mediaTooLarge', 'media sizeBytes', sizeBytes, MAX_PROJECT_MEDIA_BYTES);
}

export function assertValidFrames(frames: readonly FrameRef[]): void {
  assertFrameCount(frames.length);
  frames.forEach((frame, index) => {
    assertImageSize(frame);
    if (!matches(frame.fileUri, MEDIA_URI_PATTERN)) {
      throw new ValidationError(
        'invalidData',
        `fileUri ${formatValue(frame.fileUri)} does not match ${MEDIA_URI_PATTERN}`,
      );
    }
    if (frame.order !== index) {
      throw new ValidationError('invalidData', `frame at index ${index} has order ${frame.order}`);
    }
  });
}
