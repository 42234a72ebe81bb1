import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEAM_COLOURS } from '@domain/match/team';
import { getTextColourOn } from '@domain/match/teamColours';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const COLOUR_NAMES = Object.keys(TEAM_COLOURS) as (keyof typeof TEAM_COLOURS)[];

interface ColourPickerProps {
  selected: string;
  onSelect(colour: string): void;
}

const useStyles = createThemedStyles(palette => ({
  swatch: {
    flexGrow: 1,
    flexBasis: '17%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    // Shows the edge of white on a light card, and of black on a dark one.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.muted,
  },
}));

export function ColourPicker({ selected, onSelect }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('setup.colour')} style={layoutStyles.wrappingRow}>
      {COLOUR_NAMES.map(name => {
        const colour = TEAM_COLOURS[name];
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`colours.${name}`)}
            aria-checked={colour === selected}
            style={[styles.swatch, { backgroundColor: colour }]}
            onPress={() => onSelect(colour)}
          >
            {colour === selected && <Icon name="check-bold" colour={getTextColourOn(colour)} />}
          </Touchable>
        );
      })}
    </View>
  );
}
