import fc from 'fast-check';

import { getReadingMs } from '@domain/match/clock';
import { formatReading } from '@domain/match/clockText';
import { parseJson } from '@domain/text/json';

import { startMatch } from '../../../test/support/matches';
import {
  authFailSchema,
  controllerMessageSchema,
  displayMessageSchema,
  helloSchema,
  nonceMessageSchema,
} from './messages';

const FUZZ_OPTIONS = { seed: 6455, numRuns: 2000 };
const SCHEMAS = [
  helloSchema,
  nonceMessageSchema,
  authFailSchema,
  controllerMessageSchema,
  displayMessageSchema,
];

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
