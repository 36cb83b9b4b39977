import { encodeUtf8, type RandomAccessFile, sumFileSizes } from '@spritefold/core';
import { fromByteArray } from 'base64-js';

const BYTES_PER_GROUP = 3;
const CHARACTERS_PER_GROUP = 4;

/** Returns the base64 text of `file`. Each read encodes only the bytes that it needs. */
export function createBase64File(file: RandomAccessFile): RandomAccessFile {
  return {
    sizeBytes: Math.ceil(file.sizeBytes / BYTES_PER_GROUP) * CHARACTERS_PER_GROUP,
    async readRange(offset, length) {
      const start = Math.floor(offset / CHARACTERS_PER_GROUP) * BYTES_PER_GROUP;
      const end = Math.ceil((offset + length) / CHARACTERS_PER_GROUP) * BYTES_PER_GROUP;
      const bytes = await file.readRange(start, Math.min(end, file.sizeBytes) - start);
      const skippedLength = offset % CHARACTERS_PER_GROUP;
      return encodeUtf8(fromByteArray(bytes)).subarray(skippedLength, skippedLength + length);
    },
  };
}

/** Returns `files` one after another. Each read touches only the files in its range. */
export function concatenateFiles(files: readonly RandomAccessFile[]): RandomAccessFile {
  return {
    sizeBytes: sumFileSizes(files),
    async readRange(offset, length) {
      const bytes = new Uint8Array(length);
      let fileOffset = 0;
      for (const file of files) {
        const start = Math.max(offset, fileOffset);
        const end = Math.min(offset + length, fileOffset + file.sizeBytes);
        if (start < end) {
          bytes.set(await file.readRange(start - fileOffset, end - start), start - offset);
        }
        fileOffset += file.sizeBytes;
      }
      return bytes;
    },
  };
}
