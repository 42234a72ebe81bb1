import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLocalDay } from '@data/export/localTime';
import type { ResultsFilter } from '@data/export/resultsFilter';
import type { Match } from '@domain/match/match';
import { DeleteMatchSheet } from '@ui/features/summary';
import { Button } from '@ui/shared/components/Button';
import { IconButton } from '@ui/shared/components/IconButton';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { useAppNavigation } from '@ui/shared/navigation/routes';

import { DayHeading } from '../components/DayHeading';
import { ExportResultsSheet } from '../components/ExportResultsSheet';
import { HistoryRow } from '../components/HistoryRow';
import { SportFilter } from '../components/SportFilter';
import { useHistory, type HistoryItem } from '../hooks/useHistory';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sport, items, hasAnyMatch, hasFinishedMatch, setSport, loadOlderItems } = useHistory();
  const [matchToDelete, setMatchToDelete] = useState<Match | null>(null);
  const [exportFilter, setExportFilter] = useState<ResultsFilter | null>(null);
  const closeDeletion = (): void => setMatchToDelete(null);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    return item.type === 'day' ? (
      <DayHeading day={item} onExport={() => setExportFilter({ sport, day: item.isoTime })} />
    ) : (
      <HistoryRow matchId={item.matchId} onDelete={setMatchToDelete} />
    );
  }

  return (
    <Screen
      hasOwnList={hasAnyMatch}
      title={t('history.title')}
      headerAction={
        <IconButton
          icon="export-variant"
          label={t('export.results')}
          disabled={!hasFinishedMatch}
          onPress={() => setExportFilter({ sport, day: null })}
        />
      }
      onBack={navigation.goBack}
    >
      {hasAnyMatch && <SportFilter selected={sport} onSelect={setSport} />}
      {!hasAnyMatch && (
        <Notice
          icon="trophy-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button
            isCompact
            variant="primary"
            label={t('history.startMatch')}
            onPress={() => navigation.navigate('Setup', { mode: 'single' })}
          />
        </Notice>
      )}
      {hasAnyMatch && items.length === 0 && (
        <Notice
          icon="filter-outline"
          title={t('history.emptyFilterTitle')}
          message={t('history.emptyFilterMessage')}
        >
          <Button isCompact label={t('history.showAll')} onPress={() => setSport(null)} />
        </Notice>
      )}
      {items.length > 0 && (
        <FlashList
          key={sport}
          data={items}
          onEndReachedThreshold={2}
          onEndReached={loadOlderItems}
          showsVerticalScrollIndicator={false}
          getItemType={item => item.type}
          keyExtractor={item => (item.type === 'day' ? formatLocalDay(item.isoTime) : item.matchId)}
          renderItem={renderItem}
        />
      )}
      {matchToDelete && (
        <DeleteMatchSheet
          match={matchToDelete}
          onCancel={closeDeletion}
          onDeleted={closeDeletion}
        />
      )}
      {exportFilter && (
        <ExportResultsSheet filter={exportFilter} onClose={() => setExportFilter(null)} />
      )}
    </Screen>
  );
}
