import { buf as computeCrc32 } from 'crc-32';

export const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

// A chunk is the length of its data, its type, its data, and a checksum of the type and data.
const TYPE_OFFSET = 4;
export const CHUNK_HEADER_LENGTH = 8;
const CHECKSUM_LENGTH = 4;

export interface PngChunk {
  type: string;
  data: Uint8Array;
}

export function createDataView({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

function getChunkLength(dataLength: number): number {
  return CHUNK_HEADER_LENGTH + dataLength + CHECKSUM_LENGTH;
}

/** `bytes` starts with a chunk, and holds at least its header. */
export function parseChunkHeader(bytes: Uint8Array): { type: string; chunkLength: number } {
  return {
    type: String.fromCharCode(...bytes.subarray(TYPE_OFFSET, CHUNK_HEADER_LENGTH)),
    chunkLength: getChunkLength(createDataView(bytes).getUint32(0)),
  };
}

/** Returns the chunks before IEND; undefined if `file` is truncated or a checksum is wrong. */
export function parsePngChunks(file: Uint8Array): PngChunk[] | undefined {
  const chunks: PngChunk[] = [];
  let bytes = file.subarray(PNG_SIGNATURE.length);
  while (bytes.length >= CHUNK_HEADER_LENGTH) {
    const { type, chunkLength } = parseChunkHeader(bytes);
    if (type === 'IEND') return chunks;
    if (chunkLength > bytes.length) return undefined;
    const checksumOffset = chunkLength - CHECKSUM_LENGTH;
    const checksum = computeCrc32(bytes.subarray(TYPE_OFFSET, checksumOffset));
    if (checksum !== createDataView(bytes).getInt32(checksumOffset)) return undefined;
    chunks.push({ type, data: bytes.subarray(CHUNK_HEADER_LENGTH, checksumOffset) });
    bytes = bytes.subarray(chunkLength);
  }
  return undefined;
}

/** Returns a PNG file of `contentChunks` and IEND. */
export function encodePngChunks(contentChunks: readonly PngChunk[]): Uint8Array {
  const chunks = [...contentChunks, { type: 'IEND', data: new Uint8Array() }];
  const file = new Uint8Array(
    chunks.reduce((sum, { data }) => sum + getChunkLength(data.length), PNG_SIGNATURE.length),
  );
  file.set(PNG_SIGNATURE);
  let bytes = file.subarray(PNG_SIGNATURE.length);
  for (const { type, data } of chunks) {
    const view = createDataView(bytes);
    const checksumOffset = CHUNK_HEADER_LENGTH + data.length;
    view.setUint32(0, data.length);
    bytes.set(
      Array.from(type, (character) => character.charCodeAt(0)),
      TYPE_OFFSET,
    );
    bytes.set(data, CHUNK_HEADER_LENGTH);
    view.setInt32(checksumOffset, computeCrc32(bytes.subarray(TYPE_OFFSET, checksumOffset)));
    bytes = bytes.subarray(getChunkLength(data.length));
  }
  return file;
}
