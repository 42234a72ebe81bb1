import type { TFunction } from 'i18next';

import type { EntryTime } from '@data/export/exportText';
import { hasClock } from '@domain/match/clock';
import { formatEventReading } from '@domain/match/clockText';
import type { TimelineEntry } from '@domain/match/report';
import type { Rules } from '@domain/match/rules';

import { formatShortPeriod } from './matchText';

export function formatEntryTime(t: TFunction, rules: Rules, entry: TimelineEntry): EntryTime {
  if (entry.isInShootOut) {
    return { period: t('report.penalties'), clock: null };
  }
  return {
    period: formatShortPeriod(t, rules, entry.event.period),
    clock: hasClock(rules) ? formatEventReading(rules, entry.event) : null,
  };
}
