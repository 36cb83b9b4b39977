import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs';

import { createMemoryFile, listMediaUris, openPackage, readAllBytes, writePackage } from '../src';
import { listZipFiles } from '../src/package/zipArchive';

/** Zips `files` as a desktop tool does, with compression. A path that ends in `/` is a directory. */
export async function buildZip(files, options = {}) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(files)) {
    const bytes = new Uint8Array(Buffer.from(content));
    await zipWriter.add(path, path.endsWith('/') ? undefined : new Uint8ArrayReader(bytes));
  }
  return zipWriter.close();
}

/** Returns distinct bytes, not real media, for each file that `project` uses. */
export function buildMedia(project) {
  return Object.fromEntries(
    listMediaUris(project).map((uri) => [uri, Buffer.from(`content of ${uri}`)]),
  );
}

export async function writePackageBytes(project, media = buildMedia(project), options = {}) {
  const chunks = [];
  const mediaFiles = new Map(
    listMediaUris(project).map((uri) => [uri, createMemoryFile(new Uint8Array(media[uri]))]),
  );
  await writePackage({ project, mediaFiles }, (chunk) => chunks.push(chunk), options);
  return new Uint8Array(Buffer.concat(chunks));
}

async function readFiles(files) {
  const contents = {};
  for (const [path, file] of files) contents[path] = Buffer.from(await readAllBytes(file));
  return contents;
}

export async function readZip(bytes) {
  return readFiles(await listZipFiles(createMemoryFile(bytes)));
}

export async function readPackageBytes(bytes) {
  const { project, mediaFiles } = await openPackage(createMemoryFile(bytes));
  return { project, media: await readFiles(mediaFiles) };
}
