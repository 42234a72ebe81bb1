import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPointSteps } from '@domain/match/penalties';
import { OfferBar, useScoringActions, useUndo } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { BoardButton } from './BoardButton';
import { UNDO_WIDTH_FACTOR } from './BoardPanels';
import { BoardText } from './BoardText';
import { GestureHalf } from './GestureHalf';
import type { HalfViewProps } from './TeamGroup';

const styles = StyleSheet.create({ undo: { flexDirection: 'row', gap: 3 } });

export function TapHalf({ side, ...viewProps }: HalfViewProps): ReactElement {
  const { applyAction, openTeamSheet } = useScoringActions();
  const { isFinished, pointStep } = useBoardSelector(match => ({
    isFinished: match.state === 'finished',
    pointStep: Math.min(...getPointSteps(match)),
  }));
  return (
    <GestureHalf
      {...viewProps}
      isEnabled={!isFinished}
      onTap={() => applyAction({ type: 'point', side, delta: pointStep })}
      onSwipeDown={() => applyAction({ type: 'point', side, delta: -1 })}
      onLongPress={() => openTeamSheet(side)}
    />
  );
}

export function UndoButton(): ReactElement {
  const { controlSize } = useBoardLayout();
  const { buttonProps, target } = useUndo();
  const size = 0.29 * controlSize;
  return (
    <BoardButton
      {...buttonProps}
      icon="undo"
      style={[styles.undo, { width: controlSize * UNDO_WIDTH_FACTOR }]}
    >
      {target && (
        <View style={layoutStyles.fill}>
          {target.teamName !== null && (
            <BoardText size={size} numberOfLines={1} ellipsizeMode="middle">
              {target.teamName}
            </BoardText>
          )}
          <BoardText size={size} numberOfLines={target.teamName === null ? 2 : 1}>
            {target.actionText}
          </BoardText>
        </View>
      )}
    </BoardButton>
  );
}

/** The offers that are due, or the final's buttons. */
export function Prompts(): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useBoardLayout();
  const { openNextMatch, startRematch, openSummary } = useScoringActions();
  const isFinished = useBoardSelector(match => match.state === 'finished');
  const sport = useBoardSelector(match => match.sport);
  if (isFinished) {
    const style = [layoutStyles.grow, { maxWidth: 4 * controlSize }];
    return (
      <>
        <BoardButton label={t('actions.summary')} style={style} onPress={openSummary} />
        <BoardButton label={t('actions.rematch')} style={style} onPress={startRematch} />
        <BoardButton
          isPrimary
          label={t('actions.nextMatch')}
          style={style}
          onPress={openNextMatch}
        />
      </>
    );
  }
  return (
    <OfferBar isOnBoard>
      <BoardText variant="overline" size={0.3 * controlSize} colour={BOARD_COLOURS.stopped}>
        {t(`sports.${sport}`)}
      </BoardText>
    </OfferBar>
  );
}
