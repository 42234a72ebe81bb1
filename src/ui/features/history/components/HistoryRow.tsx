import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { MatchCard } from '@ui/shared/components/MatchCard';
import { useMatchQuery } from '@ui/shared/hooks/store';
import { formatDate } from '@ui/shared/i18n/dateText';
import { useOpenMatch } from '@ui/shared/navigation/useOpenMatch';
import { SPACING } from '@ui/shared/theme/metrics';

import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  matchId: string;
  onDelete(match: Match): void;
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });

function HistoryRowView({ matchId, onDelete }: HistoryRowProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const openMatch = useOpenMatch();
  const match = useMatchQuery(useCallback(matches => matches.loadMatch(matchId), [matchId]));
  if (!match) {
    return null;
  }
  return (
    <View style={styles.row}>
      {/* FlashList reuses this row for other matches, which must not inherit its open state. */}
      <SwipeToDelete key={matchId} onDelete={() => onDelete(match)}>
        <MatchCard
          testID="match-row"
          match={match}
          dateText={formatDate(i18n, 'time', match.createdAt)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(match)}
          onPress={() => openMatch(match)}
        />
      </SwipeToDelete>
    </View>
  );
}

export const HistoryRow = memo(HistoryRowView);
