import { describePackageError, PackageError } from '@spritefold/core';

import { describeError } from '../../stores/feedbackStore';

/** The technical message quotes a value from the file, which can have any length. */
const MAX_DETAIL_LENGTH = 200;

/** Returns the user's words for why the file named `fileName` was not imported. */
export function describeImportError(error: unknown, fileName: string): string {
  if (!(error instanceof PackageError)) return describeError(error);
  if (error.code === 'damagedArchive' && /\.html?$/i.test(fileName)) {
    return 'This file is not a valid game package. A web page can only be played. Import the game’s zip file instead.';
  }
  const message = describePackageError(error);
  // The archive is intact, so someone edited project.json, and needs to know the field at fault.
  const isEditedFile = error.code === 'invalidJson' || error.code === 'invalidProject';
  return isEditedFile ? `${message}\n\n${error.message.slice(0, MAX_DETAIL_LENGTH)}` : message;
}
