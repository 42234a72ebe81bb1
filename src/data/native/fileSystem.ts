import RNFS from 'react-native-fs';

import type { FileSystem } from '@domain/ports/fileSystem';
import { encodeBase64, encodeUtf8 } from '@domain/text/bytes';

import { encodeFileUri } from './fileUri';

/** Creates the directory if it is missing. Android ignores `isExcluded`: its manifest decides. */
export function setBackupExclusion(directory: string, isExcluded: boolean): Promise<void> {
  return RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: isExcluded });
}

export const fileSystem: FileSystem = {
  documentsDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  createDirectory: path => setBackupExclusion(path, true),
  listDirectory: path => RNFS.readdir(path),
  exists: path => RNFS.exists(path),
  readFile: (path, encoding) => RNFS.readFile(path, encoding),
  writeFile(path, content, encoding) {
    // The library's UTF-8 encoder throws synchronously on a lone surrogate.
    const base64 = encoding === 'utf8' ? encodeBase64(encodeUtf8(content)) : content;
    return RNFS.writeFile(path, base64, 'base64');
  },
  moveFile: (sourcePath, destinationPath) => RNFS.moveFile(sourcePath, destinationPath),
  remove: path => RNFS.unlink(path),
  getImageUri: encodeFileUri,
};
