import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIDES, type Side } from '@domain/match/team';
import { Button } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { SheetBody } from '@ui/shared/components/Sheet';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { isolateName } from '@ui/shared/i18n/matchText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';

import { useScoringActions, type ForfeitEnding } from '../hooks/useScoringActions';
import { useTeam } from '../hooks/useTeam';

const styles = StyleSheet.create({
  winnerButton: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.card },
});

/** Asks who wins a retirement or a walkover. */
export function ForfeitPrompt({ ending }: { ending: ForfeitEnding }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useScoringActions();
  return (
    <SheetBody>
      {SIDES.map(side => (
        <WinnerButton key={side} side={side} ending={ending} />
      ))}
      <Button label={t('common.back')} onPress={() => openSheet({ name: 'endMatch' })} />
    </SheetBody>
  );
}

/** Names the loser too, since a scorer who has just tapped Retired has that team in mind. */
function WinnerButton({ side, ending }: { side: Side; ending: ForfeitEnding }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam(side);
  const { applyAndCloseSheet } = useScoringActions();
  const winnerText = t('result.win', { team: isolateName(team.name) });
  const loserText = t(`ending.loser.${ending}`, { team: isolateName(team.opponentName) });
  const textStyle = [layoutStyles.centredText, { color: team.textColour }];
  return (
    <Touchable
      role="button"
      testID={`winner-${side}`}
      label={`${winnerText}. ${loserText}`}
      style={[styles.winnerButton, team.fillStyle]}
      onPress={() => applyAndCloseSheet({ type: 'forfeitMatch', ending, winner: side })}
    >
      <Typography variant="label" style={textStyle}>
        {winnerText}
      </Typography>
      <Typography variant="caption" style={textStyle}>
        {loserText}
      </Typography>
    </Touchable>
  );
}
