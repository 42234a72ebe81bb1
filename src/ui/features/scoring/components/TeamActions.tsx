import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasGames } from '@domain/match/games';
import { getFouls } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { Button } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { SheetBody } from '@ui/shared/components/Sheet';
import { getEndPeriodLabel } from '@ui/shared/i18n/matchText';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';
import { PointButton } from './PointButton';

const styles = StyleSheet.create({ pointButton: { minHeight: 72 } });

export function TeamActions({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet, endPeriod } = useScoringActions();
  const { pointSteps } = match.rules;
  return (
    <SheetBody>
      {pointSteps.length > 1 && (
        <View style={layoutStyles.row}>
          {pointSteps.map(delta => (
            <PointButton
              key={delta}
              team={match[side]}
              delta={delta}
              fontSize={38}
              style={styles.pointButton}
              onPress={() => applyAndCloseSheet({ type: 'point', side, delta })}
            />
          ))}
        </View>
      )}
      <View style={layoutStyles.wrappingRow}>
        <Button
          testID={`foul-subtract-${side}`}
          icon="minus"
          label={t('actions.removeFoul')}
          disabled={getFouls(match)[side] === 0}
          style={layoutStyles.grow}
          onPress={() => applyAndCloseSheet({ type: 'foul', side, delta: -1 })}
        />
        <Button
          testID={`foul-add-${side}`}
          icon="plus"
          label={t('actions.addFoul')}
          style={layoutStyles.grow}
          onPress={() => applyAndCloseSheet({ type: 'foul', side, delta: 1 })}
        />
      </View>
      <Button
        icon="skip-next-outline"
        label={hasGames(match.rules) ? getEndPeriodLabel(t, match) : t('actions.endPeriod')}
        onPress={endPeriod}
      />
    </SheetBody>
  );
}
