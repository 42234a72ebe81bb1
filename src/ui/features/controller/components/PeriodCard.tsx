import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getClockToggle, hasClock } from '@domain/match/clock';
import { getCurrentTarget } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import { formatBoardScore } from '@domain/match/outcome';
import type { Scoring } from '@ui/features/scoring';
import { Card } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography, type TypographyProps } from '@ui/shared/components/Typography';
import { useClockText } from '@ui/shared/hooks/useClockText';
import { describeResult, formatPeriod } from '@ui/shared/i18n/matchText';

import { ControlButton } from './ControlButton';

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    paddingLeft: 12,
    paddingRight: 6,
  },
  clock: { fontSize: 36, marginTop: -4, marginBottom: -3 },
  resetButton: { flexGrow: 0, flexBasis: 48 },
  // Yoga would add a minimum width to this button's share, at the clock's expense.
  toggleButton: { flexGrow: 0.8, minWidth: 0, maxWidth: 140 },
});

const FIXED_LINE = { allowFontScaling: false, numberOfLines: 1, style: layoutStyles.shrink };

/** The period, with the clock and its buttons, or the finished games, or the result. */
export function PeriodCard({ scoring }: { scoring: Scoring }): ReactElement {
  const { t } = useTranslation();
  const { match } = scoring;
  const isFinished = match.state === 'finished';
  const showsClock = hasClock(match.rules) && !isFinished;
  const target = getCurrentTarget(match);
  const details = isFinished
    ? describeResult(t, match)
    : match.games.map(game => formatBoardScore(match, game)).join(', ');
  const headingProps: TypographyProps =
    showsClock || details !== ''
      ? { ...FIXED_LINE, variant: 'overline', tone: 'muted' }
      : { ...FIXED_LINE, variant: 'title' };
  return (
    <Card style={styles.card}>
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.row}>
          <Typography {...headingProps} testID="period">
            {isFinished ? t('result.final') : formatPeriod(t, match.rules, match.period)}
          </Typography>
          {!isFinished && target !== null && (
            <Typography {...headingProps}>{t('board.target', { target })}</Typography>
          )}
        </View>
        {showsClock && <ClockReading match={match} />}
        {!showsClock && details !== '' && (
          <Typography {...FIXED_LINE} variant="title">
            {details}
          </Typography>
        )}
      </View>
      {showsClock && (
        <>
          <ControlButton
            icon="restore"
            label={t('actions.resetClock')}
            caption={t('actions.reset')}
            style={styles.resetButton}
            onPress={() => scoring.applyAction({ type: 'resetClock' })}
          />
          <ControlButton
            testID="clock-toggle"
            tone="onAccent"
            icon={match.clockRunning ? 'pause' : 'play'}
            label={t(match.clockRunning ? 'actions.pause' : 'actions.start')}
            disabled={getClockToggle(match) === null}
            style={styles.toggleButton}
            onPress={scoring.toggleClock}
          />
        </>
      )}
    </Card>
  );
}

function ClockReading({ match }: { match: Match }): ReactElement {
  return (
    <Typography
      {...FIXED_LINE}
      testID="clock"
      variant="digits"
      tone={match.timeUpAt === null ? 'text' : 'danger'}
      style={styles.clock}
    >
      {useClockText(match)}
    </Typography>
  );
}
