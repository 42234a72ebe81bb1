import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportMatch } from '@state/records/exportThunks';
import { IconButton } from '@ui/shared/components/IconButton';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { useAppNavigation, type ScreenProps } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { DeleteMatchSheet } from '../components/DeleteMatchSheet';
import { ExportButtons } from '../components/ExportButtons';
import { SummaryOverview } from '../components/SummaryOverview';
import { Timeline } from '../components/Timeline';
import { useMatchReport } from '../hooks/useMatchReport';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const report = useMatchReport(route.params.matchId);
  const [deletion, setDeletion] = useState<'asking' | 'done' | null>(null);

  function leaveDeletedMatch(): void {
    setDeletion('done');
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
        {deletion === null && (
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

  return (
    <Screen
      hasOwnList
      title={t('summary.title')}
      headerAction={
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t('common.delete')}
          onPress={() => setDeletion('asking')}
        />
      }
      footer={<ExportButtons createExport={(format, text) => exportMatch(report, format, text)} />}
      onBack={navigation.goBack}
    >
      <Timeline report={report} header={<SummaryOverview report={report} />} />
      {deletion === 'asking' && (
        <DeleteMatchSheet
          match={report.match}
          onCancel={() => setDeletion(null)}
          onDeleted={leaveDeletedMatch}
        />
      )}
    </Screen>
  );
}
