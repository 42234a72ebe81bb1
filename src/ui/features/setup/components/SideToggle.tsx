import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getOpponent, SIDES, type Side } from '@domain/match/team';
import { ChoiceChips } from '@ui/shared/components/ChoiceChips';

import { getOtherSlot, type TeamFields, type TeamSlot } from '../teamSlots';

/** Choosing a side gives the other team the opposite one, so the two can never be equal. */
export function SideToggle({ slot }: { slot: TeamSlot }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TeamFields>();
  const selectedSide = useWatch({ control, name: `teams.${slot}.side` });

  function selectSide(side: Side): void {
    setValue(`teams.${slot}.side`, side);
    setValue(`teams.${getOtherSlot(slot)}.side`, getOpponent(side));
  }

  return (
    <ChoiceChips
      label={t('setup.side')}
      options={SIDES}
      selected={selectedSide}
      getOptionLabel={side => t(`sides.${side}`)}
      onSelect={selectSide}
    />
  );
}
