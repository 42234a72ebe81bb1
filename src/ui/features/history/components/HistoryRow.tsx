import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { Icon } from '@ui/shared/components/Icon';
import { MatchCard } from '@ui/shared/components/MatchCard';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useAppContext, useMatchQuery } from '@ui/shared/hooks/store';
import { formatDate, formatRelativeDay, isSameDay } from '@ui/shared/i18n/dateText';
import { useOpenMatch } from '@ui/shared/navigation/useOpenMatch';
import { SPACING } from '@ui/shared/theme/metrics';

import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  matchId: string;
  /** When the match in the row above was created. A new day gets a heading. */
  previousCreatedAt: string | undefined;
  onDelete(match: Match): void;
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  heading: { paddingVertical: SPACING.sm },
  deleteButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 9,
  },
});

function HistoryRowView({
  matchId,
  previousCreatedAt,
  onDelete,
}: HistoryRowProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { clock } = useAppContext();
  const openMatch = useOpenMatch();
  const match = useMatchQuery(
    useCallback(matches => matches.loadSnapshot(matchId)?.match, [matchId]),
  );
  if (!match) {
    return null;
  }
  const startsDay =
    previousCreatedAt === undefined ||
    !isSameDay(new Date(previousCreatedAt), new Date(match.createdAt));
  return (
    <View style={styles.row}>
      {startsDay && (
        <Typography role="heading" variant="overline" tone="muted" style={styles.heading}>
          {formatRelativeDay(i18n, match.createdAt, clock.getNowMs())}
        </Typography>
      )}
      <SwipeToDelete itemId={matchId} onDelete={() => onDelete(match)}>
        <MatchCard
          testID="match-row"
          match={match}
          dateText={formatDate(i18n, 'time', match.createdAt)}
          onPress={() => openMatch(match)}
        />
        <Touchable
          role="button"
          label={t('history.removeMatch', { home: match.home.name, away: match.away.name })}
          style={styles.deleteButton}
          onPress={() => onDelete(match)}
        >
          <Icon name="trash-can-outline" size={18} tone="muted" />
        </Touchable>
      </SwipeToDelete>
    </View>
  );
}

export const HistoryRow = memo(HistoryRowView);
