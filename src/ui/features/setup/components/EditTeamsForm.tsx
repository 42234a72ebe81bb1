import type { ReactElement } from 'react';

import type { Match } from '@domain/match/match';
import type { TeamsFormResult } from '@domain/match/setup/setupForm';
import { getTeamColours } from '@domain/match/teamColours';
import { SheetBody } from '@ui/shared/components/Sheet';

import { useTeamsForm } from '../hooks/useTeamsForm';
import { SaveButton } from './SaveButton';
import { TeamsEditor } from './TeamsEditor';

interface EditTeamsFormProps {
  match: Match;
  onSave(teams: TeamsFormResult): void;
}

export function EditTeamsForm({ match, onSave }: EditTeamsFormProps): ReactElement {
  const form = useTeamsForm({
    first: match.home,
    second: { ...match.away, colour: getTeamColours(match).away },
  });
  const submit = form.handleSubmit(teams => onSave(teams));
  return (
    <SheetBody footer={<SaveButton onPress={() => submit()} />}>
      <TeamsEditor form={form} />
    </SheetBody>
  );
}
