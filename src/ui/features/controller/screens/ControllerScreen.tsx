import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getSideOrder, type Match } from '@domain/match/match';
import { selectActiveMatch } from '@state/scoring/scoringSlice';
import { BoardMirror } from '@ui/features/board';
import { LinkStatusButton } from '@ui/features/pairing';
import { ScoringSheet, useScoring } from '@ui/features/scoring';
import { IconButton } from '@ui/shared/components/IconButton';
import { useAppSelector } from '@ui/shared/hooks/store';
import { MAX_CONTENT_WIDTH, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { MatchActions } from '../components/MatchActions';
import { PeriodCard } from '../components/PeriodCard';
import { TeamPad } from '../components/TeamPad';

/** Below this height, a team's three correction buttons share one row. */
const MIN_HEIGHT_FOR_TWO_ROWS = 720;

const useStyles = createThemedStyles(palette => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.page },
  content: { flex: 1, width: '100%', gap: SPACING.sm, padding: SPACING.sm },
  portraitContent: { maxWidth: MAX_CONTENT_WIDTH, maxHeight: 1040 },
  landscapeContent: { maxWidth: 1200, maxHeight: 720, flexDirection: 'row' },
  centreColumn: { flex: 1.7, gap: SPACING.sm },
  topBar: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  mirror: { flex: 1 },
  pads: { flex: 2, flexDirection: 'row', gap: SPACING.sm },
}));

export function ControllerScreen(): ReactElement | null {
  const match = useAppSelector(selectActiveMatch);
  return match && <Controller match={match} />;
}

function Controller({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scoring = useScoring(match);
  const { applyAction } = scoring;

  const [firstPad, secondPad] = getSideOrder(match).map(side => (
    <TeamPad
      key={side}
      team={match[side]}
      pointSteps={match.rules.pointSteps}
      isCompact={height < MIN_HEIGHT_FOR_TWO_ROWS}
      isDisabled={match.state === 'finished'}
      onAction={applyAction}
    />
  ));

  const overview = (
    <>
      <View style={styles.topBar}>
        <LinkStatusButton />
        <IconButton
          testID="menu"
          icon="cog-outline"
          label={t('actions.menu')}
          onPress={() => scoring.openSheet('menu')}
        />
      </View>
      <BoardMirror
        match={match}
        style={styles.mirror}
        onSwapSides={() => applyAction({ type: 'swapSides' })}
      />
      <PeriodCard scoring={scoring} />
    </>
  );

  return (
    <SafeAreaView style={styles.page}>
      {width > height ? (
        <View style={[styles.content, styles.landscapeContent]}>
          {firstPad}
          <View style={styles.centreColumn}>
            {overview}
            <MatchActions scoring={scoring} />
          </View>
          {secondPad}
        </View>
      ) : (
        <View style={[styles.content, styles.portraitContent]}>
          {overview}
          <View style={styles.pads}>
            {firstPad}
            {secondPad}
          </View>
          <MatchActions scoring={scoring} />
        </View>
      )}
      <ScoringSheet scoring={scoring} />
    </SafeAreaView>
  );
}
