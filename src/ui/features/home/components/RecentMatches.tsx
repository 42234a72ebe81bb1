import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchRepository } from '@data/storage/matchRepository';
import type { Match } from '@domain/match/match';
import { Button } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { MatchCard } from '@ui/shared/components/MatchCard';
import { Notice } from '@ui/shared/components/Notice';
import { Typography } from '@ui/shared/components/Typography';
import { useMatchQuery } from '@ui/shared/hooks/store';
import { useToday } from '@ui/shared/hooks/useToday';
import { formatDate, formatRelativeDay } from '@ui/shared/i18n/dateText';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { useOpenMatch } from '@ui/shared/navigation/useOpenMatch';

const RECENT_MATCH_COUNT = 3;

function loadCandidates(matches: MatchRepository): Match[] {
  return matches.loadRecentMatches(RECENT_MATCH_COUNT + 1);
}

/** `excludedId` is the match that Home already shows as resumable. */
export function RecentMatches({ excludedId }: { excludedId: string | null }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const openMatch = useOpenMatch();
  const todayMs = useToday();
  const matches = useMatchQuery(loadCandidates)
    .filter(match => match.id !== excludedId)
    .slice(0, RECENT_MATCH_COUNT);
  return (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.wrappingRow}>
        <Typography role="heading" variant="title" style={layoutStyles.grow}>
          {t('home.recentMatches')}
        </Typography>
        <Button
          variant="link"
          label={t('history.title')}
          onPress={() => navigation.navigate('History')}
        />
      </View>
      {matches.map(match => (
        <MatchCard
          key={match.id}
          testID="recent-match"
          match={match}
          dateText={`${formatRelativeDay(i18n, match.createdAt, todayMs)}, ${formatDate(i18n, 'time', match.createdAt)}`}
          onPress={() => openMatch(match)}
        />
      ))}
      {matches.length === 0 && (
        <Notice
          icon="trophy-outline"
          title={t(excludedId === null ? 'history.emptyTitle' : 'home.noOtherMatches')}
          message={t('history.emptyMessage')}
        />
      )}
    </View>
  );
}
