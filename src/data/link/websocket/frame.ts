// The frame layout of RFC 6455, section 5.2.

export const OPCODES = {
  continuation: 0x0,
  text: 0x1,
  binary: 0x2,
  close: 0x8,
  ping: 0x9,
  pong: 0xa,
} as const;

export const FIRST_BYTE_BITS = { final: 0x80, reserved: 0x70, opcode: 0x0f } as const;
export const SECOND_BYTE_BITS = { masked: 0x80, length: 0x7f } as const;

/** Values of the 7-bit length field which mean that an extended length follows. */
export const LENGTH_MARKERS = { uint16: 126, uint64: 127 } as const;
export const MAX_INLINE_LENGTH = 125;
export const MAX_UINT16_LENGTH = 0xffff;

export const BASE_HEADER_BYTES = 2;
export const MASKING_KEY_BYTES = 4;

export interface Frame {
  isFinal: boolean;
  opcode: number;
  payload: Uint8Array;
}
