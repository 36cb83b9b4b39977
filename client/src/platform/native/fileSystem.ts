import { fromByteArray, toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';

import type { FileSystem } from '../fileSystem';
import { encodeFileUrl } from './fileUrl';

export const fileSystem: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,

  hasEntry: (path) => RNFS.exists(path),
  createDirectory: (path) => RNFS.mkdir(path),
  removeEntry: (path) => RNFS.unlink(path),

  async listDirectory(path) {
    const entries = await RNFS.readDir(path);
    return entries.map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.isDirectory() ? 0 : entry.size,
    }));
  },

  getFileSize: async (path) => (await RNFS.stat(path)).size,
  getFileUrl: async (path) => encodeFileUrl(path),
  readFile: async (path) => toByteArray(await RNFS.readFile(path, 'base64')),

  async readFileRange(path, offset, length) {
    // iOS reads to the end of the file when `length` is 0.
    if (length === 0) {
      return new Uint8Array();
    }
    return toByteArray(await RNFS.read(path, length, offset, 'base64'));
  },

  writeFile: (path, bytes) => RNFS.writeFile(path, fromByteArray(bytes), 'base64'),
  appendFile: (path, bytes) => RNFS.appendFile(path, fromByteArray(bytes), 'base64'),
  copyFile: (sourcePath, destinationPath) => RNFS.copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) => RNFS.moveFile(sourcePath, destinationPath),
};
