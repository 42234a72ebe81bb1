import type { MatchAction } from '@domain/match/action';
import { applyMatchAction } from '@domain/match/applyAction';
import type { MatchRecord } from '@domain/match/record';

/** Applies the rules to a record that is not the active match. An ignored action changes nothing. */
export function applyRecordAction(
  record: MatchRecord,
  action: MatchAction,
  nowMs: number,
): MatchRecord {
  const update = applyMatchAction(record.snapshot, action, nowMs);
  return update
    ? { snapshot: update.snapshot, events: [...record.events, ...update.events] }
    : record;
}
