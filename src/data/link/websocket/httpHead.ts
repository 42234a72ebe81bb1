import { decodeUtf8, encodeUtf8 } from '@domain/text/bytes';

import type { ByteQueue } from './byteQueue';
import { HTTP_STATUSES, UpgradeError } from './upgradeError';

const MAX_HEAD_BYTES = 4096;

const CRLF = '\r\n';
const HEAD_TERMINATOR = encodeUtf8(CRLF + CRLF);
const HEADER_LINE_PATTERN = /^([\w!#$%&'*+.^`|~-]+):([^\0\r\n]*)$/;

/** An HTTP/1.1 request or response up to its blank line. */
export interface HttpHead {
  startLine: string;
  /** Names are lowercase. The values of a repeated header are joined with commas. */
  headers: Map<string, string>;
}

export function encodeHttpHead(startLine: string, headers: Record<string, string>): Uint8Array {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return encodeUtf8([startLine, ...headerLines].join(CRLF) + CRLF + CRLF);
}

function parseHttpHead(text: string): HttpHead {
  const [startLine = '', ...headerLines] = text.split(CRLF);
  const headers = new Map<string, string>();
  for (const line of headerLines) {
    const [, rawName, rawValue] = HEADER_LINE_PATTERN.exec(line) ?? [];
    if (rawName === undefined || rawValue === undefined) {
      throw new UpgradeError(`Malformed header: line=${line}`);
    }
    const name = rawName.toLowerCase();
    const value = rawValue.trim();
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  return { startLine, headers };
}

function hasTerminatorAt(bytes: Uint8Array, offset: number): boolean {
  return HEAD_TERMINATOR.every((byte, index) => bytes[offset + index] === byte);
}

/** Reads the one HTTP head that starts a stream. */
export class HttpHeadReader {
  /** Kept between calls so that bytes are not rescanned when they arrive one at a time. */
  private scanOffset = 0;

  /**
   * Removes the head from `input`, or returns null while it is incomplete.
   * Throws UpgradeError if it is malformed or exceeds MAX_HEAD_BYTES.
   */
  readHead(input: ByteQueue): HttpHead | null {
    const bytes = input.peek().subarray(0, MAX_HEAD_BYTES);
    while (this.scanOffset + HEAD_TERMINATOR.length <= bytes.length) {
      if (hasTerminatorAt(bytes, this.scanOffset)) {
        const headBytes = input.read(this.scanOffset + HEAD_TERMINATOR.length);
        return parseHttpHead(decodeUtf8(headBytes.subarray(0, this.scanOffset)));
      }
      this.scanOffset++;
    }
    if (bytes.length === MAX_HEAD_BYTES) {
      throw new UpgradeError(
        `HTTP head exceeds ${MAX_HEAD_BYTES} bytes`,
        HTTP_STATUSES.headersTooLarge,
      );
    }
    return null;
  }
}
