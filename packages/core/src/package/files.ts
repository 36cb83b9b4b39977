import { trackProgress, type TransferOptions } from './transfer';

/** Small enough that the interface stays responsive between two chunks. */
export const CHUNK_SIZE_BYTES = 256 * 1024;

/** Receives a file's bytes in order. The next chunk waits for the returned promise. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void> | void;

export interface RandomAccessFile {
  sizeBytes: number;
  /** `length` is positive, and `offset + length` never exceeds `sizeBytes`. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface SequentialFile {
  sizeBytes: number;
  /** Passes exactly `sizeBytes` bytes to `writeChunk`, or rejects. */
  copyTo(writeChunk: WriteChunk): Promise<void>;
}

export function createMemoryFile(bytes: Uint8Array): RandomAccessFile {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function readAllBytes(
  file: SequentialFile,
  options: TransferOptions = {},
): Promise<Uint8Array> {
  const countBytes = trackProgress(file.sizeBytes, options);
  const bytes = new Uint8Array(file.sizeBytes);
  let offset = 0;
  await file.copyTo((chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    countBytes(chunk.length);
  });
  return bytes;
}

export function sumFileSizes(files: Iterable<{ sizeBytes: number }>): number {
  return [...files].reduce((sum, file) => sum + file.sizeBytes, 0);
}
