import fc from 'fast-check';

import { getReadingMs } from '@domain/match/clock';
import { formatReading } from '@domain/match/clockText';
import { parseJson } from '@domain/text/json';

import { startMatch } from '../../../test/support/matches';
import { authFailSchema, authOkSchema, helloSchema, nonceMessageSchema } from './handshakeMessages';
import { controllerMessageSchema, displayMessageSchema } from './syncMessages';

const FUZZ_OPTIONS = { seed: 6455, numRuns: 2000 };
const HEX_16 = 'ab'.repeat(16);
const HEX_32 = 'ab'.repeat(32);
const PART = { index: 0, count: 1, data: '' };
const PAIR_HELLO = { type: 'hello', v: 2, name: 'Phone', nonce: HEX_16, share: HEX_32 };
/** Valid messages with only their required fields. */
const EXAMPLES = [
  [PAIR_HELLO, helloSchema],
  [{ type: 'hello', v: 2, nonce: HEX_16, sessionId: HEX_16 }, helloSchema],
  [{ type: 'nonce', id: HEX_16, nonce: HEX_16 }, nonceMessageSchema],
  [{ type: 'authOk', name: 'Tablet', copy: null }, authOkSchema],
  [{ type: 'authFail', reason: 'busy' }, authFailSchema],
  [{ type: 'state', match: null, rev: 0, now: 0 }, controllerMessageSchema],
  [{ type: 'photo', hash: HEX_32, ...PART }, controllerMessageSchema],
  [{ type: 'replica', ...PART }, controllerMessageSchema],
  [{ type: 'recordRequest', now: 0 }, controllerMessageSchema],
  [{ type: 'ack', matchId: null, rev: 0 }, displayMessageSchema],
  [{ type: 'record', ...PART }, displayMessageSchema],
];
const SCHEMAS = EXAMPLES.map(([, schema]) => schema);

describe.each(EXAMPLES)('%j', (message, schema) => {
  const isAccepted = fields => schema.safeParse({ ...message, ...fields }).success;

  it('is accepted with an unknown field', () => {
    expect(isAccepted({ extra: 1 })).toBe(true);
  });

  it.each([[undefined], [true], [[]], [{}], [1e300]])('is rejected with %j in any field', value => {
    expect(Object.keys(message).filter(field => isAccepted({ [field]: value }))).toEqual([]);
  });
});

it.each([
  ['é'.repeat(31), true],
  ['é'.repeat(32), false],
])('limits a name in bytes: %s is accepted=%s', (name, expected) => {
  expect(helloSchema.safeParse({ ...PAIR_HELLO, name }).success).toBe(expected);
});

it('rejects arbitrary text and JSON without throwing', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...SCHEMAS), (text, schema) => {
      expect(parseJson(text, schema)).toBeNull();
    }),
    FUZZ_OPTIONS,
  );
});

it('rejects deeply nested JSON without throwing', () => {
  expect(parseJson('['.repeat(60_000) + ']'.repeat(60_000), controllerMessageSchema)).toBeNull();
});

it('accepts a state with a mutated field only if its clock can still be drawn', () => {
  const { match } = startMatch('basketball');
  const fieldArbitrary = fc.constantFrom(...Object.keys(match), ...Object.keys(match.rules));
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.double(), fc.integer({ min: -2, max: 200 }));
  let acceptedCount = 0;
  fc.assert(
    fc.property(fieldArbitrary, valueArbitrary, (field, value) => {
      const mutatedMatch = { ...match, rules: { ...match.rules, [field]: value }, [field]: value };
      const state = parseJson(
        JSON.stringify({ type: 'state', match: mutatedMatch, rev: 1, now: 0 }),
        controllerMessageSchema,
      );
      if (state) {
        acceptedCount += 1;
        expect(formatReading(getReadingMs(state.match, 0), 'down')).toMatch(/^\d+[:.]\d+$/);
      }
    }),
    FUZZ_OPTIONS,
  );
  expect(acceptedCount).toBeGreaterThan(50);
});
