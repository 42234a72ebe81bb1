import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listNotableEntries, type MatchReport, type TimelineEntry } from '@domain/match/report';
import { Typography } from '@ui/shared/components/Typography';

import { TimelineRow } from './TimelineRow';

/** By default FlashList would keep a row that is added at the top out of view. */
const SCROLL_ANCHORING = { disabled: true };

interface TimelineProps {
  report: MatchReport;
  isNewestFirst?: boolean;
  header?: ReactElement;
  /** Returns undefined for a row that cannot be pressed. */
  getOnPress?(entry: TimelineEntry): (() => void) | undefined;
}

/** A list that fills its parent and scrolls by itself. */
export function Timeline({
  report,
  isNewestFirst = false,
  header,
  getOnPress,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const entries = listNotableEntries(report);
  return (
    <FlashList
      data={isNewestFirst ? entries.toReversed() : entries}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyExtractor={entry => entry.event.id}
      renderItem={({ item }) => (
        <TimelineRow match={report.match} entry={item} onPress={getOnPress?.(item)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Typography tone="muted">{t('summary.noEvents')}</Typography>}
    />
  );
}
