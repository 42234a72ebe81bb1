import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamsFormResult } from '@domain/match/setup/setupForm';
import { exportMatch } from '@state/records/exportThunks';
import { selectUnfinishedMatch, teamsEditRequested } from '@state/scoring/scoringSlice';
import { EditTeamsSheet } from '@ui/features/setup';
import { IconButton } from '@ui/shared/components/IconButton';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation, type ScreenProps } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { DeleteMatchSheet } from '../components/DeleteMatchSheet';
import { ExportButtons } from '../components/ExportButtons';
import { ReopenMatchSheet } from '../components/ReopenMatchSheet';
import { SummaryActions } from '../components/SummaryActions';
import { SummaryOverview } from '../components/SummaryOverview';
import { Timeline } from '../components/Timeline';
import { useMatchReport } from '../hooks/useMatchReport';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const report = useMatchReport(route.params.matchId);
  const liveMatch = useAppSelector(selectUnfinishedMatch);
  const [openSheet, setOpenSheet] = useState<'delete' | 'editTeams' | 'reopen' | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);

  function saveTeams(teams: TeamsFormResult): void {
    dispatch(teamsEditRequested({ matchId: route.params.matchId, ...teams }));
    closeSheet();
  }

  function leaveDeletedMatch(): void {
    setIsDeleted(true);
    // The final board of a deleted match has nothing to show.
    if (navigation.getState().routes[0]?.name === 'Home') {
      navigation.goBack();
    } else {
      enterRole(null);
    }
  }

  if (!report) {
    return (
      <Screen title={t('summary.title')} onBack={navigation.goBack}>
        {!isDeleted && (
          <Notice
            isError
            icon="alert-circle-outline"
            title={t('summary.missingTitle')}
            message={t('summary.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  const { match } = report;
  const actions = (
    <SummaryActions
      match={match}
      onEditTeams={() => setOpenSheet('editTeams')}
      onConfirmReopen={() => setOpenSheet('reopen')}
    />
  );
  return (
    <Screen
      hasOwnList
      title={t('summary.title')}
      headerAction={
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t('common.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      }
      footer={<ExportButtons createExport={request => exportMatch(report, request)} />}
      onBack={navigation.goBack}
    >
      <Timeline report={report} header={<SummaryOverview report={report} actions={actions} />} />
      {openSheet === 'editTeams' && (
        <EditTeamsSheet match={match} onSave={saveTeams} onClose={closeSheet} />
      )}
      {openSheet === 'reopen' && liveMatch && (
        <ReopenMatchSheet match={match} liveMatch={liveMatch} onCancel={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteMatchSheet match={match} onCancel={closeSheet} onDeleted={leaveDeletedMatch} />
      )}
    </Screen>
  );
}
