import type { Project } from '../model';
import { listMediaUris } from '../references';
import { encodeUtf8 } from '../text/utf8';
import { assertProjectMediaSize } from '../validation';
import { createMemoryFile, type RandomAccessFile, sumFileSizes, type WriteChunk } from './files';
import { PROJECT_FILE_NAME } from './projectJson';
import type { TransferOptions } from './transfer';
import { writeZipArchive } from './zipArchive';

export const PAGE_FILE_NAME = 'index.html';

export interface PackageContent {
  project: Project;
  openMediaFile(fileUri: string): Promise<RandomAccessFile>;
  /** The web page that plays the game. Without it the package can only be imported. */
  page?: RandomAccessFile;
}

/** Writes the zip archive of a package to `writeChunk`. */
export async function writePackage(
  { project, openMediaFile, page }: PackageContent,
  writeChunk: WriteChunk,
  options: TransferOptions = {},
): Promise<void> {
  const mediaFiles = new Map<string, RandomAccessFile>();
  for (const uri of listMediaUris(project)) mediaFiles.set(uri, await openMediaFile(uri));
  assertProjectMediaSize(sumFileSizes(mediaFiles.values()));

  const projectFile = createMemoryFile(encodeUtf8(JSON.stringify(project)));
  const files = new Map([[PROJECT_FILE_NAME, projectFile], ...mediaFiles]);
  if (page) files.set(PAGE_FILE_NAME, page);
  await writeZipArchive(files, writeChunk, options);
}
