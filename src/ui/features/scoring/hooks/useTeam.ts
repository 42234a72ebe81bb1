import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { getOpponent, type Side } from '@domain/match/team';
import { computeContrast, getTeamColours, getTextColourOn } from '@domain/match/teamColours';
import { usePalette } from '@ui/shared/theme/themedStyles';

import { useMatchSelector } from './useMatchSelector';

/** Below this contrast with the page, as for white on light, a fill needs an outline. */
const MIN_FILL_CONTRAST = 1.6;

interface TeamPresentation {
  name: string;
  opponentName: string;
  /** Names the team in a control's accessibility label. */
  label: string;
  fillStyle: ViewStyle;
  textColour: string;
}

/** How to name and paint one team of the active match. */
export function useTeam(side: Side): TeamPresentation {
  const { t } = useTranslation();
  const palette = usePalette();
  const { name, opponentName, colour } = useMatchSelector(match => ({
    name: match[side].name,
    opponentName: match[getOpponent(side)].name,
    colour: getTeamColours(match)[side],
  }));
  const needsOutline = computeContrast(colour, palette.page) < MIN_FILL_CONTRAST;
  return {
    name,
    opponentName,
    label: `${t(`sides.${side}`)}, ${name}`,
    fillStyle: {
      backgroundColor: colour,
      borderWidth: 1,
      borderColor: needsOutline ? palette.muted : colour,
    },
    textColour: getTextColourOn(colour),
  };
}
