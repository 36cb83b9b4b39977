import fc from 'fast-check';

import {
  buildBackground,
  buildMedia,
  buildProject,
  buildSound,
  buildSprite,
  buildZip,
  readPackageBytes,
  writePackageBytes,
} from '../../../test';
import { BYTES_PER_MEGABYTE as MEGABYTE } from '../../model';
import {
  createMemoryFile,
  describePackageError,
  openPackage,
  openPackageFiles,
  PackageError,
} from '..';

// Several tests read hundreds of archives.
jest.setTimeout(60_000);

const project = buildProject({ sprites: [buildSprite()], sounds: [buildSound()] });
const media = buildMedia(project);
const files = { 'project.json': JSON.stringify(project), ...media };

function mapPaths(mapPath) {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [mapPath(path), bytes]));
}

describe('a package that was zipped again', () => {
  it.each([
    ['with compression', files],
    ['inside a directory', { 'Fox Rün/': '', ...mapPaths((path) => `Fox Rün/${path}`) }],
    [
      'by macOS',
      {
        ...mapPaths((path) => `Game/${path}`),
        'Game/.DS_Store': 'metadata',
        '__MACOSX/Game/._project.json': 'metadata',
        '__MACOSX/Game/media/._sprite1.png': 'metadata',
      },
    ],
    ['with an entry for its root, as Dropbox writes', { '/': '', ...files }],
    ['with backslashes', mapPaths((path) => `Game/${path}`.replaceAll('/', '\\'))],
    ['with paths that start with ./', mapPaths((path) => `./${path}`)],
    ['with a byte order mark', { ...files, 'project.json': `\uFEFF${files['project.json']}` }],
    ['with an older copy inside', { 'backup/project.json': '{}', ...files }],
  ])('%s reads the same', async (_, zippedFiles) => {
    expect(await readPackageBytes(await buildZip(zippedFiles))).toEqual({ project, media });
  });

  it('in the Zip64 format reads the same', async () => {
    const bytes = await buildZip(files, { zip64: true });

    expect(await readPackageBytes(bytes)).toEqual({ project, media });
  });
});

describe('openPackage', () => {
  it.each([
    ['missingProject', { 'readme.txt': 'hello' }],
    ['nestedArchive', { 'Games/Fox Run.ZIP': 'PK' }],
    ['missingMedia', { 'project.json': files['project.json'] }],
    ['multipleProjects', { 'a/project.json': '{}', 'b/project.json': '{}' }],
    ['unsafePath', { ...files, '../outside.txt': '' }],
    ['unsafePath', { ...files, 'media\\..\\..\\outside.txt': '' }],
    ['unsafePath', { ...files, '/outside.txt': '' }],
    ['unsafePath', { ...files, 'C:/outside.txt': '' }],
  ])('gives %s for archive %#', async (code, zippedFiles) => {
    await expect(readPackageBytes(await buildZip(zippedFiles))).rejects.toMatchObject({ code });
  });

  it('names a password as the cause', async () => {
    const bytes = await buildZip(files, { password: 'secret', zipCrypto: true });

    await expect(readPackageBytes(bytes)).rejects.toMatchObject({ code: 'encryptedArchive' });
  });

  it('refuses a list of entries over 64 MB', async () => {
    const listBytes = 64 * MEGABYTE + 1;
    const bytes = Buffer.alloc(listBytes + 22);
    bytes.write('PK\x01\x02', 0);
    // The end record, with its two entry counts and the list's size.
    bytes.write('PK\x05\x06', listBytes);
    bytes.writeUInt16LE(1, listBytes + 8);
    bytes.writeUInt16LE(1, listBytes + 10);
    bytes.writeUInt32LE(listBytes, listBytes + 12);

    await expect(readPackageBytes(bytes)).rejects.toMatchObject({ code: 'tooManyEntries' });
  });

  it('refuses a package that is truncated at any length', async () => {
    const bytes = await writePackageBytes(project);

    for (let length = 0; length < bytes.length; length += 1) {
      await expect(readPackageBytes(bytes.subarray(0, length))).rejects.toThrow(PackageError);
    }
  });

  it('refuses a media file whose content was changed', async () => {
    const bytes = await writePackageBytes(project);
    bytes[Buffer.from(bytes).indexOf('content of')] ^= 1;

    await expect(readPackageBytes(bytes)).rejects.toMatchObject({ code: 'damagedArchive' });
  });

  it('rejects with the error of a failed write, and not with a PackageError', async () => {
    const { mediaFiles } = await openPackage(createMemoryFile(await writePackageBytes(project)));
    const error = new Error('ENOSPC');

    const copy = mediaFiles.get('media/sound1.wav').copyTo(() => Promise.reject(error));

    await expect(copy).rejects.toBe(error);
  });
});

