// Builds wire bytes without the codec, so that tests do not share its mistakes.

export const CONTINUATION = 0x0;
export const TEXT = 0x1;
export const BINARY = 0x2;
export const CLOSE = 0x8;
export const PING = 0x9;
export const PONG = 0xa;

/** The lengths on both sides of each boundary between the three length encodings. */
export const BOUNDARY_LENGTHS = [0, 1, 125, 126, 127, 128, 65535, 65536];

// The sample values of RFC 6455, sections 1.3 and 5.7.
export const SAMPLE_KEY = 'dGhlIHNhbXBsZSBub25jZQ==';
export const SAMPLE_ACCEPT_VALUE = 's3pPLMBiTxaQ9kYGzzhZRbK+xOo=';
export const SAMPLE_MASKING_KEY = Uint8Array.of(0x37, 0xfa, 0x21, 0x3d);

export interface FrameSpec {
  opcode: number;
  payload?: string | Uint8Array;
  isFinal?: boolean;
  reservedBits?: number;
  /** Overrides the length in the header. */
  declaredLength?: number;
}

export function createPayload(length: number) {
  return Uint8Array.from({ length }, (_, index) => index % 251);
}

export function splitBytes(bytes: Uint8Array, chunkLength: number) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    chunks.push(bytes.subarray(offset, offset + chunkLength));
  }
  return chunks;
}

export function createCloseFrame(code: number, reason: string | Uint8Array = ''): FrameSpec {
  const payload = Buffer.concat([Buffer.alloc(2), Buffer.from(reason)]);
  payload.writeUInt16BE(code);
  return { opcode: CLOSE, payload };
}

export function createFragments(opcode: number, payloads: (string | Uint8Array)[]): FrameSpec[] {
  return payloads.map((payload, index) => ({
    opcode: index === 0 ? opcode : CONTINUATION,
    payload,
    isFinal: index === payloads.length - 1,
  }));
}

function buildLength(length: number, maskBit: number) {
  if (length < 126) {
    return Buffer.of(maskBit + length);
  }
  if (length < 65536) {
    return Buffer.of(maskBit + 126, Math.floor(length / 256), length % 256);
  }
  const bytes = Buffer.alloc(9);
  bytes.writeUInt8(maskBit + 127);
  bytes.writeBigUInt64BE(BigInt(length), 1);
  return bytes;
}

export function buildFrame(frame: FrameSpec, isMasked: boolean) {
  const { opcode, payload = '', isFinal = true, reservedBits = 0, declaredLength } = frame;
  const payloadBytes = Buffer.from(payload);
  // eslint-disable-next-line no-bitwise
  const maskByte = (byte: number, index: number) => byte ^ SAMPLE_MASKING_KEY[index % 4]!;
  return new Uint8Array(
    Buffer.concat([
      Buffer.of((isFinal ? 0x80 : 0) + reservedBits * 0x10 + opcode),
      buildLength(declaredLength ?? payloadBytes.length, isMasked ? 0x80 : 0),
      ...(isMasked ? [SAMPLE_MASKING_KEY, payloadBytes.map(maskByte)] : [payloadBytes]),
    ]),
  );
}

/** A null value omits the header. */
type Headers = Record<string, string | null>;

function buildHead(startLine: string, headers: Headers) {
  const headerLines = Object.entries(headers)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}\r\n`);
  return new Uint8Array(Buffer.from(`${startLine}\r\n${headerLines.join('')}\r\n`));
}

export function buildRequest(overrides: Headers = {}, startLine = 'GET / HTTP/1.1') {
  return buildHead(startLine, {
    Host: '127.0.0.1:9001',
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Key': SAMPLE_KEY,
    'Sec-WebSocket-Version': '13',
    ...overrides,
  });
}

export function buildResponse(
  overrides: Headers = {},
  startLine = 'HTTP/1.1 101 Switching Protocols',
) {
  return buildHead(startLine, {
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Accept': SAMPLE_ACCEPT_VALUE,
    ...overrides,
  });
}
