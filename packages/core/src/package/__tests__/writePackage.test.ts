import fc from 'fast-check';

import {
  buildProject,
  buildSound,
  projectArbitrary,
  readPackageBytes,
  writePackageBytes,
} from '../../../test';
import { BYTES_PER_MEGABYTE as MEGABYTE } from '../../model';
import { listMediaUris } from '../../references';
import { CancellationError, CHUNK_SIZE_BYTES, createMemoryFile, writePackage } from '..';
import { listZipFiles } from '../zipArchive';

const project = buildProject({ sounds: ['a', 'b', 'c'].map((id) => buildSound({ id })) });
const repeatFile = (file) => new Map(listMediaUris(project).map((uri) => [uri, file]));
const mediaFiles = repeatFile(createMemoryFile(new Uint8Array(MEGABYTE)));

it('any valid project survives writing and reading, with its media bytes', async () => {
  const zipSignatureArbitrary = fc
    .constantFrom('PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08')
    .map((signature) => Buffer.from(signature.padEnd(40, '\0')));
  const contentsArbitrary = fc.array(fc.oneof(fc.uint8Array(), zipSignatureArbitrary), {
    minLength: 1,
  });

  const property = fc.asyncProperty(
    projectArbitrary,
    contentsArbitrary,
    async (source, contents) => {
      const media = Object.fromEntries(
        listMediaUris(source).map((uri, index) => [
          uri,
          Buffer.from(contents[index % contents.length]),
        ]),
      );

      const result = await readPackageBytes(await writePackageBytes(source, media));

      expect(result).toEqual({ project: source, media });
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 100 });
}, 60_000);

describe('writePackage', () => {
  it('writes the project, its media and the page', async () => {
    const chunks = [];
    const page = createMemoryFile(new Uint8Array(10));

    await writePackage({ project, mediaFiles, page }, (chunk) => chunks.push(chunk));

    const files = await listZipFiles(createMemoryFile(Buffer.concat(chunks)));
    expect([...files.keys()]).toEqual([
      'project.json',
      'media/a.wav',
      'media/b.wav',
      'media/c.wav',
      'index.html',
    ]);
  });

  it('holds at most one file and one chunk between reading and writing', async () => {
    let heldBytes = 0;
    let peakHeldBytes = 0;
    async function readRange(_, length) {
      heldBytes += length;
      peakHeldBytes = Math.max(peakHeldBytes, heldBytes);
      return new Uint8Array(length);
    }

    await writePackage(
      { project, mediaFiles: repeatFile({ sizeBytes: MEGABYTE, readRange }) },
      (chunk) => (heldBytes -= chunk.length),
    );

    expect(peakHeldBytes).toBeLessThanOrEqual(MEGABYTE + CHUNK_SIZE_BYTES);
  });

  it('writes small files together', async () => {
    const writeChunk = jest.fn();
    const smallFiles = repeatFile(createMemoryFile(new Uint8Array(100)));

    await writePackage({ project, mediaFiles: smallFiles }, writeChunk);

    expect(writeChunk).toHaveBeenCalledTimes(1);
  });

  it('reports progress that rises to 1 in steps smaller than a file', async () => {
    const fractions = [];

    await writePackage({ project, mediaFiles }, jest.fn(), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    const steps = fractions.map((fraction, index) => fraction - (fractions[index - 1] ?? 0));
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.1);
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops writing when it is cancelled', async () => {
    const controller = new AbortController();
    const writeChunk = jest.fn(() => controller.abort());

    const result = writePackage({ project, mediaFiles }, writeChunk, {
      signal: controller.signal,
    });

    await expect(result).rejects.toThrow(CancellationError);
    expect(writeChunk).toHaveBeenCalledTimes(1);
  });

  it('rejects with the error of a failed write', async () => {
    const error = new Error('ENOSPC');

    const result = writePackage({ project, mediaFiles }, () => Promise.reject(error));

    await expect(result).rejects.toBe(error);
  });
});
