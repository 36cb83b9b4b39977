import type { Project } from '../model';
import { encodeUtf8 } from '../text/utf8';
import { assertProjectMediaSize } from '../validation';
import { createMemoryFile, type RandomAccessFile, sumFileSizes, type WriteChunk } from './files';
import { PROJECT_FILE_NAME } from './projectJson';
import type { TransferOptions } from './transfer';
import { writeZipArchive } from './zipArchive';

const PAGE_FILE_NAME = 'index.html';

export interface PackageContent {
  project: Project;
  /** Every file that `project` uses, by `fileUri`. */
  mediaFiles: ReadonlyMap<string, RandomAccessFile>;
  /** The web page that plays the game. Without it the package can only be imported. */
  page?: RandomAccessFile;
}

/** Writes the zip archive of a package to `writeChunk`. */
export async function writePackage(
  { project, mediaFiles, page }: PackageContent,
  writeChunk: WriteChunk,
  options: TransferOptions = {},
): Promise<void> {
  assertProjectMediaSize(sumFileSizes(mediaFiles.values()));
  const projectFile = createMemoryFile(encodeUtf8(JSON.stringify(project)));
  const files = new Map([[PROJECT_FILE_NAME, projectFile], ...mediaFiles]);
  if (page) files.set(PAGE_FILE_NAME, page);
  await writeZipArchive(files, writeChunk, options);
}
