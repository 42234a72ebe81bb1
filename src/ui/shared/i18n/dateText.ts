import type { i18n } from 'i18next';

import { isSameLocalDay } from '@data/export/localTime';

const MINUTE_MS = 60_000;

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { day: 'numeric', month: 'long' },
  dayWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs far more than using one. A formatter keeps the time zone that it was
// created in, so these are in UTC, and `formatDate` applies the device's current zone.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  { language }: i18n,
  style: keyof typeof DATE_STYLES,
  isoTime: string,
): string {
  const key = `${language}/${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(key, formatter);
  const date = new Date(isoTime);
  return formatter.format(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** Returns "Today", "Yesterday" or the date, with its year unless that is the current one. */
export function formatRelativeDay(translator: i18n, isoTime: string, nowMs: number): string {
  const date = new Date(isoTime);
  const today = new Date(nowMs);
  if (isSameLocalDay(isoTime, nowMs)) {
    return translator.t('common.today');
  }
  if (isSameLocalDay(isoTime, new Date(nowMs).setDate(today.getDate() - 1))) {
    return translator.t('common.yesterday');
  }
  return formatDate(
    translator,
    date.getFullYear() === today.getFullYear() ? 'day' : 'dayWithYear',
    isoTime,
  );
}
