import { createMemoryFile, encodeUtf8, type RandomAccessFile } from '@spritefold/core';
import type { PagePart } from '@spritefold/player';

import { concatenateFiles, createBase64File } from './derivedFiles';

const MIME_TYPES_BY_EXTENSION = new Map([
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['wav', 'audio/wav'],
  ['mp3', 'audio/mpeg'],
  ['m4a', 'audio/mp4'],
  ['aac', 'audio/aac'],
  ['ogg', 'audio/ogg'],
  ['flac', 'audio/flac'],
]);

function getMimeType(fileUri: string): string {
  const extension = fileUri.slice(fileUri.lastIndexOf('.') + 1).toLowerCase();
  return MIME_TYPES_BY_EXTENSION.get(extension) ?? 'application/octet-stream';
}

function createTextFile(text: string): RandomAccessFile {
  return createMemoryFile(encodeUtf8(text));
}

/**
 * Returns a game's page, which is assembled as it is read. `inlineFiles`, keyed by `fileUri`,
 * become data URLs, and all other media relative URLs.
 */
export function createPageFile(
  parts: readonly PagePart[],
  inlineFiles: ReadonlyMap<string, RandomAccessFile>,
): RandomAccessFile {
  const files = parts.flatMap((part) => {
    if (part.kind === 'text') return [createTextFile(part.text)];
    const file = inlineFiles.get(part.fileUri);
    if (!file) return [createTextFile(encodeURI(part.fileUri))];
    return [createTextFile(`data:${getMimeType(part.fileUri)};base64,`), createBase64File(file)];
  });
  return concatenateFiles(files);
}
