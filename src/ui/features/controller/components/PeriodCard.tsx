import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { isInPlay } from '@domain/match/match';
import { useMatchSelector } from '@ui/features/scoring';
import { Card } from '@ui/shared/components/Card';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ClockPanel } from './ClockPanel';
import { ClockToggle } from './ClockToggle';
import { CountdownPanel } from './CountdownPanel';
import { PeriodSummary } from './PeriodSummary';

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: 4 },
  trailing: { width: '40%' },
});

/** The period with its clock or countdown. Its height is constant, so no button below it moves. */
export function PeriodCard(): ReactElement {
  const { cardPadding, toggleHeight } = useControllerMetrics();
  const isTimed = useMatchSelector(match => hasClock(match.rules) && isInPlay(match));
  const countdown = useMatchSelector(match => match.countdown);
  const mainPanel = isTimed ? <ClockPanel /> : <PeriodSummary />;
  return (
    <Card style={[styles.card, { padding: cardPadding }]}>
      <View style={[styles.row, { height: toggleHeight }]}>
        {countdown ? <CountdownPanel countdown={countdown} /> : mainPanel}
        {isTimed && <ClockToggle style={styles.trailing} />}
        {!isTimed && countdown && (
          <View style={styles.trailing}>
            <PeriodSummary isNarrow />
          </View>
        )}
      </View>
    </Card>
  );
}
