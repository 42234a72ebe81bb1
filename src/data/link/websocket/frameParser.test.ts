import { decodeHex, encodeUtf8 } from '@domain/text/bytes';

import { ByteQueue } from './byteQueue';
import { OPCODES } from './frame';
import { readFrame } from './frameParser';

// The examples of RFC 6455, section 5.7.
const UNMASKED_HELLO = '810548656c6c6f';
const MASKED_HELLO = '818537fa213d7f9f4d5158';

function parseHex(hex: string, isMaskExpected: boolean) {
  const input = new ByteQueue();
  input.append(decodeHex(hex));
  return readFrame(input, { isMaskExpected, maxDataBytes: 2 ** 20 });
}

test.each([
  ['an unmasked', UNMASKED_HELLO, false],
  ['a masked', MASKED_HELLO, true],
])('parses %s frame', (_name, hex, isMaskExpected) => {
  expect(parseHex(hex, isMaskExpected)).toEqual({
    isFinal: true,
    opcode: OPCODES.text,
    payload: encodeUtf8('Hello'),
  });
});

test('returns null for every incomplete prefix of a frame', () => {
  for (let hexLength = 0; hexLength < MASKED_HELLO.length; hexLength += 2) {
    expect(parseHex(MASKED_HELLO.slice(0, hexLength), true)).toBeNull();
  }
});

test.each([
  ['an unmasked frame from a client', UNMASKED_HELLO, true],
  ['a masked frame from a server', MASKED_HELLO, false],
  ['length 125 in the 16-bit form', '827e007d', false],
  ['length 65535 in the 64-bit form', '827f000000000000ffff', false],
  ['a length with its most significant bit set', '827f8000000000000000', false],
])('rejects %s with 1002', (_name, hex, isMaskExpected) => {
  expect(() => parseHex(hex, isMaskExpected)).toThrow(expect.objectContaining({ closeCode: 1002 }));
});
