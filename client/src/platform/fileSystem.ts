export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
}

/** Paths are absolute, separated by `/`, and never percent-encoded. */
export interface FileSystem {
  /** Persistent storage that the system backs up. */
  readonly documentDirectory: string;
  /** Storage that the system may clear. Only files in here can be shared. */
  readonly cacheDirectory: string;

  hasEntry(path: string): Promise<boolean>;
  /** Creates missing parents too, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Removes a file, or a directory with its contents. Rejects if `path` does not exist. */
  removeEntry(path: string): Promise<void>;

  getFileSize(path: string): Promise<number>;
  /** Returns a URL from which image views and Skia can load the file. */
  getFileUrl(path: string): Promise<string>;
  readFile(path: string): Promise<Uint8Array>;
  /** `offset + length` must not exceed the file's size. */
  readFileRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. Its directory must exist. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file, not a directory. `destinationPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
}

/** What importing a media file evaluates to. Only the bundler's runtime knows its content. */
export type AssetModule = number;

export interface BundledAssets {
  /** `destinationPath` must not exist, and its directory must. */
  copyAsset(asset: AssetModule, destinationPath: string): Promise<void>;
}
