import {
  BYTES_PER_MEGABYTE,
  CHUNK_SIZE_BYTES,
  type Project,
  type RandomAccessFile,
  sumFileSizes,
  trackProgress,
  type TransferOptions,
  type WriteChunk,
  writePackage,
} from '@spritefold/core';
import { type CompileProblem, compileProject } from '@spritefold/engine';
import { createGamePage } from '@spritefold/player';

import { createPageFile } from './pageFile';

/** Past this much inline media, a page is too slow to open on a phone. */
export const MAX_INLINE_MEDIA_BYTES = 25 * BYTES_PER_MEGABYTE;

export type ExportFormat = 'package' | 'singlePage';

export interface ExportPlan {
  project: Project;
  /** Every file that `project` uses, by `fileUri`. */
  mediaFiles: ReadonlyMap<string, RandomAccessFile>;
  /** With any of these, neither page exists. */
  problems: readonly CompileProblem[];
  /** The package's `index.html`. */
  packagePage?: RandomAccessFile;
  /** True if `packagePage` loads media by relative URLs that browsers refuse on `file://`. */
  needsWebHost: boolean;
  /** Absent also if the media exceeds `MAX_INLINE_MEDIA_BYTES`. */
  singlePage?: RandomAccessFile;
}

/** Compiles `project` and lays out its pages, without reading any media. */
export function planExport(project: Project, mediaFiles: ExportPlan['mediaFiles']): ExportPlan {
  const game = compileProject(project);
  if (game.problems) return { project, mediaFiles, problems: game.problems, needsWebHost: false };

  const parts = createGamePage(game);
  const effects = project.sounds.filter((sound) => sound.kind === 'effect');
  const preloadedUris = new Set([
    ...game.definition.textureUris,
    ...effects.map((sound) => sound.fileUri),
  ]);
  const preloadedFiles = new Map([...mediaFiles].filter(([uri]) => preloadedUris.has(uri)));
  const needsWebHost = sumFileSizes(preloadedFiles.values()) > MAX_INLINE_MEDIA_BYTES;
  const fitsSinglePage = sumFileSizes(mediaFiles.values()) <= MAX_INLINE_MEDIA_BYTES;

  return {
    project,
    mediaFiles,
    problems: [],
    packagePage: createPageFile(parts, needsWebHost ? new Map() : preloadedFiles),
    needsWebHost,
    singlePage: fitsSinglePage ? createPageFile(parts, mediaFiles) : undefined,
  };
}

/** Returns the user's words for why `plan.singlePage` is absent. */
export function describeMissingSinglePage({ problems }: ExportPlan): string {
  return problems.length > 0
    ? 'Fix the game’s problems to make a web page.'
    : `One page holds up to ${MAX_INLINE_MEDIA_BYTES / BYTES_PER_MEGABYTE} MB of pictures and sounds. This game has more.`;
}

export async function writeExport(
  { project, mediaFiles, packagePage, singlePage }: ExportPlan,
  format: ExportFormat,
  writeChunk: WriteChunk,
  options: TransferOptions = {},
): Promise<void> {
  if (format === 'package') {
    return writePackage({ project, mediaFiles, page: packagePage }, writeChunk, options);
  }
  if (!singlePage) throw new Error('format is singlePage, but plan.singlePage is absent');

  const { sizeBytes } = singlePage;
  const countBytes = trackProgress(sizeBytes, options);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset);
    await writeChunk(await singlePage.readRange(offset, length));
    countBytes(length);
  }
}
