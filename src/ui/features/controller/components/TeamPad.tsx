import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPointSteps } from '@domain/match/penalties';
import type { Side } from '@domain/match/team';
import { PointButton, useMatchSelector, useTeam, useTeamControls } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { formatDelta } from '@ui/shared/i18n/matchText';
import { MIN_TARGET_SIZE } from '@ui/shared/theme/metrics';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { FixedText } from './FixedText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  narrowButton: { width: '34%' },
});

/** Splits the steps into at most two rows. With an odd count, the smallest has a row to itself. */
function splitIntoRows(pointSteps: number[]): number[][] {
  const firstRowLength = Math.floor(pointSteps.length / 2);
  return [pointSteps.slice(0, firstRowLength), pointSteps.slice(firstRowLength)].filter(
    row => row.length > 0,
  );
}

export function TeamPad({ side }: { side: Side }): ReactElement {
  const { gap, rowHeight } = useControllerMetrics();
  const rows = splitIntoRows(useMatchSelector(getPointSteps));
  const largestFontSize = rowHeight * (rows.length === 1 ? 1.4 : 0.9);
  return (
    <View style={[layoutStyles.fill, { gap }]}>
      {rows.map(row => (
        <View key={row[0]} style={[layoutStyles.fill, styles.row, { gap }]}>
          {row.map(delta => (
            <PointButton
              key={delta}
              side={side}
              delta={delta}
              fontSize={largestFontSize * (row.length === 1 ? 1 : 0.8)}
            />
          ))}
        </View>
      ))}
      <SecondaryControls side={side} />
    </View>
  );
}

function SecondaryControls({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, gap, rowHeight, labelSize } = useControllerMetrics();
  const { subtractPoint, addFoul, removeFoul, timeout } = useTeamControls(side);
  const hasFoulLimit = useMatchSelector(match => match.rules.foulLimit !== null);
  const timeouts = useMatchSelector(match => match.timeouts[side]);
  const team = useTeam(side);
  const takenText = timeouts > 0 ? t('controller.timeoutsTaken', { timeouts }) : null;
  const smallLabelSize = labelSize - 2;

  const foulRow = (
    <View
      key="fouls"
      style={[styles.row, { gap, height: hasFoulLimit ? rowHeight : MIN_TARGET_SIZE }]}
    >
      <ControlButton
        {...removeFoul}
        caption={`${t('actions.foul')} −`}
        fontSize={smallLabelSize}
        tone={hasFoulLimit ? 'text' : 'muted'}
        style={hasFoulLimit ? styles.narrowButton : layoutStyles.fill}
      />
      <ControlButton
        {...addFoul}
        caption={`${t('actions.foul')} +`}
        fontSize={hasFoulLimit ? labelSize + 1 : smallLabelSize}
        tone={hasFoulLimit ? 'text' : 'muted'}
        style={layoutStyles.fill}
      />
    </View>
  );
  const correctionRow = (
    <View key="corrections" style={[styles.row, { gap, height: rowHeight }]}>
      <ControlButton {...subtractPoint} style={timeout ? styles.narrowButton : layoutStyles.fill}>
        <FixedText size={1.7 * labelSize}>{formatDelta(-1)}</FixedText>
      </ControlButton>
      {timeout && (
        <ControlButton
          {...timeout}
          label={[t('countdowns.timeout'), takenText, team.label].filter(Boolean).join(' ')}
          style={layoutStyles.fill}
        >
          <FixedText variant="label" size={isLandscape ? smallLabelSize : labelSize}>
            {t('countdowns.timeout')}
          </FixedText>
          {takenText !== null && (
            <FixedText variant="caption" tone="muted" size={labelSize - 3}>
              {takenText}
            </FixedText>
          )}
        </ControlButton>
      )}
    </View>
  );
  // The row that the sport uses more lies nearer to the point buttons.
  return <>{hasFoulLimit ? [foulRow, correctionRow] : [correctionRow, foulRow]}</>;
}
