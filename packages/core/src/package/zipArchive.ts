// This is the library's React Native build. Naming it makes every host run the same code.
import {
  ERR_ENCRYPTED,
  ERR_UNSAFE_FILENAME,
  ERR_UNSUPPORTED_COMPRESSION,
  type FileEntry,
  Reader,
  Writer,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';

import { BYTES_PER_MEGABYTE } from '../model';
import {
  CHUNK_SIZE_BYTES,
  type RandomAccessFile,
  type SequentialFile,
  sumFileSizes,
  type WriteChunk,
} from './files';
import { PackageError, type PackageErrorCode } from './PackageError';
import { trackProgress, type TransferOptions } from './transfer';

/** Hermes has neither workers nor compression streams. */
const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

/**
 * Only the list of an archive's entries is read at once. This fits that of the largest project,
 * with the metadata entry that macOS adds for each file.
 */
const MAX_ENTRY_LIST_BYTES = 64 * BYTES_PER_MEGABYTE;

const ERROR_CODES_BY_MESSAGE = new Map<string, PackageErrorCode>([
  [ERR_ENCRYPTED, 'encryptedArchive'],
  [ERR_UNSAFE_FILENAME, 'unsafePath'],
  [ERR_UNSUPPORTED_COMPRESSION, 'unsupportedCompression'],
]);

class RangeReader extends Reader<RandomAccessFile> {
  private readonly file: RandomAccessFile;
  private readonly beforeRead: (length: number) => void;

  constructor(file: RandomAccessFile, beforeRead: (length: number) => void) {
    super();
    this.file = file;
    this.beforeRead = beforeRead;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(offset: number, requestedLength: number): Promise<Uint8Array> {
    const length = Math.min(requestedLength, this.size - offset);
    if (offset < 0 || length <= 0) return new Uint8Array(0);
    this.beforeRead(length);
    return this.file.readRange(offset, length);
  }
}

/** Regroups its input into full chunks, because a game has many tiny files and each write is slow. */
class ChunkWriter extends Writer<void> {
  private readonly writeChunk: WriteChunk;
  private readonly buffer = new Uint8Array(CHUNK_SIZE_BYTES);
  private bufferedLength = 0;

  constructor(writeChunk: WriteChunk) {
    super();
    this.writeChunk = writeChunk;
  }

  override async writeUint8Array(bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES - this.bufferedLength);
      this.buffer.set(part, this.bufferedLength);
      this.bufferedLength += part.length;
      offset += part.length;
      if (this.bufferedLength === CHUNK_SIZE_BYTES) await this.flushBuffer();
    }
  }

  async flushBuffer(): Promise<void> {
    if (this.bufferedLength > 0) await this.writeChunk(this.buffer.slice(0, this.bufferedLength));
    this.bufferedLength = 0;
  }
}

function throwPackageError(error: Error): never {
  if (error instanceof PackageError) throw error;
  const code = ERROR_CODES_BY_MESSAGE.get(error.message) ?? 'damagedArchive';
  throw new PackageError(code, `zip archive: ${error.message}`, { cause: error });
}

/** Windows tools write backslashes. Dropbox adds the entry `/`, which counts as an absolute path. */
function normalizePath(path: string): string {
  return path === '/' ? './' : path.replaceAll('\\', '/');
}

function assertReadLength(length: number): void {
  if (length > MAX_ENTRY_LIST_BYTES) {
    throw new PackageError(
      'tooManyEntries',
      `central directory length ${length} exceeds MAX_ENTRY_LIST_BYTES ${MAX_ENTRY_LIST_BYTES}`,
    );
  }
}

/** An error of `writeChunk` passes through unchanged: it says nothing about the archive. */
async function copyEntry(entry: FileEntry, writeChunk: WriteChunk): Promise<void> {
  const streamReader = entry.createReadable().getReader();
  const readChunk = () => streamReader.read().catch(throwPackageError);
  for (let result = await readChunk(); !result.done; result = await readChunk()) {
    try {
      await writeChunk(result.value);
    } catch (error) {
      await Promise.allSettled([streamReader.cancel()]);
      throw error;
    }
  }
}

/** Returns the archive's files by path, without reading them. Reading one verifies its CRC. */
export async function listZipFiles(
  archive: RandomAccessFile,
): Promise<Map<string, SequentialFile>> {
  const zipReader = new ZipReader(new RangeReader(archive, assertReadLength), {
    ...CODEC_OPTIONS,
    checkCrc32: true,
    normalizeFilename: normalizePath,
  });
  const files = new Map<string, SequentialFile>();
  for (const entry of await zipReader.getEntries().catch(throwPackageError)) {
    if (entry.directory) continue;
    files.set(entry.filename, {
      sizeBytes: entry.uncompressedSize,
      copyTo: (writeChunk) => copyEntry(entry, writeChunk),
    });
  }
  return files;
}

/** Stores `files`, keyed by path, without compression. Holds one of them in memory at a time. */
export async function writeZipArchive(
  files: ReadonlyMap<string, RandomAccessFile>,
  writeChunk: WriteChunk,
  options: TransferOptions,
): Promise<void> {
  // Every byte is counted when it is read and again when it is written.
  const countBytes = trackProgress(2 * sumFileSizes(files.values()), options);
  const writer = new ChunkWriter((chunk) => {
    countBytes(chunk.length);
    return writeChunk(chunk);
  });
  // Streaming unzip tools cannot find the end of a stored entry whose size follows its data.
  const zipWriter = new ZipWriter(writer, { ...CODEC_OPTIONS, level: 0, dataDescriptor: false });
  for (const [path, file] of files) await zipWriter.add(path, new RangeReader(file, countBytes));
  await zipWriter.close();
  await writer.flushBuffer();
}
