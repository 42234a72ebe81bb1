import { isValidCloseCode } from './closeCodes';
import { ProtocolError } from './protocolError';
import { Utf8Validator } from './utf8Validator';

const CLOSE_CODE_BYTES = 2;

/** A null `code` gives the empty payload. */
export function encodeClosePayload(code: number | null): Uint8Array {
  if (code === null) {
    return new Uint8Array(0);
  }
  const payload = new Uint8Array(CLOSE_CODE_BYTES);
  new DataView(payload.buffer).setUint16(0, code);
  return payload;
}

/** Returns null for an empty `payload`. Throws ProtocolError for an invalid code or reason. */
export function parseCloseCode(payload: Uint8Array): number | null {
  if (payload.length === 0) {
    return null;
  }
  if (payload.length < CLOSE_CODE_BYTES) {
    throw new ProtocolError(`Truncated close code: payloadLength=${payload.length}`);
  }
  const code = new DataView(payload.buffer, payload.byteOffset).getUint16(0);
  if (!isValidCloseCode(code)) {
    throw new ProtocolError(`Invalid close code: code=${code}`);
  }
  const reasonValidator = new Utf8Validator();
  reasonValidator.validateChunk(payload.subarray(CLOSE_CODE_BYTES));
  reasonValidator.validateEnd();
  return code;
}
