import { createSampleSetup, MatchPlayer } from '../../../dev/matchPlayer';
import { createSeededRandom } from '../../../dev/seededRandom';
import { createRandomAction } from '../../../test/support/randomActions';
import {
  copyRecordWithId,
  matchRecordSchema,
  matchUpdateSchema,
  MAX_RECORD_EVENT_COUNT,
  serializeEvent,
} from './record';
import { SPORT_KEYS } from './rules';

function playRandomRecord(sport, matchId) {
  const randomInt = createSeededRandom(SPORT_KEYS.indexOf(sport) + 1);
  const player = new MatchPlayer(createSampleSetup(sport), matchId);
  for (let count = 0; count < 300; count++) {
    player.advanceTime(randomInt(20_000));
    player.applyAction(createRandomAction(randomInt, player));
  }
  return { snapshot: player.snapshot, events: player.events };
}

const { snapshot, events } = playRandomRecord('basketball', 'first');

function patchFirstEvent(fields) {
  return { snapshot, events: [{ ...events[0], ...fields }, ...events.slice(1)] };
}

describe('matchRecordSchema', () => {
  it.each(SPORT_KEYS)('accepts a random %s match unchanged', sport => {
    const record = playRandomRecord(sport, 'first');
    expect(matchRecordSchema.parse(JSON.parse(JSON.stringify(record)))).toEqual(record);
  });

  it.each([
    ['a missing event', { snapshot, events: events.slice(1) }],
    ['events out of order', { snapshot, events: events.toReversed() }],
    ["another match's event", patchFirstEvent({ matchId: 'second' })],
    ['a time without milliseconds', patchFirstEvent({ at: '2027-01-07T18:05:00Z' })],
    ['an oversized event', patchFirstEvent({ type: 'undo', undoneEventIds: ['x'.repeat(5000)] })],
    [
      'an oversized snapshot',
      { snapshot: { ...snapshot, rallyWinners: 'H'.repeat(300_000) }, events },
    ],
    [
      'too many undo steps',
      { snapshot: { ...snapshot, undoSteps: Array(201).fill(snapshot.undoSteps[0]) }, events },
    ],
    ['null', null],
    ['a missing snapshot', { events }],
  ])('rejects %s', (_description, record) => {
    expect(matchRecordSchema.safeParse(record).success).toBe(false);
  });
});

describe('matchUpdateSchema', () => {
  it("accepts the log's last events", () => {
    expect(matchUpdateSchema.safeParse({ snapshot, events: events.slice(-2) }).success).toBe(true);
  });

  it.each([
    ['events that do not end the log', { snapshot, events: events.slice(0, 2) }],
    [
      'a log past the limit',
      { snapshot: { ...snapshot, eventCount: MAX_RECORD_EVENT_COUNT + 1 }, events: [] },
    ],
  ])('rejects %s', (_description, update) => {
    expect(matchUpdateSchema.safeParse(update).success).toBe(false);
  });
});

it("serializes an event independently of its fields' order", () => {
  const reversedEvent = Object.fromEntries(Object.entries(events[0]).reverse());
  expect(serializeEvent(reversedEvent)).toBe(serializeEvent(events[0]));
});

describe('copyRecordWithId', () => {
  it.each(SPORT_KEYS)('equals the same %s match played under the new id', sport => {
    expect(copyRecordWithId(playRandomRecord(sport, 'first'), 'second')).toEqual(
      playRandomRecord(sport, 'second'),
    );
  });

  it('keeps a team name that equals the old id', () => {
    const copy = copyRecordWithId(playRandomRecord('football', 'Otters'), 'second');
    expect(copy.snapshot.match.away.name).toBe('Otters');
  });
});
