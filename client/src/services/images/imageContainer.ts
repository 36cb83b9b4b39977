import type { FileSystem } from '../../platform';

const HEADER_LENGTH = 12;
/** Leaves room for the padding that some encoders put after a GIF's trailer. */
const TAIL_LENGTH = 64;
const GIF_TRAILER = '\0;';
const RIFF_SIZE_OFFSET = 4;
const RIFF_CONTENT_OFFSET = 8;

const SIGNATURES = [
  { format: 'png', pattern: /^\x89PNG/ },
  { format: 'jpeg', pattern: /^\xff\xd8\xff/ },
  { format: 'gif', pattern: /^GIF8/ },
  { format: 'webp', pattern: /^RIFF[^]{4}WEBP/ },
  { format: 'bmp', pattern: /^BM/ },
] as const;

export type ImageFileFormat = (typeof SIGNATURES)[number]['format'];

interface ImageContainer {
  format: ImageFileFormat;
  /** Detected only for GIF and WebP, which a decoder takes for shorter animations when cut. */
  isTruncated: boolean;
}

/** Reads the two ends of a file. Resolves to undefined if its format is not supported. */
export async function readImageContainer(
  fileSystem: FileSystem,
  path: string,
): Promise<ImageContainer | undefined> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes < HEADER_LENGTH) return undefined;
  const header = await fileSystem.readFileRange(path, 0, HEADER_LENGTH);
  const format = SIGNATURES.find(({ pattern }) =>
    pattern.test(String.fromCharCode(...header)),
  )?.format;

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
