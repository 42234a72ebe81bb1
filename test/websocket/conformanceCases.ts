import { decodeHex, encodeUtf8 } from '@domain/text/bytes';

import {
  BINARY,
  BOUNDARY_LENGTHS,
  CLOSE,
  CONTINUATION,
  createCloseFrame,
  createFragments,
  createPayload,
  type FrameSpec,
  PING,
  PONG,
  splitBytes,
  TEXT,
} from './wireFormat';

/** The frames that an echoing endpoint receives, and all the frames that it must write. */
type ConformanceCase = [name: string, input: FrameSpec[], expected: FrameSpec[]];

const MESSAGE = { opcode: TEXT, payload: 'score' };
const FIRST_FRAGMENT = { opcode: TEXT, payload: 'sc', isFinal: false };
const LAST_FRAGMENT = { opcode: CONTINUATION, payload: 'ore' };
const PING_FRAME = { opcode: PING, payload: decodeHex('00fffe') };
const PONG_FRAME = { ...PING_FRAME, opcode: PONG };
const NORMAL_CLOSE = createCloseFrame(1000);
const PROTOCOL_ERROR = createCloseFrame(1002);
const INVALID_PAYLOAD = createCloseFrame(1007);
const MULTIBYTE_TEXT = 'Århus 東京 🏀';

const VALID_CODE_POINTS = [
  0, 0x7f, 0x80, 0x7ff, 0x800, 0xd7ff, 0xe000, 0xfeff, 0xfffd, 0xffff, 0x10000, 0x10ffff,
];
const INVALID_UTF8_HEX = {
  'a lone continuation byte': '80',
  'an extra continuation byte': 'c3a9a9',
  'a lead byte before ASCII': 'c341',
  'a truncated 2-byte sequence': 'c3',
  'a truncated 3-byte sequence': 'e69d',
  'a truncated 4-byte sequence': 'f09f8f',
  'an overlong 2-byte sequence': 'c1bf',
  'an overlong 3-byte sequence': 'e09fbf',
  'an overlong 4-byte sequence': 'f08fbfbf',
  'the first surrogate': 'eda080',
  'the last surrogate': 'edbfbf',
  'a surrogate pair': 'eda0bcedbf80',
  'U+110000': 'f4908080',
  'the lead byte 0xf5': 'f5808080',
  'a 5-byte sequence': 'f888808080',
  'the byte 0xff': 'ff',
};
const RESERVED_OPCODES = [3, 4, 5, 6, 7, 11, 12, 13, 14, 15];
const VALID_CLOSE_CODES = [1000, 1001, 1002, 1003, 1007, 1008, 1009, 1010, 1011, 1014, 3000, 4999];
const INVALID_CLOSE_CODES = [0, 999, 1004, 1005, 1006, 1015, 1016, 2999, 5000, 65535];

function createEchoCase(name: string, frame: FrameSpec): ConformanceCase {
  return [`echoes ${name}`, [frame], [frame]];
}

/** The message before `frames` must be echoed, and the ping after them ignored. */
function createRejectionCase(
  name: string,
  frames: FrameSpec[],
  expectedClose = PROTOCOL_ERROR,
): ConformanceCase {
  return [`rejects ${name}`, [MESSAGE, ...frames, PING_FRAME], [MESSAGE, expectedClose]];
}

const framingCases = BOUNDARY_LENGTHS.flatMap(length => [
  createEchoCase(`${length} text bytes`, { opcode: TEXT, payload: 'a'.repeat(length) }),
  createEchoCase(`${length} binary bytes`, { opcode: BINARY, payload: createPayload(length) }),
]);

const pingCases: ConformanceCase[] = [
  ...[0, 1, 125].map((length): ConformanceCase => [
    `answers a ping of ${length} bytes`,
    [{ opcode: PING, payload: createPayload(length) }],
    [{ opcode: PONG, payload: createPayload(length) }],
  ]),
  ['answers a ping whose payload is not UTF-8', [PING_FRAME], [PONG_FRAME]],
  [
    'answers consecutive pings in order',
    ['a', 'b', 'c'].map(payload => ({ opcode: PING, payload })),
    ['a', 'b', 'c'].map(payload => ({ opcode: PONG, payload })),
  ],
  ['ignores an unsolicited pong', [PONG_FRAME, MESSAGE], [MESSAGE]],
  createRejectionCase('a ping of 126 bytes', [{ opcode: PING, payload: createPayload(126) }]),
];

const reservedBitCases = [
  ...[1, 2, 3, 4, 5, 6, 7].map(reservedBits =>
    createRejectionCase(`a message with RSV=${reservedBits}`, [{ ...MESSAGE, reservedBits }]),
  ),
  createRejectionCase('a ping with RSV=1', [{ ...PING_FRAME, reservedBits: 1 }]),
  createRejectionCase('a close with RSV=4', [{ ...NORMAL_CLOSE, reservedBits: 4 }]),
];

const opcodeCases = RESERVED_OPCODES.map(opcode =>
  createRejectionCase(`opcode ${opcode}`, [{ opcode }]),
);

