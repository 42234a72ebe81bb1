import { getScores, type Match } from '@domain/match/match';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { describeScore } from '@ui/shared/i18n/matchText';

export function useScoreAnnouncement(match: Match): void {
  useAnnouncement(describeScore(match, getScores(match)));
}
