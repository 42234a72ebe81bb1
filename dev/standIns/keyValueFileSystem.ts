import type { FileSystem } from '@domain/ports/fileSystem';
import type { KeyValueStore } from '@domain/ports/keyValueStore';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@domain/text/bytes';

const DOCUMENTS_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

/** Stores each file as base64 under its path, and rejects wherever react-native-fs does on iOS. */
export function createKeyValueFileSystem(
  documents: KeyValueStore,
  cache: KeyValueStore,
): FileSystem {
  const getStore = (path: string): KeyValueStore =>
    path.startsWith(CACHE_DIRECTORY) ? cache : documents;
  const getParent = (path: string): string => path.slice(0, path.lastIndexOf('/'));
  const hasEntry = (path: string): boolean =>
    getParent(path) === '' || getStore(path).getString(path) !== undefined;

  function readEntry(path: string): string {
    if (!hasEntry(path)) {
      throw new Error(`ENOENT: no such file or directory: ${path}`);
    }
    return getStore(path).getString(path) ?? '';
  }

  function writeEntry(path: string, base64: string): void {
    readEntry(getParent(path));
    getStore(path).set(path, base64);
  }

  function listDescendants(path: string): string[] {
    readEntry(path);
    return getStore(path)
      .getAllKeys()
      .filter(key => key.startsWith(`${path}/`));
  }

  async function createDirectory(path: string): Promise<void> {
    if (!hasEntry(path)) {
      await createDirectory(getParent(path));
      writeEntry(path, '');
    }
  }

  return {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory,
    exists: async path => hasEntry(path),
    listDirectory: async path =>
      listDescendants(path)
        .filter(key => getParent(key) === path)
        .map(key => key.slice(path.length + 1)),
    readFile: async (path, encoding) =>
      encoding === 'base64' ? readEntry(path) : decodeUtf8(decodeBase64(readEntry(path))),
    writeFile: async (path, content, encoding) =>
      writeEntry(path, encoding === 'base64' ? content : encodeBase64(encodeUtf8(content))),
    async moveFile(sourcePath, destinationPath) {
      if (hasEntry(destinationPath)) {
        throw new Error(`EEXIST: file already exists: ${destinationPath}`);
      }
      writeEntry(destinationPath, readEntry(sourcePath));
      getStore(sourcePath).remove(sourcePath);
    },
    remove: async path =>
      [...listDescendants(path), path].forEach(key => getStore(path).remove(key)),
    getImageUri: path => `data:image/jpeg;base64,${getStore(path).getString(path) ?? ''}`,
  };
}
