import { CLOSE_CODES } from './closeCodes';
import { ProtocolError } from './protocolError';

const MAX_ASCII_BYTE = 0x7f;

interface ByteRange {
  min: number;
  max: number;
}

const CONTINUATION_RANGE: ByteRange = { min: 0x80, max: 0xbf };

/** The lead bytes that restrict the next byte (RFC 3629, section 4). */
const SECOND_BYTE_RANGES = new Map<number, ByteRange>([
  [0xe0, { min: 0xa0, max: 0xbf }], // Excludes overlong encodings.
  [0xed, { min: 0x80, max: 0x9f }], // Excludes surrogates.
  [0xf0, { min: 0x90, max: 0xbf }], // Excludes overlong encodings.
  [0xf4, { min: 0x80, max: 0x8f }], // Excludes code points above U+10FFFF.
]);

function createUtf8Error(detail: string): ProtocolError {
  return new ProtocolError(`Invalid UTF-8: ${detail}`, CLOSE_CODES.invalidPayload);
}

function countContinuationBytes(leadByte: number): number {
  if (leadByte < 0xc2 || leadByte > 0xf4) {
    throw createUtf8Error(`leadByte=${leadByte}`);
  }
  if (leadByte < 0xe0) {
    return 1;
  }
  return leadByte < 0xf0 ? 2 : 3;
}

/** Validates UTF-8 incrementally. Both methods throw ProtocolError on invalid input. */
export class Utf8Validator {
  private missingByteCount = 0;
  private nextByteRange = CONTINUATION_RANGE;

  /** `bytes` may start or end inside a code point. */
  validateChunk(bytes: Uint8Array): void {
    const byteCount = bytes.length;
    for (let index = 0; index < byteCount; index++) {
      const byte = bytes[index]!;
      if (this.missingByteCount > 0) {
        if (byte < this.nextByteRange.min || byte > this.nextByteRange.max) {
          throw createUtf8Error(`continuationByte=${byte}`);
        }
        this.missingByteCount--;
        this.nextByteRange = CONTINUATION_RANGE;
      } else if (byte > MAX_ASCII_BYTE) {
        this.missingByteCount = countContinuationBytes(byte);
        this.nextByteRange = SECOND_BYTE_RANGES.get(byte) ?? CONTINUATION_RANGE;
      }
    }
  }

  validateEnd(): void {
    if (this.missingByteCount > 0) {
      throw createUtf8Error(`missingByteCount=${this.missingByteCount}`);
    }
  }
}
