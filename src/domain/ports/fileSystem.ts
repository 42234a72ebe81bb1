export type FileEncoding = 'utf8' | 'base64';

/** All paths are absolute and have no URI scheme. */
export interface FileSystem {
  readonly documentsDirectory: string;
  readonly cacheDirectory: string;
  /** Creates missing parents, and succeeds if the directory exists. Cloud backups omit it. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to the entries' names. Rejects if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** Rejects if the file is missing. */
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Rejects if the parent directory is missing. */
  writeFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  /** Rejects on iOS if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. Rejects if `path` is missing. */
  remove(path: string): Promise<void>;
  /** Returns the URI from which an Image component loads the file. */
  getImageUri(path: string): string;
}
