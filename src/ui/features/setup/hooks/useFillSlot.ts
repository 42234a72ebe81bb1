import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeamsFormValues } from '@domain/match/setup/setupForm';
import type { TeamProfile } from '@domain/match/team';
import { pickDistinctColour } from '@domain/match/teamColours';
import { getNameKey } from '@domain/text/names';

import { getOtherSlot, isDefaultName, type TeamSlot } from '../teamSlots';

/**
 * Returns a function that puts a recent team in `slot`, unless the other slot has that team already.
 * The function returns the slot that holds the team.
 */
export function useFillSlot(): (slot: TeamSlot, team: TeamProfile) => TeamSlot {
  const { t } = useTranslation();
  const { getValues, setValue, trigger, formState } = useFormContext<TeamsFormValues>();
  const { touchedFields, isSubmitted } = formState;

  return (slot, team) => {
    const otherSlot = getOtherSlot(slot);
    const { [slot]: current, [otherSlot]: opponent } = getValues();
    if (getNameKey(opponent.name) === getNameKey(team.name)) {
      return otherSlot;
    }
    // A colour or photo that the user chose before naming the team is meant for this team.
    const isChosen = (field: keyof TeamProfile): boolean =>
      isDefaultName(t, current.name) && touchedFields[slot]?.[field] === true;
    const { photoUri } = isChosen('photoUri') ? current : team;
    let { colour } = isChosen('colour') ? current : team;
    if (isDefaultName(t, opponent.name) && !touchedFields[otherSlot]?.colour) {
      setValue(`${otherSlot}.colour`, pickDistinctColour(opponent.colour, colour));
    } else {
      colour = pickDistinctColour(colour, opponent.colour);
    }
    setValue(
      slot,
      { name: team.name, side: current.side, colour, photoUri },
      { shouldDirty: true },
    );
    if (isSubmitted) {
      trigger();
    }
    return slot;
  };
}
