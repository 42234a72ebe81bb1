import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getScoringRole } from '@domain/app/role';
import type { Match } from '@domain/match/match';
import {
  rematchRequested,
  selectActiveMatch,
  selectUnfinishedMatch,
} from '@state/scoring/scoringSlice';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { useReopenMatch } from '../hooks/useReopenMatch';
import { ActionTile } from './ActionTile';

interface SummaryActionsProps {
  match: Match;
  onEditTeams(): void;
  /** Called instead of reopening while another match is in progress. */
  onConfirmReopen(): void;
}

export function SummaryActions({
  match,
  onEditTeams,
  onConfirmReopen,
}: SummaryActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  const reopenMatch = useReopenMatch(match);
  const activeMatch = useAppSelector(selectActiveMatch);
  const isAnotherMatchLive = useAppSelector(selectUnfinishedMatch) !== null;
  const openScoringScreen = (): void => enterRole(getScoringRole(match.mode));

  function startRematch(): void {
    dispatch(rematchRequested(match));
    openScoringScreen();
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      <ActionTile icon="pencil-outline" label={t('actions.editTeams')} onPress={onEditTeams} />
      <ActionTile
        icon="lock-open-outline"
        label={t('summary.reopen')}
        onPress={isAnotherMatchLive ? onConfirmReopen : reopenMatch}
      />
      {activeMatch?.id === match.id && (
        <ActionTile
          icon="scoreboard-outline"
          label={t('summary.finalBoard')}
          onPress={openScoringScreen}
        />
      )}
      <ActionTile icon="replay" label={t('actions.rematch')} onPress={startRematch} />
    </View>
  );
}
