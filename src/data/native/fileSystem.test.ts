import { readFileSync } from 'node:fs';

import { backupExclusions, documentsDirectory } from '../../../test/nativeFakes/fileManager';
import { fileSystem } from './fileSystem';

const filePath = `${documentsDirectory}/match.csv`;
const directoryPath = `${documentsDirectory}/photos`;

it('excludes a created directory from backup', async () => {
  await fileSystem.createDirectory(directoryPath);
  expect([...backupExclusions]).toEqual([directoryPath]);
});

it('round-trips UTF-8 text with a byte order mark', async () => {
  const text = '\uFEFFÅsa,東京 🏀,النسور';
  await fileSystem.writeFile(filePath, text, 'utf8');
  expect(await fileSystem.readFile(filePath, 'utf8')).toBe(text);
});

it('writes a lone surrogate as U+FFFD', async () => {
  await fileSystem.writeFile(filePath, 'A\uD83C', 'utf8');
  expect(readFileSync(filePath, 'utf8')).toBe('A\uFFFD');
});

it('writes base64 content as bytes', async () => {
  await fileSystem.writeFile(filePath, '/9j/', 'base64');
  expect(readFileSync(filePath, 'hex')).toBe('ffd8ff');
});

it('lists a moved file under its new name', async () => {
  await fileSystem.writeFile(filePath, '', 'utf8');
  await fileSystem.moveFile(filePath, `${documentsDirectory}/final.csv`);
  expect(await fileSystem.listDirectory(documentsDirectory)).toEqual(['final.csv']);
});

it('moves a file to another directory with its content', async () => {
  const destinationPath = `${fileSystem.cacheDirectory}/match.csv`;
  await fileSystem.writeFile(filePath, 'home,away', 'utf8');
  await fileSystem.moveFile(filePath, destinationPath);
  expect(readFileSync(destinationPath, 'utf8')).toBe('home,away');
});

it('removes a directory with its contents', async () => {
  await fileSystem.createDirectory(`${directoryPath}/nested`);
  await fileSystem.remove(directoryPath);
  expect(await fileSystem.exists(directoryPath)).toBe(false);
});

it('percent-encodes an image URI', () => {
  expect(fileSystem.getImageUri('/My Files/a.jpg')).toBe('file:///My%20Files/a.jpg');
});
