import { concatBytes } from '@noble/hashes/utils.js';

import type { Part } from '@domain/link/syncMessages';
import { decodeBase64, encodeBase64 } from '@domain/text/bytes';

export function createPart(bytes: Uint8Array, partBytes: number, index: number): Part {
  return {
    index,
    count: Math.ceil(bytes.length / partBytes),
    data: encodeBase64(bytes.slice(index * partBytes, (index + 1) * partBytes)),
  };
}

/** Encodes lazily, so that a large payload never blocks scoring. */
export function* splitIntoParts(bytes: Uint8Array, partBytes: number): Generator<Part> {
  for (let index = 0; index * partBytes < bytes.length; index++) {
    yield createPart(bytes, partBytes, index);
  }
}

/** Collects the parts of one payload at a time. Index 0 starts a new one. */
export class PartAssembler {
  private parts: Uint8Array[] = [];
  private byteCount = 0;

  constructor(private readonly maxBytes: number) {}

  get partCount(): number {
    return this.parts.length;
  }

  /** A part that is out of order or exceeds `maxBytes` is `invalid`, and discards the payload. */
  addPart({ index, count, data }: Part): Uint8Array | 'incomplete' | 'invalid' {
    if (index === 0) {
      this.discardParts();
    }
    const bytes = decodeBase64(data);
    if (index !== this.parts.length || this.byteCount + bytes.length > this.maxBytes) {
      this.discardParts();
      return 'invalid';
    }
    this.parts.push(bytes);
    this.byteCount += bytes.length;
    if (this.parts.length < count) {
      return 'incomplete';
    }
    const payload = concatBytes(...this.parts);
    this.discardParts();
    return payload;
  }

  private discardParts(): void {
    this.parts = [];
    this.byteCount = 0;
  }
}
