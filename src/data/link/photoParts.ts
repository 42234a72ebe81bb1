import { concatBytes } from '@noble/hashes/utils.js';

import type { PhotoMessage } from '@domain/link/messages';
import { PHOTO_PART_BYTES } from '@domain/link/protocol';
import { createImageDataUri } from '@domain/photo/imageFormat';
import type { CryptoProvider } from '@domain/ports/crypto';
import { decodeBase64, encodeBase64, encodeHex } from '@domain/text/bytes';

/** Encodes lazily, so that a large photo never blocks scoring. */
export function* splitPhoto(hash: string, bytes: Uint8Array): Generator<PhotoMessage> {
  const count = Math.ceil(bytes.length / PHOTO_PART_BYTES);
  for (let index = 0; index < count; index++) {
    const part = bytes.slice(index * PHOTO_PART_BYTES, (index + 1) * PHOTO_PART_BYTES);
    yield { type: 'photo', hash, index, count, data: encodeBase64(part) };
  }
}

/** Collects the parts of one photo at a time. The message schema bounds their size and number. */
export class PhotoAssembler {
  private parts: Uint8Array[] = [];

  constructor(private readonly crypto: CryptoProvider) {}

  /** Returns a data URI once the parts form an image that matches the hash, and otherwise null. */
  addPart({ hash, index, count, data }: PhotoMessage): string | null {
    this.parts = [...this.parts.slice(0, index), decodeBase64(data)];
    if (index < count - 1) {
      return null;
    }
    const bytes = concatBytes(...this.parts);
    this.parts = [];
    const isIntact = encodeHex(this.crypto.computeHash('sha256', bytes)) === hash;
    return isIntact ? createImageDataUri(bytes) : null;
  }
}
