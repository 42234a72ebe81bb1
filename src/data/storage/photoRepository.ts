import { z } from 'zod';

import { MAX_PHOTO_BYTES, PHOTO_NAME_PATTERN } from '@domain/match/team';
import { detectImageFormat } from '@domain/photo/imageFormat';
import type { CryptoProvider } from '@domain/ports/crypto';
import type { FileSystem } from '@domain/ports/fileSystem';
import { decodeBase64, encodeHex } from '@domain/text/bytes';

import { createTaskQueue } from '../taskQueue';
import { MATCH_KEY_PREFIX, QUARANTINE_KEY_PREFIX, STORAGE_KEYS } from './keys';
import type { RecordStore, StoredRecord } from './recordStore';

export type PhotoImportResult =
  { status: 'imported'; photoUri: string } | { status: 'tooLarge' | 'unsupported' };

/** Stores photos under their content hash, so matches that use the same photo share one file. */
export class PhotoRepository {
  private readonly directory: string;
  private readonly pendingCleanup: StoredRecord<true>;
  /** Keeps a cleanup from deleting a file that an import is writing. */
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly records: RecordStore,
    private readonly files: FileSystem,
    private readonly crypto: CryptoProvider,
  ) {
    this.directory = `${files.documentsDirectory}/photos`;
    this.pendingCleanup = records.openRecord(STORAGE_KEYS.pendingPhotoCleanup, z.literal(true));
  }

  getImageUri(photoUri: string): string {
    return this.files.getImageUri(this.getPath(photoUri));
  }

  /** Resolves to null if the file is missing or unreadable. */
  readPhoto(photoUri: string): Promise<Uint8Array | null> {
    return this.files.readFile(this.getPath(photoUri), 'base64').then(decodeBase64, () => null);
  }

  /** Rejects if the file cannot be written. The next cleanup deletes it unless a match uses it. */
  async importPhoto(base64: string): Promise<PhotoImportResult> {
    const bytes = decodeBase64(base64);
    const format = detectImageFormat(bytes);
    if (!format) {
      return { status: 'unsupported' };
    }
    if (bytes.length > MAX_PHOTO_BYTES) {
      return { status: 'tooLarge' };
    }
    const photoUri = `${encodeHex(this.crypto.computeHash('sha256', bytes))}.${format.extension}`;
    await this.runExclusively(async () => {
      this.requestCleanup();
      const path = this.getPath(photoUri);
      if (!(await this.files.exists(path))) {
        await this.files.createDirectory(this.directory);
        // Renaming is atomic, so a file with a photo's name is always complete.
        await this.files.writeFile(`${path}.partial`, base64, 'base64');
        await this.files.moveFile(`${path}.partial`, path);
      }
    });
    return { status: 'imported', photoUri };
  }

  /** Call before a write that may leave a photo unused. The request survives a restart. */
  requestCleanup(): void {
    this.pendingCleanup.write(true);
  }

  /** If a cleanup was requested, deletes the files that no match uses. Never rejects. */
  async runPendingCleanup(): Promise<void> {
    try {
      await this.runExclusively(() => this.deleteUnusedPhotos());
    } catch {
      // The request stays stored, so the next cleanup tries again.
    }
  }

  private async deleteUnusedPhotos(): Promise<void> {
    if (!this.pendingCleanup.read()) {
      return;
    }
    // Repeats because another match can be deleted while files are being removed.
    while (true) {
      const hasDirectory = await this.files.exists(this.directory);
      const fileNames = hasDirectory ? await this.files.listDirectory(this.directory) : [];
      // While writes are queued, the matches on disk may still use photos that look unused.
      if (this.records.store.isFailing) {
        return;
      }
      const unusedNames = this.filterUnusedNames(fileNames);
      if (unusedNames.length === 0) {
        this.pendingCleanup.write(null);
        return;
      }
      for (const fileName of unusedNames) {
        await this.files.remove(this.getPath(fileName));
      }
    }
  }

  /** Searches the records' text, so that quarantined matches keep their photos too. */
  private filterUnusedNames(fileNames: string[]): string[] {
    if (fileNames.length === 0) {
      return [];
    }
    const { store } = this.records;
    const namePattern = new RegExp(PHOTO_NAME_PATTERN, 'g');
    const usedNames = new Set(
      [MATCH_KEY_PREFIX, QUARANTINE_KEY_PREFIX]
        .flatMap(prefix => store.listKeys(prefix))
        .flatMap(key => store.getString(key)?.match(namePattern) ?? []),
    );
    return fileNames.filter(fileName => !usedNames.has(fileName));
  }

  private getPath(fileName: string): string {
    return `${this.directory}/${fileName}`;
  }
}
