import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Team } from '@domain/match/team';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { formatDelta } from '@ui/shared/i18n/matchText';
import { RADIUS } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

interface PointButtonProps {
  team: Team;
  delta: number;
  fontSize: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  label: { color: BOARD_COLOURS.text },
});

export function PointButton({
  team,
  delta,
  fontSize,
  disabled,
  style,
  onPress,
}: PointButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      isRepeatable
      testID={`add-${delta}-${team.side}`}
      label={`${formatDelta(delta)} ${t(`sides.${team.side}`)}, ${team.name}`}
      style={[styles.button, { backgroundColor: team.colour }, style]}
      disabled={disabled}
      onPress={onPress}
    >
      <Typography variant="digits" allowFontScaling={false} style={[styles.label, { fontSize }]}>
        {formatDelta(delta)}
      </Typography>
    </Touchable>
  );
}
