import { useTranslation } from 'react-i18next';

import { getScores, type Match } from '@domain/match/match';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { describeScore } from '@ui/shared/i18n/matchText';

export function useScoreAnnouncement(match: Match): void {
  const { t } = useTranslation();
  useAnnouncement(
    match.penalties
      ? `${t('endings.penalties')}, ${describeScore(match, match.penalties)}`
      : describeScore(match, getScores(match)),
  );
}
