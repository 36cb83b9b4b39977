import type { FileSystem } from '../../platform/fileSystem';
import { CHUNK_HEADER_LENGTH, parseChunkHeader, PNG_SIGNATURE } from './pngChunks';

const HEADER_LENGTH = 12;
/** Allows for the padding that some encoders put after a GIF's trailer. */
const TAIL_LENGTH = 64;
const GIF_TRAILER = '\0;';
const RIFF_SIZE_OFFSET = 4;
const RIFF_CONTENT_OFFSET = 8;
/** Bounds the reads for the metadata that precedes a PNG's pixels. */
const MAX_METADATA_CHUNK_COUNT = 256;

const SIGNATURES = [
  { format: 'png', pattern: /^\x89PNG/ },
  { format: 'jpeg', pattern: /^\xff\xd8\xff/ },
  { format: 'gif', pattern: /^GIF8/ },
  { format: 'webp', pattern: /^RIFF[^]{4}WEBP/ },
  { format: 'bmp', pattern: /^BM/ },
] as const;

export type ImageFileFormat = (typeof SIGNATURES)[number]['format'] | 'apng';

export type ImageFileSystem = Pick<
  FileSystem,
  'hasEntry' | 'getFileSize' | 'getFileUrl' | 'readFile' | 'readFileRange'
>;

interface ImageContainer {
  format: ImageFileFormat;
  /** Detected only for GIF and WebP, which a decoder takes for shorter animations when truncated. */
  isTruncated: boolean;
}

/** Looks for the animation control chunk, which precedes the pixels. */
async function isAnimatedPng(
  fileSystem: ImageFileSystem,
  path: string,
  sizeBytes: number,
): Promise<boolean> {
  let offset = PNG_SIGNATURE.length;
  for (let chunkIndex = 0; chunkIndex < MAX_METADATA_CHUNK_COUNT; chunkIndex++) {
    if (offset + CHUNK_HEADER_LENGTH > sizeBytes) return false;
    const header = await fileSystem.readFileRange(path, offset, CHUNK_HEADER_LENGTH);
    const { type, chunkLength } = parseChunkHeader(header);
    if (type === 'acTL') return true;
    if (type === 'IDAT') return false;
    offset += chunkLength;
  }
  return false;
}

/** Reads no pixel data. Resolves to undefined if the file's format is not supported. */
export async function readImageContainer(
  fileSystem: ImageFileSystem,
  path: string,
): Promise<ImageContainer | undefined> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes < HEADER_LENGTH) return undefined;
  const header = await fileSystem.readFileRange(path, 0, HEADER_LENGTH);
  const format = SIGNATURES.find(({ pattern }) =>
    pattern.test(String.fromCharCode(...header)),
  )?.format;

  if (format === 'png' && (await isAnimatedPng(fileSystem, path, sizeBytes))) {
    return { format: 'apng', isTruncated: false };
  }
  if (format === 'gif') {
    const tailLength = Math.min(TAIL_LENGTH, sizeBytes);
    const tail = await fileSystem.readFileRange(path, sizeBytes - tailLength, tailLength);
    return { format, isTruncated: !String.fromCharCode(...tail).includes(GIF_TRAILER) };
  }
  if (format === 'webp') {
    const headerView = new DataView(header.buffer, header.byteOffset);
    const declaredSize = RIFF_CONTENT_OFFSET + headerView.getUint32(RIFF_SIZE_OFFSET, true);
    return { format, isTruncated: sizeBytes < declaredSize };
  }
  return format && { format, isTruncated: false };
}
