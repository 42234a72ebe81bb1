import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getScores, type Match } from '@domain/match/match';
import { getResultScore } from '@domain/match/outcome';
import { canEndMatch } from '@domain/match/penalties';
import { getPeriodEnding } from '@domain/match/periods';
import { previewEndMatch } from '@domain/match/transitions/endings';
import { Button } from '@ui/shared/components/Button';
import { Chip } from '@ui/shared/components/Chip';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { describeEnding, describeResult, describeScore } from '@ui/shared/i18n/matchText';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';
import { TiebreakButtons } from './TiebreakButtons';

export function isOvertimeOffered(match: Match): boolean {
  return getPeriodEnding(match) === 'overtimeOrDraw';
}

function describeOutcome(t: TFunction, match: Match): string {
  if (!canEndMatch(match)) {
    return t('ending.penaltiesLevel');
  }
  if (isOvertimeOffered(match)) {
    return t('ending.levelMessage', { score: describeScore(match, getScores(match)) });
  }
  const endedMatch = previewEndMatch(match);
  const sentences = [
    describeScore(match, getResultScore(endedMatch)),
    describeEnding(t, endedMatch),
    describeResult(t, endedMatch),
  ];
  return `${sentences.filter(sentence => sentence !== null).join('. ')}.`;
}

/** Says how the match would end, and offers the ways to break a tie and the other endings. */
export function EndMatchPrompt(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet, closeSheet, openSheet } = useScoringActions();
  const footer = (
    <View style={layoutStyles.wrappingRow}>
      <Button label={t('common.cancel')} style={layoutStyles.grow} onPress={closeSheet} />
      <Button
        testID="confirm"
        variant="danger"
        label={t(isOvertimeOffered(match) ? 'ending.draw' : 'actions.endMatch')}
        disabled={!canEndMatch(match)}
        style={layoutStyles.grow}
        onPress={() => applyAndCloseSheet({ type: 'endMatch' })}
      />
    </View>
  );
  return (
    <SheetBody footer={footer}>
      <Typography tone="muted">{describeOutcome(t, match)}</Typography>
      <TiebreakButtons />
      <View style={layoutStyles.wrappingRow}>
        {(['retired', 'walkover'] as const).map(ending => (
          <Chip
            key={ending}
            role="button"
            testID={`ending-${ending}`}
            label={t(`endings.${ending}`)}
            style={layoutStyles.grow}
            onPress={() => openSheet({ name: 'forfeit', ending })}
          />
        ))}
        <Chip
          role="button"
          testID="ending-abandoned"
          label={t('endings.abandoned')}
          style={layoutStyles.grow}
          onPress={() => applyAndCloseSheet({ type: 'abandonMatch' })}
        />
      </View>
    </SheetBody>
  );
}
