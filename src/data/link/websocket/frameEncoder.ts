/* eslint-disable no-bitwise */
import { concatBytes } from '@noble/hashes/utils.js';

import {
  BASE_HEADER_BYTES,
  FIRST_BYTE_BITS,
  LENGTH_MARKERS,
  MAX_INLINE_LENGTH,
  MAX_UINT16_LENGTH,
  SECOND_BYTE_BITS,
} from './frame';
import { applyMask } from './masking';

function encodeHeader(opcode: number, payloadLength: number, isMasked: boolean): Uint8Array {
  const firstByte = FIRST_BYTE_BITS.final | opcode;
  const maskBit = isMasked ? SECOND_BYTE_BITS.masked : 0;
  if (payloadLength <= MAX_INLINE_LENGTH) {
    return Uint8Array.of(firstByte, maskBit | payloadLength);
  }
  if (payloadLength <= MAX_UINT16_LENGTH) {
    const secondByte = maskBit | LENGTH_MARKERS.uint16;
    return Uint8Array.of(firstByte, secondByte, payloadLength >> 8, payloadLength & 0xff);
  }
  const header = new Uint8Array(BASE_HEADER_BYTES + 8);
  header.set([firstByte, maskBit | LENGTH_MARKERS.uint64]);
  const view = new DataView(header.buffer);
  view.setUint32(BASE_HEADER_BYTES, Math.floor(payloadLength / 2 ** 32));
  view.setUint32(BASE_HEADER_BYTES + 4, payloadLength % 2 ** 32);
  return header;
}

/** Encodes one unfragmented frame. `maskingKey` is null for a server's frames. */
export function encodeFrame(
  opcode: number,
  payload: Uint8Array,
  maskingKey: Uint8Array | null,
): Uint8Array {
  const header = encodeHeader(opcode, payload.length, maskingKey !== null);
  return maskingKey === null
    ? concatBytes(header, payload)
    : concatBytes(header, maskingKey, applyMask(payload, maskingKey));
}