const fragmentationCases: ConformanceCase[] = [
  ['joins two fragments', [FIRST_FRAGMENT, LAST_FRAGMENT], [MESSAGE]],
  ['joins empty fragments', createFragments(TEXT, ['', '', '']), [{ opcode: TEXT }]],
  ['joins empty outer fragments', createFragments(TEXT, ['', 'score', '']), [MESSAGE]],
  [
    'joins consecutive fragmented messages',
    [FIRST_FRAGMENT, LAST_FRAGMENT, FIRST_FRAGMENT, LAST_FRAGMENT],
    [MESSAGE, MESSAGE],
  ],
  [
    'answers a ping between fragments',
    [FIRST_FRAGMENT, PING_FRAME, LAST_FRAGMENT],
    [PONG_FRAME, MESSAGE],
  ],
  createRejectionCase('a fragmented ping', createFragments(PING, ['a', 'b'])),
  createRejectionCase('a non-final pong', [{ ...PONG_FRAME, isFinal: false }]),
  createRejectionCase('a final continuation outside a message', [LAST_FRAGMENT]),
  createRejectionCase('a non-final continuation outside a message', [
    { ...LAST_FRAGMENT, isFinal: false },
  ]),
  createRejectionCase('a new message inside a fragmented one', [FIRST_FRAGMENT, MESSAGE]),
];

const utf8Cases: ConformanceCase[] = [
  ...VALID_CODE_POINTS.map(codePoint =>
    createEchoCase(`U+${codePoint.toString(16)}`, {
      opcode: TEXT,
      payload: String.fromCodePoint(codePoint),
    }),
  ),
  [
    'joins code points that span fragments',
    createFragments(TEXT, splitBytes(encodeUtf8(MULTIBYTE_TEXT), 1)),
    [{ opcode: TEXT, payload: MULTIBYTE_TEXT }],
  ],
  ...Object.entries(INVALID_UTF8_HEX).flatMap(([name, hex]) => [
    createRejectionCase(name, [{ opcode: TEXT, payload: decodeHex(hex) }], INVALID_PAYLOAD),
    createRejectionCase(
      `${name} in 1-byte fragments`,
      createFragments(TEXT, ['a', ...splitBytes(decodeHex(hex), 1)]),
      INVALID_PAYLOAD,
    ),
  ]),
  createRejectionCase(
    'invalid text before the final fragment',
    [FIRST_FRAGMENT, { opcode: CONTINUATION, payload: decodeHex('f490'), isFinal: false }],
    INVALID_PAYLOAD,
  ),
];

const closeCases: ConformanceCase[] = [
  ['echoes a message before a close', [MESSAGE, NORMAL_CLOSE], [MESSAGE, NORMAL_CLOSE]],
  ['ignores a second close', [NORMAL_CLOSE, NORMAL_CLOSE], [NORMAL_CLOSE]],
  ['ignores a ping after a close', [NORMAL_CLOSE, PING_FRAME], [NORMAL_CLOSE]],
  ['ignores a message after a close', [NORMAL_CLOSE, MESSAGE], [NORMAL_CLOSE]],
  ['closes between fragments', [FIRST_FRAGMENT, NORMAL_CLOSE, LAST_FRAGMENT], [NORMAL_CLOSE]],
  ['accepts a reason of 123 bytes', [createCloseFrame(1000, '東'.repeat(41))], [NORMAL_CLOSE]],
  createEchoCase('a close without a code', { opcode: CLOSE }),
  createRejectionCase('a 1-byte close payload', [{ opcode: CLOSE, payload: 'a' }]),
  createRejectionCase('a reason of 124 bytes', [createCloseFrame(1000, 'a'.repeat(124))]),
  ...['eda080', 'e69d'].map(hex =>
    createRejectionCase(
      `the invalid UTF-8 reason ${hex}`,
      [createCloseFrame(1000, decodeHex(hex))],
      INVALID_PAYLOAD,
    ),
  ),
  ...VALID_CLOSE_CODES.map(code => createEchoCase(`close code ${code}`, createCloseFrame(code))),
  ...INVALID_CLOSE_CODES.map(code =>
    createRejectionCase(`close code ${code}`, [createCloseFrame(code)]),
  ),
];

const autoFragmentationCase: ConformanceCase = [
  'joins a 64 KB message from equal fragments',
  createFragments(BINARY, splitBytes(createPayload(65536), 1400)),
  [{ opcode: BINARY, payload: createPayload(65536) }],
];

/** Numbered after the sections of the Autobahn test suite that cover the same behavior. */
export const CONFORMANCE_SECTIONS: Record<string, ConformanceCase[]> = {
  '1 framing': framingCases,
  '2 pings and pongs': pingCases,
  '3 reserved bits': reservedBitCases,
  '4 opcodes': opcodeCases,
  '5 fragmentation': fragmentationCases,
  '6 UTF-8': utf8Cases,
  '7 close handling': closeCases,
  '10 auto-fragmentation': [autoFragmentationCase],
};
