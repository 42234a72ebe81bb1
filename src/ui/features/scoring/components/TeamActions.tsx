import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasGames } from '@domain/match/games';
import { getPointSteps } from '@domain/match/penalties';
import type { Side } from '@domain/match/team';
import { Button } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { SheetBody } from '@ui/shared/components/Sheet';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { formatDelta, getEndPeriodLabel } from '@ui/shared/i18n/matchText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';
import { useTeamControls } from '../hooks/useTeamControls';
import { PointButton } from './PointButton';

const useStyles = createThemedStyles(palette => ({
  points: { height: 72, flexDirection: 'row', gap: SPACING.sm },
  subtractButton: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.raised,
  },
}));

/** A team's hold sheet. Its title names the team, so the labels do not. */
export function TeamActions({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const match = useActiveMatch();
  const { endPeriod } = useScoringActions();
  const { subtractPoint, addFoul, removeFoul, timeout } = useTeamControls(side);
  return (
    <SheetBody>
      <View style={styles.points}>
        <Touchable {...subtractPoint} role="button" style={styles.subtractButton}>
          <Typography variant="digits" allowFontScaling={false}>
            {formatDelta(-1)}
          </Typography>
        </Touchable>
        {getPointSteps(match).map(delta => (
          <PointButton key={delta} side={side} delta={delta} fontSize={38} />
        ))}
      </View>
      <View style={layoutStyles.wrappingRow}>
        <Button
          {...removeFoul}
          icon="minus"
          label={t('actions.removeFoul')}
          style={layoutStyles.grow}
        />
        <Button {...addFoul} icon="plus" label={t('actions.addFoul')} style={layoutStyles.grow} />
      </View>
      {match.penalties === null && (
        <View style={layoutStyles.wrappingRow}>
          {timeout && <Button {...timeout} icon="timer-sand" style={layoutStyles.grow} />}
          <Button
            icon="skip-next-outline"
            label={hasGames(match.rules) ? getEndPeriodLabel(t, match) : t('actions.endPeriod')}
            style={layoutStyles.grow}
            onPress={endPeriod}
          />
        </View>
      )}
    </SheetBody>
  );
}
