import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import type { TeamsFormResult } from '@domain/match/setup/setupForm';
import { getTeamColours } from '@domain/match/teamColours';

import { useTeamsForm } from '../hooks/useTeamsForm';
import { EditSheet } from './EditSheet';
import { TeamsEditor } from './TeamsEditor';

interface EditTeamsSheetProps {
  match: Match;
  onSave(teams: TeamsFormResult): void;
  onClose(): void;
}

export function EditTeamsSheet({ match, onSave, onClose }: EditTeamsSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useTeamsForm({
    first: match.home,
    second: { ...match.away, colour: getTeamColours(match).away },
  });
  const submit = form.handleSubmit(teams => onSave(teams));
  return (
    <EditSheet
      title={t('actions.editTeams')}
      isDirty={form.formState.isDirty}
      onSubmit={() => submit()}
      onClose={onClose}
    >
      <TeamsEditor form={form} />
    </EditSheet>
  );
}
