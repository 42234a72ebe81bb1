import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Side } from '@domain/match/team';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { formatDelta } from '@ui/shared/i18n/matchText';
import { RADIUS } from '@ui/shared/theme/metrics';

import { useScoringActions } from '../hooks/useScoringActions';
import { useTeam } from '../hooks/useTeam';

interface PointButtonProps {
  side: Side;
  delta: number;
  fontSize: number;
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});

export function PointButton({ side, delta, fontSize }: PointButtonProps): ReactElement {
  const team = useTeam(side);
  const { applyAndCloseSheet } = useScoringActions();
  return (
    <Touchable
      role="button"
      isRepeatable
      testID={`add-${delta}-${side}`}
      label={`${formatDelta(delta)} ${team.label}`}
      style={[styles.button, team.fillStyle]}
      onPress={() => applyAndCloseSheet({ type: 'point', side, delta })}
    >
      <Typography
        variant="digits"
        allowFontScaling={false}
        style={{ fontSize, color: team.textColour }}
      >
        {formatDelta(delta)}
      </Typography>
    </Touchable>
  );
}
