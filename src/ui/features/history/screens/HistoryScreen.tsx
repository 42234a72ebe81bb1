import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import { exportResults } from '@state/records/exportThunks';
import { DeleteMatchSheet, ExportButtons } from '@ui/features/summary';
import { Button } from '@ui/shared/components/Button';
import { IconButton } from '@ui/shared/components/IconButton';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { useAppNavigation } from '@ui/shared/navigation/routes';

import { HistoryRow } from '../components/HistoryRow';
import { SportFilter } from '../components/SportFilter';
import { useHistory } from '../hooks/useHistory';

/** Fills a phone's screen in one layout pass instead of four. */
const LIST_OVERRIDES = { initialDrawBatchSize: 8 };

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sport, entries, hasAnyMatch, hasFinishedMatch, setSport, loadOlderEntries } =
    useHistory();
  const [matchToDelete, setMatchToDelete] = useState<Match | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const closeDeletion = (): void => setMatchToDelete(null);

  return (
    <Screen
      hasOwnList={hasAnyMatch}
      title={t('history.title')}
      headerAction={
        <IconButton
          icon="export-variant"
          label={t('export.results')}
          disabled={!hasFinishedMatch}
          onPress={() => setIsExportOpen(true)}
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
      {hasAnyMatch && entries.length === 0 && (
        <Notice
          icon="filter-outline"
          title={t('history.emptyFilterTitle')}
          message={t('history.emptyFilterMessage')}
        >
          <Button isCompact label={t('history.showAll')} onPress={() => setSport(null)} />
        </Notice>
      )}
      {entries.length > 0 && (
        <FlashList
          key={sport}

          data={entries}
          onEndReachedThreshold={2}
          onEndReached={loadOlderEntries}
          overrideProps={LIST_OVERRIDES}
          showsVerticalScrollIndicator={false}
          keyExtractor={entry => entry.id}
          renderItem={({ item, index }) => (
            <HistoryRow
              matchId={item.id}
              previousCreatedAt={entries[index - 1]?.createdAt}
              onDelete={setMatchToDelete}
            />
          )}
        />
      )}
      {matchToDelete && (
        <DeleteMatchSheet
          match={matchToDelete}
          onCancel={closeDeletion}
          onDeleted={closeDeletion}
        />
      )}
      {isExportOpen && (
        <Sheet title={t('export.results')} onClose={() => setIsExportOpen(false)}>
          <SheetBody>
            <Typography tone="muted">
              {sport
                ? t('export.sportResults', { sport: t(`sports.${sport}`) })
                : t('export.allResults')}
            </Typography>
            <ExportButtons createExport={(format, text) => exportResults(sport, format, text)} />
          </SheetBody>
        </Sheet>
      )}
    </Screen>
  );
}
