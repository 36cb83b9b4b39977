import { createMemoryFile } from '@spritefold/core';
import fc from 'fast-check';

import { concatenateFiles, createBase64File } from '../derivedFiles';

const chunkSizeArbitrary = fc.integer({ min: 1, max: 20 });

async function readInChunks(file, chunkSize) {
  const chunks = [];
  for (let offset = 0; offset < file.sizeBytes; offset += chunkSize) {
    chunks.push(await file.readRange(offset, Math.min(chunkSize, file.sizeBytes - offset)));
  }
  return Buffer.concat(chunks);
}

it('createBase64File gives the same text in chunks of any size', async () => {
  const property = fc.asyncProperty(
    fc.uint8Array(),
    chunkSizeArbitrary,
    async (bytes, chunkSize) => {
      const text = await readInChunks(createBase64File(createMemoryFile(bytes)), chunkSize);

      expect(text.toString()).toBe(Buffer.from(bytes).toString('base64'));
    },
  );

  await fc.assert(property, { seed: 1 });
});

it('concatenateFiles gives the same bytes in chunks of any size', async () => {
  const partsArbitrary = fc.array(fc.uint8Array());
  const property = fc.asyncProperty(
    partsArbitrary,
    chunkSizeArbitrary,
    async (parts, chunkSize) => {
      const bytes = await readInChunks(concatenateFiles(parts.map(createMemoryFile)), chunkSize);

      expect(bytes).toEqual(Buffer.concat(parts));
    },
  );

  await fc.assert(property, { seed: 1 });
});
