import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoringRole } from '@domain/app/role';
import type { Match } from '@domain/match/match';
import { rematchRequested, selectActiveMatch } from '@state/scoring/scoringSlice';
import { Button, type ButtonProps } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { useReopenMatch } from '../hooks/useReopenMatch';

interface SummaryActionsProps {
  match: Match;
  onEditTeams(): void;
  /** Called instead of reopening while another match is in progress. */
  onConfirmReopen(): void;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 6 },
});

function ActionButton(props: ButtonProps): ReactElement {
  return <Button isCompact style={styles.button} {...props} />;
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
  const isAnotherMatchLive = activeMatch !== null && activeMatch.state !== 'finished';
  const openScoringScreen = (): void => enterRole(getScoringRole(match.mode));

  function startRematch(): void {
    dispatch(rematchRequested(match));
    openScoringScreen();
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      <ActionButton icon="pencil-outline" label={t('actions.editTeams')} onPress={onEditTeams} />
      <ActionButton
        icon="lock-open-outline"
        label={t('summary.reopen')}
        onPress={isAnotherMatchLive ? onConfirmReopen : reopenMatch}
      />
      {activeMatch?.id === match.id && (
        <ActionButton
          icon="scoreboard-outline"
          label={t('summary.finalBoard')}
          onPress={openScoringScreen}
        />
      )}
      <ActionButton icon="replay" label={t('actions.rematch')} onPress={startRematch} />
    </View>
  );
}