describe('a large media file', () => {
  async function openLargePackage() {
    const largeMedia = { ...media, 'media/sound1.wav': Buffer.alloc(4 * MEGABYTE) };
    const archive = createMemoryFile(await writePackageBytes(project, largeMedia));
    const readRange = jest.spyOn(archive, 'readRange');
    const { mediaFiles } = await openPackage(archive);
    return { mediaFiles, listReadLengths: () => readRange.mock.calls.map(([, length]) => length) };
  }

  it('is not read when its package is opened', async () => {
    const { listReadLengths } = await openLargePackage();

    expect(listReadLengths().reduce((sum, length) => sum + length)).toBeLessThan(MEGABYTE / 4);
  });

  it('is read in chunks', async () => {
    const { mediaFiles, listReadLengths } = await openLargePackage();

    await mediaFiles.get('media/sound1.wav').copyTo(jest.fn());

    expect(Math.max(...listReadLengths())).toBe(MEGABYTE / 4);
  });
});

describe('a file past a size limit', () => {
  const buildUnreadableFile = (sizeBytes) => ({
    sizeBytes,
    copyTo: () => Promise.reject(new Error('the file was read')),
  });

  async function getMessage(fields, mediaSizeBytes) {
    const largeProject = buildProject(fields);
    const json = Buffer.from(JSON.stringify(largeProject));
    const packageFiles = new Map([
      ['project.json', { sizeBytes: json.length, copyTo: async (writeChunk) => writeChunk(json) }],
    ]);
    for (const uri of Object.keys(buildMedia(largeProject))) {
      packageFiles.set(uri, buildUnreadableFile(mediaSizeBytes));
    }
    return openPackageFiles(packageFiles).catch(describePackageError);
  }

  const manySounds = Array.from({ length: 26 }, (_, index) => buildSound({ id: `s${index}` }));

  it.each([
    ['20 MB', { sounds: [buildSound()] }, 20 * MEGABYTE + 1],
    ['80 MB', { backgrounds: [buildBackground()] }, 80 * MEGABYTE + 1],
    ['512 MB', { sounds: manySounds }, 20 * MEGABYTE],
  ])('is refused unread, naming %s', async (limitText, fields, sizeBytes) => {
    expect(await getMessage(fields, sizeBytes)).toContain(limitText);
  });

  it('is refused unread if it is project.json', async () => {
    const packageFiles = new Map([['project.json', buildUnreadableFile(64 * MEGABYTE + 1)]]);

    expect(await openPackageFiles(packageFiles).catch(describePackageError)).toContain('64 MB');
  });
});

it.each([
  ['stored', () => writePackageBytes(project)],
  ['compressed', () => buildZip(files)],
])('a mutated %s package reads the same or gives a PackageError', async (_, buildBytes) => {
  const bytes = await buildBytes();
  const mutationArbitrary = fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255));

  const property = fc.asyncProperty(
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
    async (mutations) => {
      const mutatedBytes = bytes.slice();
      for (const [offset, value] of mutations) mutatedBytes[offset] = value;

      const result = await readPackageBytes(mutatedBytes).catch((error) => error);

      if (!(result instanceof PackageError)) expect(result).toEqual({ project, media });
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 500 });
});
