import { posix } from 'node:path';

/** An in-memory file system that rejects whatever iOS or Android rejects. */
export class FakeFileSystem {
  documentDirectory = '/documents';
  cacheDirectory = '/caches';
  private files = new Map();
  private directories = new Set(['/', '/documents', '/caches']);

  constructor(private readonly faults) {}

  /** Returns the sorted paths of all files under `directory`. */
  listFilePaths(directory = '') {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`)).sort();
  }

  async hasEntry(path) {
    return this.files.has(path) || this.directories.has(path);
  }

  async createDirectory(path) {
    if (this.directories.has(path)) return;
    this.registerWrite(path);
    for (let current = path; current !== '/'; current = posix.dirname(current)) {
      this.directories.add(current);
    }
  }

  async listDirectory(directory) {
    this.assertDirectoryExists(directory);
    return [...this.directories, ...this.files.keys()]
      .filter((path) => path !== '/' && posix.dirname(path) === directory)
      .map((path) => ({
        name: posix.basename(path),
        isDirectory: this.directories.has(path),
        sizeBytes: this.files.get(path)?.length ?? 0,
      }));
  }

  async removeEntry(removedPath) {
    if (!(await this.hasEntry(removedPath))) throw new Error(`path ${removedPath} does not exist`);
    if (!this.faults.isRemovalExempt) this.registerWrite(removedPath);
    for (const path of [...this.directories, ...this.files.keys()]) {
      if (path !== removedPath && !path.startsWith(`${removedPath}/`)) continue;
      this.files.delete(path);
      this.directories.delete(path);
    }
  }

  async getFileSize(path) {
    return this.getBytes(path).length;
  }

  async getFileUrl(path) {
    return `data:application/octet-stream;base64,${Buffer.from(this.getBytes(path)).toString('base64')}`;
  }

  async readFile(path) {
    return this.getBytes(path).slice();
  }

  async readFileRange(path, offset, length) {
    const bytes = this.getBytes(path);
    if (offset + length > bytes.length) {
      throw new Error(`range ${offset}+${length} exceeds file size ${bytes.length}`);
    }
    return bytes.slice(offset, offset + length);
  }

  async writeFile(path, bytes) {
    this.assertDirectoryExists(posix.dirname(path));
    // A write that fails leaves half a file.
    this.files.set(path, bytes.subarray(0, bytes.length / 2));
    this.registerWrite(path);
    this.files.set(path, new Uint8Array(bytes));
  }

  async appendFile(path, bytes) {
    await this.writeFile(path, Buffer.concat([this.files.get(path) ?? Buffer.alloc(0), bytes]));
  }

  async copyFile(sourcePath, destinationPath) {
    if (this.files.has(destinationPath))
      throw new Error(`destinationPath ${destinationPath} exists`);
    await this.writeFile(destinationPath, this.getBytes(sourcePath));
  }

  async moveFile(sourcePath, destinationPath) {
    await this.copyFile(sourcePath, destinationPath);
    this.files.delete(sourcePath);
  }

  private getBytes(path) {
    if (!this.files.has(path)) throw new Error(`file ${path} does not exist`);
    return this.files.get(path);
  }

  private assertDirectoryExists(path) {
    if (!this.directories.has(path)) throw new Error(`directory ${path} does not exist`);
  }

  private registerWrite(path) {
    if (this.faults.registerWrite()) throw new Error(`injected write failure at ${path}`);
  }
}
