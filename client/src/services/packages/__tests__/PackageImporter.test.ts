import { CancellationError, createMemoryFile } from '@spritefold/core';
import { buildProject, buildSound, buildSprite, writePackageBytes } from '@spritefold/core/test';

import { createFakePlatform } from '../../../../test/createFakePlatform';
import { encodeSolidPng, encodeToneWav } from '../../../../test/mediaFiles';
import { createAppServices } from '../../createAppServices';

// Several tests repeat a whole import for each point at which it can stop.
jest.setTimeout(60_000);

const project = buildProject({ sprites: [buildSprite()], sounds: [buildSound()] });
const media = { 'media/sprite1.png': encodeSolidPng(), 'media/sound1.wav': encodeToneWav() };

const NOTHING_STORED = { projectCount: 0, fileCount: 0 };

async function startApp(mediaChanges = {}) {
  const platform = await createFakePlatform();
  const services = await createAppServices(platform);
  const archive = createMemoryFile(await writePackageBytes(project, { ...media, ...mediaChanges }));
  return {
    platform,
    services,
    importPackage: (options = {}) => services.packageImporter.importPackage(archive, options),
    countStoredItems: async () => ({
      projectCount: (await services.projectRepository.listSummaries()).length,
      fileCount: platform.fileSystem.listFilePaths().length,
    }),
  };
}

async function measureImport() {
  const { platform, importPackage } = await startApp();
  const initialWriteCount = platform.faults.writeCount;
  const fractions = [];
  await importPackage({ onProgress: (fraction) => fractions.push(fraction) });
  return { fractions, writeCount: platform.faults.writeCount - initialWriteCount };
}

it('stores the project and its media unchanged', async () => {
  const { services, importPackage } = await startApp();

  const stored = await services.projectLibrary.loadProject(await importPackage());

  expect(stored.project).toEqual(project);
  for (const [fileUri, bytes] of Object.entries(media)) {
    expect(Buffer.from(await stored.files.readBytes(fileUri))).toEqual(bytes);
  }
});

it('stores a second import as another project', async () => {
  const { importPackage, countStoredItems } = await startApp();

  await importPackage();
  await importPackage();

  expect(await countStoredItems()).toEqual({ projectCount: 2, fileCount: 4 });
});

it.each([
  ['Ogg', 'OggS'],
  ['FLAC', 'fLaC'],
])('keeps a sound in %s, which only other phones decode', async (_, signature) => {
  const bytes = Buffer.from(signature.padEnd(100, '\0'));
  const { services, importPackage } = await startApp({ 'media/sound1.wav': bytes });

  const { files } = await services.projectLibrary.loadProject(await importPackage());

  expect(Buffer.from(await files.readBytes('media/sound1.wav'))).toEqual(bytes);
});

it('releases the players that checked the sounds', async () => {
  const { platform, importPackage } = await startApp();

  await importPackage();

  expect(platform.audioDevice.players.map((player) => player.state)).toEqual(['released']);
});

it('reports progress that rises to 1', async () => {
  const { fractions } = await measureImport();

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it.each([
  ['a damaged image', 'invalidMedia', { 'media/sprite1.png': Buffer.from('not an image') }],
  ['a truncated image', 'invalidMedia', { 'media/sprite1.png': encodeSolidPng().subarray(0, 50) }],
  ['an empty image', 'invalidMedia', { 'media/sprite1.png': Buffer.alloc(0) }],
  ['a damaged sound', 'invalidMedia', { 'media/sound1.wav': Buffer.from('not a sound') }],
  ['an empty sound', 'invalidMedia', { 'media/sound1.wav': Buffer.alloc(0) }],
  ['a resized frame', 'mismatchedImageSize', { 'media/sprite1.png': encodeSolidPng({ width: 8 }) }],
])('refuses %s, and stores nothing', async (_, code, mediaChanges) => {
  const { importPackage, countStoredItems } = await startApp(mediaChanges);

  await expect(importPackage()).rejects.toMatchObject({ code });

  expect(await countStoredItems()).toEqual(NOTHING_STORED);
});

it('stores nothing when it is cancelled at any point', async () => {
  for (const cancelFraction of (await measureImport()).fractions.slice(0, -1)) {
    const { importPackage, countStoredItems } = await startApp();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === cancelFraction && controller.abort();

    const result = importPackage({ signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow(CancellationError);
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  }
});

it('stores nothing when any write before the last fails', async () => {
  const { writeCount } = await measureImport();
  // The last write only removes the emptied temporary directory.
  for (let successCount = 0; successCount < writeCount - 1; successCount++) {
    const { platform, importPackage, countStoredItems } = await startApp();
    platform.faults.failOneWrite(successCount);

    await expect(importPackage()).rejects.toThrow();

    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  }
});
