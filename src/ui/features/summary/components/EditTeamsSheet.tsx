import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import type { Side, TeamProfile } from '@domain/match/team';
import { teamsEditRequested } from '@state/scoring/scoringSlice';
import { EditTeamsForm } from '@ui/features/setup';
import { Sheet } from '@ui/shared/components/Sheet';
import { useAppDispatch } from '@ui/shared/hooks/store';

interface EditTeamsSheetProps {
  match: Match;
  onClose(): void;
}

export function EditTeamsSheet({ match, onClose }: EditTeamsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function saveTeams(teams: Record<Side, TeamProfile>): void {
    dispatch(teamsEditRequested({ matchId: match.id, ...teams }));
    onClose();
  }

  return (
    <Sheet isForm title={t('actions.editTeams')} onClose={onClose}>
      <EditTeamsForm match={match} onSave={saveTeams} />
    </Sheet>
  );
}
