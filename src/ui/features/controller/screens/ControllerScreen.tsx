import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OfferBar, ScoringProvider, useMatchSelector } from '@ui/features/scoring';
import { MAX_CONTENT_WIDTH } from '@ui/shared/theme/metrics';
import { usePalette } from '@ui/shared/theme/themedStyles';

import { FinalActions } from '../components/FinalActions';
import { FinalResult } from '../components/FinalResult';
import { MatchActions } from '../components/MatchActions';
import { Mirror } from '../components/Mirror';
import { PeriodCard } from '../components/PeriodCard';
import { TeamPad } from '../components/TeamPad';
import { TopBar } from '../components/TopBar';
import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { useControllerSides } from '../hooks/useControllerSides';

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, width: '100%' },
  portraitContent: { maxWidth: MAX_CONTENT_WIDTH, maxHeight: 1100 },
  landscapeContent: { maxWidth: 1200, maxHeight: 720, flexDirection: 'row' },
  centreColumn: { width: '50%', minWidth: 296 },
  // Each basis is the height that the part needs on the smallest phone.
  overview: { flexGrow: 1, flexShrink: 1, flexBasis: 118 },
  pads: { flexGrow: 2.6, flexBasis: 196, flexDirection: 'row' },
  finalMirror: { height: '24%' },
});

export function ControllerScreen(): ReactElement {
  return (
    <ScoringProvider>
      <Controller />
    </ScoringProvider>
  );
}

/** Each part subscribes to what it shows, so a point renders none of the layout. */
function Controller(): ReactElement {
  const palette = usePalette();
  const { isLandscape, gap } = useControllerMetrics();
  const isFinished = useMatchSelector(match => match.state === 'finished');
  return (
    <SafeAreaView testID="controller" style={[styles.page, { backgroundColor: palette.page }]}>
      <View
        style={[
          styles.content,
          isLandscape ? styles.landscapeContent : styles.portraitContent,
          { gap, padding: gap },
        ]}
      >
        {isFinished ? <FinalLayout /> : <LiveLayout />}
      </View>
    </SafeAreaView>
  );
}

function LiveLayout(): ReactElement {
  const { isLandscape, gap } = useControllerMetrics();
  const sides = useControllerSides();
  const [leftPad, rightPad] = sides.map(side => <TeamPad key={side} side={side} />);
  const overview = (
    <>
      <TopBar />
      {/* Offers take their space from the mirror, so they neither move nor replace a button. */}
      <View style={[styles.overview, { gap }]}>
        <Mirror />
        <OfferBar sides={sides} />
      </View>
      <PeriodCard />
    </>
  );
  return isLandscape ? (
    <>
      {leftPad}
      <View style={[styles.centreColumn, { gap }]}>
        {overview}
        <MatchActions />
      </View>
      {rightPad}
    </>
  ) : (
    <>
      {overview}
      <View style={[styles.pads, { gap }]}>
        {leftPad}
        {rightPad}
      </View>
      <MatchActions />
    </>
  );
}

function FinalLayout(): ReactElement {
  const { isLandscape, gap } = useControllerMetrics();
  return isLandscape ? (
    <>
      <FinalResult />
      <View style={[styles.centreColumn, { gap }]}>
        <TopBar />
        <Mirror />
        <FinalActions />
      </View>
    </>
  ) : (
    <>
      <TopBar />
      <View style={styles.finalMirror}>
        <Mirror />
      </View>
      <FinalResult />
      <FinalActions />
    </>
  );
}
