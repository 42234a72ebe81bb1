import type { Match } from '@domain/match/match';
import type { Team } from '@domain/match/team';
import { encodeUtf8 } from '@domain/text/bytes';
import { shortenName } from '@domain/text/distinctNames';
import { truncateName } from '@domain/text/names';

import type { ExportText } from './exportText';
import { formatLocalDay, formatLocalTime } from './localTime';
import type { ResultsFilter } from './resultsFilter';

/** Keeps two names and the date within the file systems' limit of 255 bytes. */
const MAX_NAME_BYTES = 100;
const SHORT_NAME_LENGTH = 10;

/** Keeps words and emoji of any script. Android parses paths as URIs, so punctuation must go. */
function createSlug(text: string): string {
  return text.match(/[\p{L}\p{M}\p{N}\p{So}]+/gu)?.join('-') ?? '';
}

function createTeamSlug({ name, side }: Team, opponent: Team): string {
  const isTooLong = encodeUtf8(name).length > MAX_NAME_BYTES;
  const shortName = isTooLong ? shortenName(name, opponent.name, SHORT_NAME_LENGTH) : name;
  return createSlug(truncateName(shortName, MAX_NAME_BYTES)) || side;
}

/** Returns `YYYY-MM-DD-HHMM`. */
function createTimeSlug(time: string | number): string {
  return formatLocalTime(time).replace(/ (\d+):(\d+):\d+$/, '-$1$2');
}

export function getMatchFileStem({ createdAt, home, away }: Match): string {
  return `${createTimeSlug(createdAt)}-${createTeamSlug(home, away)}-vs-${createTeamSlug(away, home)}`;
}

export function getResultsFileStem(filter: ResultsFilter, nowMs: number, text: ExportText): string {
  const timeSlug = filter.day === null ? createTimeSlug(nowMs) : formatLocalDay(filter.day);
  return `${timeSlug}-${createSlug(text.nameResults(filter.sport).toLowerCase())}`;
}
