import { isInt } from 'class-validator';

import { FORMAT_VERSION, type Project } from '../model';
import { decodeUtf8 } from '../text/utf8';
import { assertValidProject } from '../validation';
import { assertProjectJsonSize } from '../validation/jsonSize';
import { normalizeProject } from './normalizeProject';
import { checkPackageContent, PackageError } from './PackageError';

export const PROJECT_FILE_NAME = 'project.json';

/** The result has not been checked against its type. */
function parseJson(bytes: Uint8Array): Project | null {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch (error) {
    const code = error instanceof SyntaxError ? 'invalidJson' : 'invalidEncoding';
    throw new PackageError(code, `${PROJECT_FILE_NAME}: ${String(error)}`, { cause: error });
  }
}

/**
 * Parses the content of a `project.json`, fills in its defaults and validates it.
 * Throws a `PackageError` if it is not a valid project of a version that this release reads.
 */
export function readProjectJson(bytes: Uint8Array): Project {
  checkPackageContent(() => assertProjectJsonSize(bytes.length));
  const source = parseJson(bytes);
  if (!source || !isInt(source.formatVersion) || source.formatVersion < 1) {
    throw new PackageError('invalidProject', 'formatVersion is not a positive integer');
  }
  if (source.formatVersion > FORMAT_VERSION) {
    throw new PackageError(
      'newerVersion',
      `formatVersion ${source.formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  return checkPackageContent(() => {
    const project = normalizeProject(source);
    assertValidProject(project);
    return project;
  });
}
