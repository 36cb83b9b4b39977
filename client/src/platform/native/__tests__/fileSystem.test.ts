import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { fileSystem } from '../fileSystem';

// The library's JavaScript runs over RNFSManager.m, ported to Node.
jest.mock('react-native-fs', () => {
  const fs = jest.requireActual('node:fs');
  const describeEntry = (path) => {
    const stats = fs.statSync(path);
    return { size: stats.size, type: stats.isDirectory() ? 'directory' : 'file' };
  };
  jest.requireActual('react-native').NativeModules.RNFSManager = {
    RNFSFileTypeRegular: 'file',
    RNFSFileTypeDirectory: 'directory',
    RNFSDocumentDirectoryPath: '/app/Documents',
    RNFSCachesDirectoryPath: '/app/Caches',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    exists: async (path) => fs.existsSync(path),
    mkdir: async (path) => fs.mkdirSync(path, { recursive: true }),
    unlink: async (path) => fs.rmSync(path, { recursive: true }),
    stat: async (path) => describeEntry(path),
    readDir: async (path) =>
      fs.readdirSync(path).map((name) => ({ name, ...describeEntry(`${path}/${name}`) })),
    readFile: async (path) => fs.readFileSync(path, 'base64'),
    read: async (path, length, position) => {
      const end = length > 0 ? position + length : undefined;
      return fs.readFileSync(path).toString('base64', position, end);
    },
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    appendFile: async (path, base64) => fs.appendFileSync(path, base64, 'base64'),
    copyFile: async (source, destination) => fs.copyFileSync(source, destination),
    moveFile: async (source, destination) => fs.renameSync(source, destination),
  };
  return jest.requireActual('react-native-fs');
});

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

let directory;
let path;

beforeEach(() => {
  directory = mkdtempSync(`${tmpdir()}/spritefold-`);
  path = `${directory}/data.bin`;
  writeFileSync(path, ALL_BYTE_VALUES);
});

afterEach(() => rmSync(directory, { recursive: true }));

it('exposes the document and cache directories', () => {
  expect(fileSystem).toMatchObject({
    documentDirectory: '/app/Documents',
    cacheDirectory: '/app/Caches',
  });
});

it('reads every byte value', async () => {
  expect(await fileSystem.readFile(path)).toEqual(ALL_BYTE_VALUES);
});

it.each([
  { offset: 200, length: 3, expected: [200, 201, 202] },
  { offset: 200, length: 0, expected: [] },
])('reads $length bytes at offset $offset', async ({ offset, length, expected }) => {
  expect([...(await fileSystem.readFileRange(path, offset, length))]).toEqual(expected);
});

it('writes only the bytes of a view into a larger buffer', async () => {
  await fileSystem.writeFile(path, ALL_BYTE_VALUES.subarray(250, 252));

  expect([...readFileSync(path)]).toEqual([250, 251]);
});

it('appends bytes', async () => {
  await fileSystem.appendFile(path, Uint8Array.of(128));

  expect([...readFileSync(path)]).toEqual([...ALL_BYTE_VALUES, 128]);
});

it('returns the size of a file', async () => {
  expect(await fileSystem.getFileSize(path)).toBe(256);
});

it('lists a subdirectory with size 0', async () => {
  await fileSystem.createDirectory(`${directory}/media`);

  expect(await fileSystem.listDirectory(directory)).toEqual([
    { name: 'data.bin', isDirectory: false, sizeBytes: 256 },
    { name: 'media', isDirectory: true, sizeBytes: 0 },
  ]);
});

it.each([
  { method: 'copyFile', keepsSource: true },
  { method: 'moveFile', keepsSource: false },
])('$method creates the destination', async ({ method, keepsSource }) => {
  await fileSystem[method](path, `${directory}/other.bin`);

  expect(await fileSystem.hasEntry(`${directory}/other.bin`)).toBe(true);
  expect(await fileSystem.hasEntry(path)).toBe(keepsSource);
});

it('removes a file', async () => {
  await fileSystem.removeEntry(path);

  expect(await fileSystem.hasEntry(path)).toBe(false);
});

it('percent-encodes a file URL', async () => {
  expect(await fileSystem.getFileUrl('/app/Level #1?.png')).toBe('file:///app/Level%20%231%3F.png');
});
