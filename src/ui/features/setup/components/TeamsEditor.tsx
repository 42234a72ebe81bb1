import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@ui/shared/components/Card';

import type { TeamsForm } from '../hooks/useTeamsForm';
import { getOtherSlot, isDefaultName, TEAM_SLOTS } from '../teamSlots';
import { formStyles } from './formStyles';
import { RecentTeams } from './RecentTeams';
import { TeamEditor } from './TeamEditor';

interface TeamsEditorProps {
  form: TeamsForm;
  canChangeSides?: boolean;
}

/** Both teams, above one list of recent teams that fills their slots in turn. */
export function TeamsEditor({ form, canChangeSides = false }: TeamsEditorProps): ReactElement {
  const { t } = useTranslation();
  const [slotToFill, setSlotToFill] = useState(
    () => TEAM_SLOTS.find(slot => isDefaultName(t, form.getValues(slot).name)) ?? 'first',
  );
  return (
    <FormProvider {...form}>
      <Card style={formStyles.card}>
        {TEAM_SLOTS.map(slot => (
          <TeamEditor
            key={slot}
            slot={slot}
            canChangeSide={canChangeSides}
            onNameFocus={() => setSlotToFill(slot)}
            onNameChange={name => setSlotToFill(name.trim() === '' ? slot : getOtherSlot(slot))}
          />
        ))}
        <RecentTeams slot={slotToFill} onSlotFilled={slot => setSlotToFill(getOtherSlot(slot))} />
      </Card>
    </FormProvider>
  );
}
