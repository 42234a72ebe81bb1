import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listCorrectableEntries } from '@domain/match/entries';
import { Timeline, useMatchReport } from '@ui/features/summary';
import { Typography } from '@ui/shared/components/Typography';
import { useMatchQuery } from '@ui/shared/hooks/store';
import { SPACING } from '@ui/shared/theme/metrics';

import { useMatchSelector } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';

const styles = StyleSheet.create({
  // A virtualised list has no height of its own.
  body: { height: 480, flexShrink: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});

/** The timeline, newest first. A point or foul that still counts opens its corrections. */
export function LiveTimeline(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useScoringActions();
  const snapshot = useMatchSelector((_match, activeSnapshot) => activeSnapshot);
  const report = useMatchReport(snapshot.match.id);
  const correctableEntries = useMatchQuery(
    useCallback(
      matches => listCorrectableEntries({ snapshot, events: matches.loadEvents(snapshot) }),
      [snapshot],
    ),
  );
  return (
    <View style={styles.body}>
      {correctableEntries.length > 0 && (
        <Typography variant="caption" tone="muted">
          {t('correction.hint')}
        </Typography>
      )}
      {report && (
        <Timeline
          report={report}
          isNewestFirst
          getOnPress={({ event }) => {
            const entry = correctableEntries.find(({ eventId }) => eventId === event.id);
            return entry && (() => openSheet({ name: 'correction', entry }));
          }}
        />
      )}
    </View>
  );
}
