import type { Match } from '@domain/match/match';
import { getOpponent, type Side } from '@domain/match/team';
import { shortenName } from '@domain/text/distinctNames';

const MAX_CAPTION_NAME_LENGTH = 10;

/** Returns a name that fits a control's caption and differs from the other team's. */
export function getShortTeamName(match: Match, side: Side): string {
  return shortenName(match[side].name, match[getOpponent(side)].name, MAX_CAPTION_NAME_LENGTH);
}
