import type { PhotoMessage, PhotoProgress } from '@domain/link/syncMessages';
import { MAX_PHOTO_BYTES } from '@domain/match/team';
import { detectImageFormat } from '@domain/photo/imageFormat';
import type { CryptoProvider } from '@domain/ports/crypto';
import { encodeHex } from '@domain/text/bytes';

import { PartAssembler } from './parts';

export function isIntactPhoto(crypto: CryptoProvider, bytes: Uint8Array, hash: string): boolean {
  return (
    detectImageFormat(bytes) !== null && encodeHex(crypto.computeHash('sha256', bytes)) === hash
  );
}

/** Collects one photo at a time. It outlives a connection, so that a transfer can resume. */
export class PhotoAssembler {
  private readonly parts = new PartAssembler(MAX_PHOTO_BYTES);
  private hash = '';

  constructor(private readonly crypto: CryptoProvider) {}

  getProgress(): PhotoProgress | undefined {
    const { partCount } = this.parts;
    return partCount > 0 ? { hash: this.hash, nextIndex: partCount } : undefined;
  }

  /** Returns the photo once the parts form an image that matches the hash, and otherwise null. */
  addPart(part: PhotoMessage): Uint8Array | null {
    this.hash = part.hash;
    const bytes = this.parts.addPart(part);
    return typeof bytes !== 'string' && isIntactPhoto(this.crypto, bytes, part.hash) ? bytes : null;
  }
}
