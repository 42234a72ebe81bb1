/* eslint-disable no-bitwise */
import type { ByteQueue } from './byteQueue';
import { CLOSE_CODES } from './closeCodes';
import {
  BASE_HEADER_BYTES,
  FIRST_BYTE_BITS,
  type Frame,
  LENGTH_MARKERS,
  MASKING_KEY_BYTES,
  MAX_INLINE_LENGTH,
  MAX_UINT16_LENGTH,
  OPCODES,
  SECOND_BYTE_BITS,
} from './frame';
import { applyMask } from './masking';
import { ProtocolError } from './protocolError';

const KNOWN_OPCODES = new Set<number>(Object.values(OPCODES));

export interface FrameConstraints {
  /** A client masks every frame, and a server masks none. */
  isMaskExpected: boolean;
  /** The payload limit of a data frame. Control frames have their own fixed limit. */
  maxDataBytes: number;
}

interface BaseHeader {
  isFinal: boolean;
  opcode: number;
  isControl: boolean;
  lengthField: number;
}

function parseBaseHeader(view: DataView, isMaskExpected: boolean): BaseHeader {
  const firstByte = view.getUint8(0);
  const secondByte = view.getUint8(1);
  const isFinal = (firstByte & FIRST_BYTE_BITS.final) !== 0;
  const opcode = firstByte & FIRST_BYTE_BITS.opcode;
  const isControl = opcode >= OPCODES.close;
  const isMasked = (secondByte & SECOND_BYTE_BITS.masked) !== 0;
  const lengthField = secondByte & SECOND_BYTE_BITS.length;

  if ((firstByte & FIRST_BYTE_BITS.reserved) !== 0) {
    throw new ProtocolError(`Reserved bits are set: firstByte=${firstByte}`);
  }
  if (!KNOWN_OPCODES.has(opcode)) {
    throw new ProtocolError(`Reserved opcode: opcode=${opcode}`);
  }
  if (isMasked !== isMaskExpected) {
    throw new ProtocolError(`Wrong masking for this direction: isMasked=${isMasked}`);
  }
  if (isControl && !isFinal) {
    throw new ProtocolError(`Fragmented control frame: opcode=${opcode}`);
  }
  if (isControl && lengthField > MAX_INLINE_LENGTH) {
    throw new ProtocolError(`Control frame exceeds ${MAX_INLINE_LENGTH} bytes: opcode=${opcode}`);
  }
  return { isFinal, opcode, isControl, lengthField };
}

function countExtendedLengthBytes(lengthField: number): number {
  if (lengthField <= MAX_INLINE_LENGTH) {
    return 0;
  }
  return lengthField === LENGTH_MARKERS.uint16 ? 2 : 8;
}

function requireMinimalEncoding(payloadLength: number, maxShorterFormLength: number): number {
  if (payloadLength <= maxShorterFormLength) {
    throw new ProtocolError(`Length is not minimally encoded: payloadLength=${payloadLength}`);
  }
  return payloadLength;
}

function parsePayloadLength(view: DataView, lengthField: number): number {
  if (lengthField <= MAX_INLINE_LENGTH) {
    return lengthField;
  }
  if (lengthField === LENGTH_MARKERS.uint16) {
    return requireMinimalEncoding(view.getUint16(BASE_HEADER_BYTES), MAX_INLINE_LENGTH);
  }
  const highWord = view.getUint32(BASE_HEADER_BYTES);
  const lowWord = view.getUint32(BASE_HEADER_BYTES + 4);
  if (highWord >= 2 ** 31) {
    throw new ProtocolError(`Most significant length bit is set: highWord=${highWord}`);
  }
  return requireMinimalEncoding(highWord * 2 ** 32 + lowWord, MAX_UINT16_LENGTH);
}

/**
 * Removes the next frame from `input`, or returns null while that frame is incomplete.
 * Throws ProtocolError as soon as the header is invalid, without waiting for the payload.
 */
export function readFrame(
  input: ByteQueue,
  { isMaskExpected, maxDataBytes }: FrameConstraints,
): Frame | null {
  if (input.length < BASE_HEADER_BYTES) {
    return null;
  }
  const bytes = input.peek();
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const { isFinal, opcode, isControl, lengthField } = parseBaseHeader(view, isMaskExpected);

  const keyOffset = BASE_HEADER_BYTES + countExtendedLengthBytes(lengthField);
  if (bytes.length < keyOffset) {
    return null;
  }
  const payloadLength = parsePayloadLength(view, lengthField);
  if (!isControl && payloadLength > maxDataBytes) {
    throw new ProtocolError(
      `Message is too big: payloadLength=${payloadLength}, maxDataBytes=${maxDataBytes}`,
      CLOSE_CODES.messageTooBig,
    );
  }

  const payloadOffset = keyOffset + (isMaskExpected ? MASKING_KEY_BYTES : 0);
  const frameLength = payloadOffset + payloadLength;
  if (bytes.length < frameLength) {
    return null;
  }
  const rawPayload = input.read(frameLength).subarray(payloadOffset);
  const payload = isMaskExpected
    ? applyMask(rawPayload, bytes.subarray(keyOffset, payloadOffset))
    : rawPayload.slice();
  return { isFinal, opcode, payload };
}
