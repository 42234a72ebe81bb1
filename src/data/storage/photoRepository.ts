import { z } from 'zod';

import { listPhotoUris, type Match } from '@domain/match/match';
import { MAX_PHOTO_BYTES, PHOTO_NAME_PATTERN } from '@domain/match/team';
import { detectImageFormat } from '@domain/photo/imageFormat';
import type { Services } from '@domain/ports/services';
import { decodeBase64, encodeBase64, encodeHex } from '@domain/text/bytes';

import { logError } from '../logError';
import { createTaskQueue } from '../taskQueue';
import {
  DEVICE_ONLY_KEYS,
  MAIN_KEYS,
  MATCH_KEY_PREFIX,
  QUARANTINE_KEY_PREFIX,
  REPLICA_KEYS,
} from './keys';
import type { RecordStores, StoredRecord } from './recordStore';

export type PhotoImportResult =
  { status: 'imported'; photoUri: string } | { status: 'tooLarge' | 'unsupported' };

/** Stores photos under their content hash, so matches that use the same photo share one file. */
export class PhotoRepository {
  private readonly directory: string;
  private readonly pendingCleanup: StoredRecord<true>;
  /** Photos of a form that is still open. No stored match names them yet. */
  private readonly draftUris = new Set<string>();
  /** Keeps a cleanup from deleting a file that an import is writing. */
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly stores: RecordStores & { readonly isReadable: boolean },
    private readonly services: Pick<Services, 'files' | 'crypto' | 'logger'>,
  ) {
    this.directory = `${services.files.documentsDirectory}/photos`;
    this.pendingCleanup = stores.main.openRecord(MAIN_KEYS.pendingPhotoCleanup, z.literal(true));
  }

  getImageUri(photoUri: string): string {
    return this.services.files.getImageUri(this.getPath(photoUri));
  }

  /** Resolves to null if the file is unreadable, or missing as after a restored backup. */
  async readPhoto(photoUri: string): Promise<Uint8Array | null> {
    const { files, logger } = this.services;
    const path = this.getPath(photoUri);
    try {
      return (await files.exists(path)) ? decodeBase64(await files.readFile(path, 'base64')) : null;
    } catch (error) {
      logError(logger, 'readPhoto', error);
      return null;
    }
  }

  /** Rejects if the file cannot be written. The next cleanup deletes it unless a match uses it. */
  importPhoto(base64: string): Promise<PhotoImportResult> {
    return this.runExclusively(async () => {
      const result = this.identifyPhoto(decodeBase64(base64));
      if (result.status === 'imported') {
        this.requestCleanup();
        await this.writePhoto(result.photoUri, base64);
      }
      return result;
    });
  }

  /** Like `importPhoto`, but cleanups keep the photo until `releaseDraftPhotos`. */
  async importDraftPhoto(base64: string): Promise<PhotoImportResult> {
    const result = this.identifyPhoto(decodeBase64(base64));
    if (result.status === 'imported') {
      this.draftUris.add(result.photoUri);
    }
    return this.importPhoto(base64);
  }

  /** Call when a form closes. Deletes the photos that it picked or replaced and no match uses. */
  releaseDraftPhotos(): Promise<void> {
    this.draftUris.clear();
    return this.runPendingCleanup();
  }

  /**
   * Stores those of `photos` whose hash `match` names, then calls `saveMatch`, with no cleanup in
   * between. A photo that cannot be written is logged and left out.
   */
  importMatchPhotos<Result>(
    match: Match,
    photos: Uint8Array[],
    saveMatch: () => Result,
  ): Promise<Result> {
    return this.runExclusively(async () => {
      for (const bytes of photos) {
        try {
          const result = this.identifyPhoto(bytes);
          if (result.status === 'imported' && listPhotoUris(match).includes(result.photoUri)) {
            this.requestCleanup();
            await this.writePhoto(result.photoUri, encodeBase64(bytes));
          }
        } catch (error) {
          logError(this.services.logger, 'importMatchPhoto', error);
        }
      }
      return saveMatch();
    });
  }

  /** Call before a write that may leave a photo unused. The request survives a restart. */
  requestCleanup(): void {
    this.pendingCleanup.write(true);
  }

  /** If a cleanup was requested, deletes the files that no match uses. Never rejects. */
  async runPendingCleanup(): Promise<void> {
    try {
      await this.runExclusively(() => this.deleteUnusedPhotos());
    } catch (error) {
      // The request stays stored, so the next cleanup tries again.
      logError(this.services.logger, 'deleteUnusedPhotos', error);
    }
  }

  /** Returns the result that importing `bytes` has if the file can be written. */
  private identifyPhoto(bytes: Uint8Array): PhotoImportResult {
    const format = detectImageFormat(bytes);
    if (!format) {
      return { status: 'unsupported' };
    }
    if (bytes.length > MAX_PHOTO_BYTES) {
      return { status: 'tooLarge' };
    }
    const hash = encodeHex(this.services.crypto.computeHash('sha256', bytes));
    return { status: 'imported', photoUri: `${hash}.${format.extension}` };
  }

  private async writePhoto(photoUri: string, base64: string): Promise<void> {
    const { files } = this.services;
    const path = this.getPath(photoUri);
    if (!(await files.exists(path))) {
      await files.createDirectory(this.directory);
      // Renaming is atomic, so a file with a photo's name is always complete.
      await files.writeFile(`${path}.partial`, base64, 'base64');
      await files.moveFile(`${path}.partial`, path);
    }
  }

  private async deleteUnusedPhotos(): Promise<void> {
    const { files } = this.services;
    if (!this.stores.isReadable || !this.pendingCleanup.read()) {
      return;
    }
    // Repeats because another match can be deleted while files are being removed.
    while (true) {
      const hasDirectory = await files.exists(this.directory);
      const fileNames = hasDirectory ? await files.listDirectory(this.directory) : [];
      const unusedNames = this.filterUnusedNames(fileNames);
      if (unusedNames.length === 0) {
        break;
      }
      for (const fileName of unusedNames) {
        await files.remove(this.getPath(fileName));
      }
    }
    if (this.draftUris.size === 0 && !this.stores.main.store.isFailing) {
      this.pendingCleanup.write(null);
    }
  }

  /** Searches the records' text, so that a damaged match keeps its photos too. */
  private filterUnusedNames(fileNames: string[]): string[] {
    if (fileNames.length === 0) {
      return [];
    }
    const { main, deviceOnly } = this.stores;
    const matchTexts = main.store
      .listKeys(MATCH_KEY_PREFIX, QUARANTINE_KEY_PREFIX)
      .flatMap(key => main.store.listPossibleValues(key));
    const displayTexts = [REPLICA_KEYS.snapshot, DEVICE_ONLY_KEYS.displayBoard].flatMap(key =>
      deviceOnly.store.listPossibleValues(key),
    );
    const namePattern = new RegExp(PHOTO_NAME_PATTERN, 'g');
    const usedNames = new Set(
      [...matchTexts, ...displayTexts].flatMap(text => text.match(namePattern) ?? []),
    );
    return fileNames.filter(name => !usedNames.has(name) && !this.draftUris.has(name));
  }

  private getPath(fileName: string): string {
    return `${this.directory}/${fileName}`;
  }
}
