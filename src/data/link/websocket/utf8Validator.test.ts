import { isUtf8 } from 'node:buffer';

import fc from 'fast-check';

import { encodeUtf8 } from '@domain/text/bytes';

import { ProtocolError } from './protocolError';
import { Utf8Validator } from './utf8Validator';

const PARAMETERS = { seed: 3629, numRuns: 5000 };
const CONTINUATION_BOUNDARIES = [0x7f, 0x80, 0x8f, 0x90, 0x9f, 0xa0, 0xbf, 0xc0];

function isAccepted(bytes: Uint8Array, splitIndex: number) {
  const validator = new Utf8Validator();
  try {
    validator.validateChunk(bytes.subarray(0, splitIndex));
    validator.validateChunk(bytes.subarray(splitIndex));
    validator.validateEnd();
    return true;
  } catch (error) {
    if (error instanceof ProtocolError) {
      return false;
    }
    throw error;
  }
}

test('accepts any encoded text, split at any index', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(40), (text, splitIndex) =>
      isAccepted(encodeUtf8(text), splitIndex),
    ),
    PARAMETERS,
  );
});

test("agrees with Node's validator on sequences of boundary bytes", () => {
  const leadBytes = fc.noBias(fc.integer({ min: 0xbf, max: 0xf8 }));
  const trailingBytes = fc.array(fc.constantFrom(...CONTINUATION_BOUNDARIES), { maxLength: 3 });
  fc.assert(
    fc.property(leadBytes, trailingBytes, fc.nat(4), (leadByte, trailing, splitIndex) => {
      const bytes = Uint8Array.of(leadByte, ...trailing);
      return isAccepted(bytes, splitIndex) === isUtf8(bytes);
    }),
    PARAMETERS,
  );
});
