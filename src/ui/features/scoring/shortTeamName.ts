import type { TFunction } from 'i18next';

import type { Countdown, Match } from '@domain/match/match';
import { getOpponent, type Side } from '@domain/match/team';
import { shortenName } from '@domain/text/distinctNames';
import { describeCountdown } from '@ui/shared/i18n/matchText';

const MAX_CAPTION_NAME_LENGTH = 10;

/** Returns a name that fits a control's caption and differs from the other team's. */
export function getShortTeamName(match: Match, side: Side): string {
  return shortenName(match[side].name, match[getOpponent(side)].name, MAX_CAPTION_NAME_LENGTH);
}

/** Like `describeCountdown`, for a caption that lies between buttons. */
export function describeCountdownBriefly(t: TFunction, match: Match, countdown: Countdown): string {
  return describeCountdown(t, match, countdown, side => getShortTeamName(match, side));
}
