import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import { formatRunningScore, getCancellation, type TimelineEntry } from '@domain/match/report';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { describeEvent } from '@ui/shared/i18n/matchText';
import { formatEntryTime } from '@ui/shared/i18n/reportText';
import { MIN_TARGET_SIZE, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { TeamDot } from './TeamDot';

interface TimelineRowProps {
  match: Match;
  entry: TimelineEntry;
  onPress?(): void;
}

const useStyles = createThemedStyles(palette => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  timeWithClock: { minWidth: 36 },
  cancelled: { textDecorationLine: 'line-through' },
  score: { fontSize: 21 },
}));

export function TimelineRow({ match, entry, onPress }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { event } = entry;
  const { rules } = match;
  const { period, clock } = formatEntryTime(t, rules, entry);
  const runningScore = formatRunningScore(entry);
  const cancellation = getCancellation(entry);
  const isCorrection = event.type === 'correction' || event.type === 'boardCorrection';
  const isProminent = cancellation === null && (isCorrection || runningScore !== null);
  const cells = (
    <>
      <Typography variant="caption" tone="muted" style={hasClock(rules) && styles.timeWithClock}>
        {clock === null ? period : `${period}\n${clock}`}
      </Typography>
      {isCorrection ? (
        <Icon name="wrench" size={12} tone="accentText" />
      ) : (
        <TeamDot match={match} side={event.team} />
      )}
      <Typography
        variant={isCorrection ? 'control' : 'body'}
        tone={isProminent ? 'text' : 'muted'}
        style={[layoutStyles.fill, cancellation && styles.cancelled]}
      >
        {describeEvent(t, match, event)}
      </Typography>
      {cancellation ? (
        <Typography variant="caption" tone="muted">
          {t(`report.${cancellation}`)}
        </Typography>
      ) : (
        <Typography variant="digits" style={styles.score}>
          {runningScore}
        </Typography>
      )}
    </>
  );
  const rowProps = { testID: 'timeline-row', style: [layoutStyles.row, styles.row] };
  return onPress ? (
    <Touchable role="button" label={null} onPress={onPress} {...rowProps}>
      {cells}
      <Icon name="pencil-outline" size={18} tone="accentText" />
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {cells}
    </View>
  );
}
