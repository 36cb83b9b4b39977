import { VALIDATION_MESSAGES } from '@spritefold/core';

import type { ImageFault, Inspection } from '../../services/images/ImageInspector';
import type { DialogRequest } from '../../stores/feedbackStore';
import { formatCount } from '../../text/formatting';

export const PHOTO_ACCESS_DIALOG: DialogRequest = {
  icon: 'image-lock-outline',
  title: 'Allow access to your photos',
  message:
    'Spritefold isn’t allowed to open your photo library. Turn on access in Settings, or use the starter library.',
  cancelLabel: 'Not now',
  confirmLabel: 'Open settings',
};

const FAULT_MESSAGES: Record<ImageFault, { cause: string; advice: string }> = {
  damaged: { cause: 'is damaged', advice: 'Try again with a fresh copy.' },
  unsupportedFormat: {
    cause: 'is damaged, or isn’t a picture that Spritefold can read',
    advice: 'PNG, JPEG, GIF, WebP and BMP pictures work.',
  },
  fileTooLarge: { cause: 'is too large', advice: VALIDATION_MESSAGES.imageFileTooLarge },
  tooManyPixels: { cause: 'is too large', advice: VALIDATION_MESSAGES.imageTooLarge },
};

/** More would push the advice out of view. */
const MAX_NAMED_FILE_COUNT = 3;

/** Names the first rejected files with their causes, then says what to do about them. */
export function describeRejectedFiles({ sources, rejectedFiles }: Inspection): DialogRequest {
  const causes = rejectedFiles
    .slice(0, MAX_NAMED_FILE_COUNT)
    .map(({ name, fault }) => `“${name}” ${FAULT_MESSAGES[fault].cause}.`);
  const unnamedCount = rejectedFiles.length - causes.length;
  if (unnamedCount > 0) causes.push(`${unnamedCount} more can’t be used either.`);
  const advice = new Set(rejectedFiles.map(({ fault }) => FAULT_MESSAGES[fault].advice));
  const pickedCount = sources.length + rejectedFiles.length;
  const isPartial = sources.length > 0;
  return {
    icon: 'image-broken-variant',
    iconColor: isPartial ? 'warning' : 'error',
    title: isPartial
      ? `${sources.length} of ${formatCount(pickedCount, 'picture')} added`
      : 'Nothing was added',
    message: `${causes.join('\n')}\n\n${[...advice].join(' ')}`,
    confirmLabel: 'OK',
  };
}
