import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getLeadingScore, getScores, type Match } from '@domain/match/match';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import {
  describeResult,
  describeScore,
  formatPeriod,
  formatResult,
} from '@ui/shared/i18n/matchText';

import { useBoardSelector } from '../hooks/useBoardSelector';

function getAnnouncement(t: TFunction, match: Match): string {
  if (match.state === 'finished') {
    return `${describeResult(t, match)}, ${formatResult(t, match)}`;
  }
  if (match.penalties) {
    return `${t('endings.penalties')}, ${describeScore(match, match.penalties)}`;
  }
  const lastGame = match.games.at(-1);
  return lastGame && getLeadingScore(match) === 0
    ? `${formatPeriod(t, match.rules, match.games.length)}, ${describeScore(match, lastGame)}`
    : describeScore(match, getScores(match));
}

/** Tells VoiceOver each new score, how a game ended, and the result. */
export function ScoreAnnouncer(): null {
  const { t } = useTranslation();
  const match = useBoardSelector(boardMatch => boardMatch);
  useAnnouncement(getAnnouncement(t, match));
  return null;
}
