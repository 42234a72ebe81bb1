import type { EventOfType, ScoreEvent } from './event';
import { getFoulCountStart } from './fouls';
import { hasGames } from './games';
import { isInPlay } from './match';
import type { MatchRecord } from './record';
import type { Rules } from './rules';
import { getOpponent, SIDES, type Side } from './team';

/** Points or fouls that still count after every undo, -1 and correction. */
export interface Entry {
  /** The event that added the entry, or else the correction that last transferred it. */
  eventId: string;
  type: 'point' | 'foul';
  side: Side;
  /** Always above 0. */
  amount: number;
  period: number;
  /** Below `period` only if a handover lost the events that said in which period it happened. */
  earliestPeriod: number;
  clockMs: number;
  /** True if it stands for events that a handover lost. */
  isFromBoard: boolean;
}

export function sumAmounts(entries: Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.amount, 0);
}

export function collectUndoneIds(events: ScoreEvent[]): Set<string> {
  return new Set(events.flatMap(event => (event.type === 'undo' ? event.undoneEventIds : [])));
}

/** Omits the events that were undone. */
export function listEffectiveEvents(events: ScoreEvent[]): ScoreEvent[] {
  const undoneIds = collectUndoneIds(events);
  return events.filter(({ id }) => !undoneIds.has(id));
}

/** Returns the entries in the order of play. Their sums equal the board. */
export function listEffectiveEntries(rules: Rules, events: ScoreEvent[]): Entry[] {
  const entries: Entry[] = [];
  for (const event of listEffectiveEvents(events)) {
    if ((event.type === 'point' || event.type === 'foul') && event.team !== null) {
      addEntry(entries, createEntry(event, event.type, event.team, event.delta));
    } else if (event.type === 'correction') {
      applyCorrection(entries, event);
    } else if (event.type === 'boardCorrection') {
      applyBoardCorrection(entries, event, rules);
    }
  }
  return entries.filter(entry => entry.amount > 0);
}

/** Returns the entries that can be removed or transferred. `events` must be the whole log. */
export function listCorrectableEntries({ snapshot, events }: MatchRecord): Entry[] {
  const { match, eventCount } = snapshot;
  // A missing event may have cancelled any of the others.
  if (!isInPlay(match) || events.length !== eventCount) {
    return [];
  }
  return listEffectiveEntries(match.rules, events).filter(
    entry => !entry.isFromBoard && (!hasGames(match.rules) || entry.period === match.period),
  );
}

function createEntry(event: ScoreEvent, type: Entry['type'], side: Side, amount: number): Entry {
  const { id: eventId, period, clockMs } = event;
  const isFromBoard = event.type === 'boardCorrection';
  const earliestPeriod = isFromBoard ? event.earliestPeriod : period;
  return { eventId, type, side, amount, period, earliestPeriod, clockMs, isFromBoard };
}

/** A negative amount is taken from that side's latest entries. */
function addEntry(entries: Entry[], added: Entry): void {
  if (added.amount > 0) {
    entries.push(added);
    return;
  }
  let remainder = -added.amount;
  for (let index = entries.length - 1; index >= 0 && remainder > 0; index--) {
    const entry = entries[index]!;
    if (entry.type === added.type && entry.side === added.side) {
      const subtracted = Math.min(entry.amount, remainder);
      entry.amount -= subtracted;
      remainder -= subtracted;
    }
  }
}

function applyCorrection(entries: Entry[], event: EventOfType<'correction'>): void {
  const entry = entries.findLast(({ eventId }) => eventId === event.correctedEventId);
  if (entry && event.correction === 'transfer') {
    entry.eventId = event.id;
    entry.side = getOpponent(entry.side);
  } else if (entry) {
    entry.amount = 0;
  }
}

function applyBoardCorrection(
  entries: Entry[],
  event: EventOfType<'boardCorrection'>,
  rules: Rules,
): void {
  // The lost events may have undone the end of a period.
  for (const entry of entries.filter(({ period }) => period > event.period)) {
    entry.amount = 0;
  }
  const boardScores = { home: event.homeScore, away: event.awayScore };
  const firstCountedPeriod = hasGames(rules) ? event.period : 1;
  for (const side of SIDES) {
    const points = entries.filter(
      entry => entry.type === 'point' && entry.side === side && entry.period >= firstCountedPeriod,
    );
    addEntry(entries, {
      ...createEntry(event, 'point', side, boardScores[side] - sumAmounts(points)),
      earliestPeriod: Math.max(event.earliestPeriod, firstCountedPeriod),
    });
    addEntry(entries, {
      ...createEntry(event, 'foul', side, event.foulDeltas[side]),
      earliestPeriod: Math.max(event.earliestPeriod, getFoulCountStart(rules, event.period)),
    });
  }
}
