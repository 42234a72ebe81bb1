import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NativeModules } from 'react-native';

const rootDirectory = mkdtempSync(join(tmpdir(), 'scorelark-files-'));

export const documentsDirectory = join(rootDirectory, 'Documents');
export const cacheDirectory = join(rootDirectory, 'Caches');
export const temporaryDirectory = join(rootDirectory, 'tmp');
export const backupExclusions = new Set<string>();

beforeEach(() => {
  backupExclusions.clear();
  for (const directory of [documentsDirectory, cacheDirectory, temporaryDirectory]) {
    mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

// Follows RNFSManager.m, on a real temporary directory.
NativeModules.RNFSManager = {
  addListener() {},
  removeListeners() {},
  RNFSDocumentDirectoryPath: documentsDirectory,
  RNFSCachesDirectoryPath: cacheDirectory,
  async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
    mkdirSync(path, { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) {
      backupExclusions.add(path);
    } else if (options.NSURLIsExcludedFromBackupKey === false) {
      backupExclusions.delete(path);
    }
  },
  readDir: async (path: string) => (await fs.readdir(path)).map(name => ({ name })),
  exists: async (path: string) => existsSync(path),
  readFile: (path: string) => fs.readFile(path, 'base64'),
  writeFile: (path: string, base64: string) => fs.writeFile(path, base64, 'base64'),
  async moveFile(sourcePath: string, destinationPath: string) {
    if (existsSync(destinationPath)) {
      throw new Error('An item with the same name already exists');
    }
    await fs.rename(sourcePath, destinationPath);
  },
  unlink: (path: string) => fs.rm(path, { recursive: true }),
};
