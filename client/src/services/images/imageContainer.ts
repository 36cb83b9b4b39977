import type { FileSystem } from '../../platform/fileSystem';
import { CHUNK_HEADER_LENGTH, parseChunkHeader, PNG_SIGNATURE } from './pngChunks';

/** Includes a GIF's loop count, which follows a palette of up to 768 bytes. */
const HEADER_LENGTH = 1024;
/** Allows for the padding that some encoders put after a GIF's trailer. */
const TAIL_LENGTH = 64;
const GIF_TRAILER = '\0;';
/** The application extension, with a loop count of 0. */
const GIF_INFINITE_LOOP = 'NETSCAPE2.0\x03\x01\0\0';
/** The animation chunk: its length, a colour and a loop count of 0. */
const WEBP_INFINITE_LOOP_PATTERN = /ANIM[^]{8}\0\0/;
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

export interface ImageContainer {
  format: ImageFileFormat;
  /** Detected only for GIF and WebP, which a decoder takes for shorter animations when truncated. */
  isTruncated?: boolean;
  /** Detected only for GIF and WebP. */
  isInfiniteLoop?: boolean;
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

/** Resolves to undefined if the format of the non-empty file at `path` is not supported. */
export async function readImageContainer(
  fileSystem: ImageFileSystem,
  path: string,
): Promise<ImageContainer | undefined> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const header = await fileSystem.readFileRange(path, 0, Math.min(HEADER_LENGTH, sizeBytes));
  const headerText = String.fromCharCode(...header);
  const format = SIGNATURES.find(({ pattern }) => pattern.test(headerText))?.format;

  if (format === 'png' && (await isAnimatedPng(fileSystem, path, sizeBytes))) {
    return { format: 'apng' };
  }
  if (format === 'gif') {
    const tailLength = Math.min(TAIL_LENGTH, sizeBytes);
    const tail = await fileSystem.readFileRange(path, sizeBytes - tailLength, tailLength);
    return {
      format,
      isTruncated: !String.fromCharCode(...tail).includes(GIF_TRAILER),
      isInfiniteLoop: headerText.includes(GIF_INFINITE_LOOP),
    };
  }
  if (format === 'webp') {
    const headerView = new DataView(header.buffer, header.byteOffset);
    return {
      format,
      isTruncated: sizeBytes < RIFF_CONTENT_OFFSET + headerView.getUint32(RIFF_SIZE_OFFSET, true),
      isInfiniteLoop: WEBP_INFINITE_LOOP_PATTERN.test(headerText),
    };
  }
  return format && { format };
}
