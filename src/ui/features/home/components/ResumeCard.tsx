import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { getScores, type Match } from '@domain/match/match';
import { formatScore } from '@domain/match/outcome';
import { Button } from '@ui/shared/components/Button';
import { Card, useCardStyles } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useClockText } from '@ui/shared/hooks/useClockText';
import { formatPeriod, isolateName } from '@ui/shared/i18n/matchText';
import { useOpenMatch } from '@ui/shared/navigation/useOpenMatch';

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });

export function ResumeCard({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const openMatch = useOpenMatch();
  const clockText = useClockText(match);
  const details = [
    t('result.inProgress'),
    formatPeriod(t, match.rules, match.period),
    hasClock(match.rules) && clockText,
  ];
  return (
    <Card style={[layoutStyles.wrappingRow, cardStyles.highlighted]}>
      <View style={styles.text}>
        <Typography variant="label">{`${isolateName(match.home.name)} ${formatScore(getScores(match))} ${isolateName(match.away.name)}`}</Typography>
        <Typography variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Typography>
      </View>
      <Button
        isCompact
        variant="primary"
        label={t('home.resume')}
        onPress={() => openMatch(match)}
      />
    </Card>
  );
}
