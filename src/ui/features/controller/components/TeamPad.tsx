import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchAction } from '@domain/match/action';
import type { Team } from '@domain/match/team';
import { PointButton } from '@ui/features/scoring';
import { Typography } from '@ui/shared/components/Typography';
import { formatDelta } from '@ui/shared/i18n/matchText';

import { ControlButton } from './ControlButton';

interface TeamPadProps {
  team: Team;
  pointSteps: number[];
  isCompact: boolean;
  isDisabled: boolean;
  onAction(action: MatchAction): void;
}

const FOUL_BUTTONS = [
  { delta: -1, id: 'subtract', icon: 'minus', labelKey: 'actions.removeFoul' },
  { delta: 1, id: 'add', icon: 'plus', labelKey: 'actions.addFoul' },
] as const;

const GAP = 6;

const styles = StyleSheet.create({
  pad: { flex: 1, gap: GAP },
  pointRow: { flex: 1, flexDirection: 'row', gap: GAP },
  corrections: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  fullRow: { flexBasis: '100%' },
});

/** Splits the steps into at most two rows. With an odd count, the smallest has a row to itself. */
function splitIntoRows(pointSteps: number[]): number[][] {
  const firstRowLength = Math.floor(pointSteps.length / 2);
  return [pointSteps.slice(0, firstRowLength), pointSteps.slice(firstRowLength)].filter(
    row => row.length > 0,
  );
}

function TeamPadView({
  team,
  pointSteps,
  isCompact,
  isDisabled,
  onAction,
}: TeamPadProps): ReactElement {
  const { t } = useTranslation();
  const { side } = team;
  const teamLabel = `${t(`sides.${side}`)}, ${team.name}`;
  return (
    <View style={styles.pad}>
      {splitIntoRows(pointSteps).map(row => (
        <View key={row[0]} style={styles.pointRow}>
          {row.map(delta => (
            <PointButton
              key={delta}
              team={team}
              delta={delta}
              fontSize={row.length === 1 ? 64 : 40}
              disabled={isDisabled}
              onPress={() => onAction({ type: 'point', side, delta })}
            />
          ))}
        </View>
      ))}
      <View style={styles.corrections}>
        <ControlButton
          isRepeatable
          testID={`subtract-${side}`}
          label={`${formatDelta(-1)} ${teamLabel}`}
          disabled={isDisabled}
          style={!isCompact && styles.fullRow}
          onPress={() => onAction({ type: 'point', side, delta: -1 })}
        >
          <Typography variant="digits" allowFontScaling={false}>
            {formatDelta(-1)}
          </Typography>
        </ControlButton>
        {FOUL_BUTTONS.map(({ delta, id, icon, labelKey }) => (
          <ControlButton
            isRepeatable
            key={id}
            testID={`foul-${id}-${side}`}
            label={`${t(labelKey)} ${teamLabel}`}
            icon={icon}
            caption={t('actions.foul')}
            disabled={isDisabled}
            onPress={() => onAction({ type: 'foul', side, delta })}
          />
        ))}
      </View>
    </View>
  );
}

export const TeamPad = memo(TeamPadView);
