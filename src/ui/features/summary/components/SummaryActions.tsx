import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getScoringRole } from '@domain/app/role';
import type { Match } from '@domain/match/match';
import { matchStartRequested, selectActiveMatch } from '@state/scoring/scoringSlice';
import { Button } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

/** Rematch and, for the last match scored, the way back to its final board and Undo. */
export function SummaryActions({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  const isActiveMatch = useAppSelector(state => selectActiveMatch(state)?.id === match.id);
  const openScoringScreen = (): void => enterRole(getScoringRole(match.mode));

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
