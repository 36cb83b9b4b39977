import { describeValidationError, ValidationError, type ValidationErrorCode } from '../validation';

const INVALID_PACKAGE = 'This file is not a valid game package.';

const PACKAGE_MESSAGES = {
  newerVersion: 'This game was made with a newer version of Spritefold. Update the app to open it.',
  damagedArchive: `${INVALID_PACKAGE} It is damaged, incomplete or not a zip file.`,
  encryptedArchive: `${INVALID_PACKAGE} It is locked with a password.`,
  unsupportedCompression: `${INVALID_PACKAGE} It was zipped with an unusual kind of compression.`,
  tooManyEntries: `${INVALID_PACKAGE} It has more files inside than any game can.`,
  unsafePath: `${INVALID_PACKAGE} It names files outside the package.`,
  missingProject: `${INVALID_PACKAGE} It has no project.json inside.`,
  nestedArchive: `${INVALID_PACKAGE} It has another zip file inside. Unzip it, and import that one.`,
  multipleProjects: `${INVALID_PACKAGE} It has more than one game inside.`,
  invalidEncoding: `${INVALID_PACKAGE} Its project.json must be saved as UTF-8 text.`,
  invalidJson: `${INVALID_PACKAGE} Its project.json is incomplete or is not JSON.`,
  invalidProject: `${INVALID_PACKAGE} Something in its project.json is missing or wrong.`,
  missingMedia: `${INVALID_PACKAGE} A picture or sound is missing.`,
  invalidMedia: `${INVALID_PACKAGE} A picture or sound can’t be opened.`,
  mismatchedImageSize: `${INVALID_PACKAGE} A picture is not the size that the game expects.`,
} as const;

/** The rules whose own message makes sense without a form field beside it. */
const SELF_CONTAINED_CODES: readonly ValidationErrorCode[] = [
  'nameTooLong',
  'tooManyFrames',
  'tooManyInstances',
  'tooManyResources',
  'actionsTooDeep',
  'imageTooLarge',
  'imageFileTooLarge',
  'soundTooLarge',
  'mediaTooLarge',
  'resourceTooLarge',
  'settingsTooLarge',
  'instanceTooLarge',
  'projectTooLarge',
  'invalidGameFps',
  'invalidAnimationFps',
  'invalidRoomSize',
  'invalidViewSize',
  'parentCycle',
  'unknownAction',
];

export type PackageErrorCode = keyof typeof PACKAGE_MESSAGES;

/** A package was refused. `message` is technical; see `describePackageError`. */
export class PackageError extends Error {
  readonly code: PackageErrorCode;
  /** The media file at fault, if there is one. */
  readonly fileUri: string | undefined;

  constructor(
    code: PackageErrorCode,
    message: string,
    details: { cause?: unknown; fileUri?: string } = {},
  ) {
    super(message);
    this.name = 'PackageError';
    this.code = code;
    this.cause = details.cause;
    this.fileUri = details.fileUri;
  }
}

/** Returns the sentences to show the user. */
export function describePackageError({ code, cause, fileUri }: PackageError): string {
  if (cause instanceof ValidationError && SELF_CONTAINED_CODES.includes(cause.code)) {
    return `${INVALID_PACKAGE} ${describeValidationError(cause)}`;
  }
  return fileUri ? `${PACKAGE_MESSAGES[code]} (${fileUri})` : PACKAGE_MESSAGES[code];
}

/** Runs a check of a package's content, and turns its `ValidationError` into a `PackageError`. */
export function checkPackageContent<Result>(check: () => Result): Result {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new PackageError('invalidProject', error.message, { cause: error });
  }
}
