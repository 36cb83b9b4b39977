import type { Project } from '../model';
import { listImageUris, listMediaUris } from '../references';
import { assertImageFileSize, assertProjectMediaSize, assertSoundFileSize } from '../validation';
import { assertProjectJsonSize } from '../validation/jsonSize';
import { type RandomAccessFile, readAllBytes, type SequentialFile, sumFileSizes } from './files';
import { checkPackageContent, PackageError } from './PackageError';
import { PROJECT_FILE_NAME, readProjectJson } from './projectJson';
import type { TransferOptions } from './transfer';
import { listZipFiles } from './zipArchive';

export interface GamePackage {
  project: Project;
  /** The files that `project` uses, by `fileUri`. They are within the limits, and still unread. */
  mediaFiles: ReadonlyMap<string, SequentialFile>;
}

type FilesByPath = ReadonlyMap<string, SequentialFile>;

/** Returns the directory of the outermost project file: `''`, or a path that ends with a slash. */
function findRootDirectory(files: FilesByPath): string {
  const [outermost, next] = [...files.keys()]
    .filter((path) => `/${path}`.endsWith(`/${PROJECT_FILE_NAME}`))
    .map((path) => ({ path, depth: path.split('/').length }))
    .sort((first, second) => first.depth - second.depth);
  if (next && next.depth === outermost.depth) {
    throw new PackageError('multipleProjects', `both "${outermost.path}" and "${next.path}" exist`);
  }
  return outermost?.path.slice(0, -PROJECT_FILE_NAME.length) ?? '';
}

function createMissingProjectError(files: FilesByPath): PackageError {
  const hasArchive = [...files.keys()].some((path) => /\.zip$/i.test(path));
  const code = hasArchive ? 'nestedArchive' : 'missingProject';
  return new PackageError(code, `${PROJECT_FILE_NAME} does not exist`);
}

function findMediaFiles(project: Project, files: FilesByPath, rootDirectory: string): FilesByPath {
  function requireFile(fileUri: string): SequentialFile {
    const file = files.get(rootDirectory + fileUri);
    if (!file) throw new PackageError('missingMedia', `"${fileUri}" does not exist`, { fileUri });
    return file;
  }

  const mediaFiles = new Map(listMediaUris(project).map((uri) => [uri, requireFile(uri)]));
  checkPackageContent(() => {
    for (const { fileUri } of project.sounds) assertSoundFileSize(requireFile(fileUri).sizeBytes);
    for (const uri of listImageUris(project)) assertImageFileSize(requireFile(uri).sizeBytes);
    assertProjectMediaSize(sumFileSizes(mediaFiles.values()));
  });
  return mediaFiles;
}

/** Like `openPackage`, for a package that is already unpacked. Paths are separated by `/`. */
export async function openPackageFiles(
  files: FilesByPath,
  options: TransferOptions = {},
): Promise<GamePackage> {
  const rootDirectory = findRootDirectory(files);
  const projectFile = files.get(rootDirectory + PROJECT_FILE_NAME);
  if (!projectFile) throw createMissingProjectError(files);
  checkPackageContent(() => assertProjectJsonSize(projectFile.sizeBytes));
  const project = readProjectJson(await readAllBytes(projectFile, options));
  return { project, mediaFiles: findMediaFiles(project, files, rootDirectory) };
}

/**
 * Reads and validates the project in a zip archive, at its root or inside a directory. Files that
 * the project does not use are never read. Rejects with a `PackageError`.
 */
export async function openPackage(
  archive: RandomAccessFile,
  options: TransferOptions = {},
): Promise<GamePackage> {
  return openPackageFiles(await listZipFiles(archive), options);
}
