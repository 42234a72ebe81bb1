import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@domain/match/match';
import { matchStartRequested, selectActiveMatch } from '@state/scoring/scoringSlice';
import { Button } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { resetStack, useAppNavigation } from '@ui/shared/navigation/routes';
import { getScoringScreen } from '@ui/shared/navigation/useOpenMatch';

/** Rematch and, for the last match scored, the way back to its final board and Undo. */
export function SummaryActions({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isActiveMatch = useAppSelector(state => selectActiveMatch(state)?.id === match.id);
  const openScoringScreen = (): void => resetStack(navigation, getScoringScreen(match.mode));

  function startRematch(): void {
    dispatch(matchStartRequested(match));
    openScoringScreen();
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      {isActiveMatch && (
        <Button
          isCompact
          icon="scoreboard-outline"
          label={t('summary.finalBoard')}
          style={layoutStyles.grow}
          onPress={openScoringScreen}
        />
      )}
      <Button
        isCompact
        icon="replay"
        label={t('actions.rematch')}
        style={layoutStyles.grow}
        onPress={startRematch}
      />
    </View>
  );
}
