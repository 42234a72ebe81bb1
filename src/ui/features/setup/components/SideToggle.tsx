import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamsFormValues } from '@domain/match/setup/setupForm';
import { getOpponent, SIDES, type Side } from '@domain/match/team';
import { Chip } from '@ui/shared/components/Chip';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { getOtherSlot, type TeamSlot } from '../teamSlots';

const useStyles = createThemedStyles(palette => ({
  toggle: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: palette.raised },
  option: { paddingHorizontal: 6 },
}));

/** Choosing a side gives the other team the opposite one, so the two can never be equal. */
export function SideToggle({ slot }: { slot: TeamSlot }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, setValue } = useFormContext<TeamsFormValues>();
  const selectedSide = useWatch({ control, name: `${slot}.side` });

  function selectSide(side: Side): void {
    setValue(`${slot}.side`, side);
    setValue(`${getOtherSlot(slot)}.side`, getOpponent(side));
  }

  return (
    <View role="radiogroup" aria-label={t('setup.side')} style={styles.toggle}>
      {SIDES.map(side => (
        <Chip
          key={side}
          role="radio"
          label={t(`setup.shortSides.${side}`)}
          aria-label={t(`sides.${side}`)}
          isSelected={side === selectedSide}
          style={styles.option}
          onPress={() => selectSide(side)}
        />
      ))}
    </View>
  );
}
