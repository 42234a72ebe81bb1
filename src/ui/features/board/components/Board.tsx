import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasClock } from '@domain/match/clock';
import { hasSeveralGames } from '@domain/match/games';
import { getSideOrder } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { HiddenSystemBars } from '@ui/shared/navigation/HiddenSystemBars';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { computeBoardLayout } from '../boardLayout';
import { BoardLayoutContext } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useTextWidths } from '../hooks/useTextWidths';
import { computeNameSize, listNameParts } from '../nameSize';
import { listReadouts } from '../readouts';
import { BandPanel, ColumnPanel, NotchPanels, Toolbar, type PanelProps } from './BoardPanels';
import { LastGameProvider } from './LastGameProvider';
import { ScoreAnnouncer } from './ScoreAnnouncer';
import type { HalfViewProps } from './TeamGroup';
import { TeamHalf, type InnerEdge } from './TeamHalf';
import { computeHeaderLayout } from './TeamHeader';
import { TimeUpFlash } from './TimeUpFlash';

interface BoardProps extends PanelProps {
  /** Replaces the root view of each half, to make it interactive. */
  HalfView?: ComponentType<HalfViewProps>;
  /** Drawn over the halves. It must not take touches. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden', backgroundColor: BOARD_COLOURS.panel },
  teams: { flex: 1, justifyContent: 'space-between' },
  sideBySide: { flexDirection: 'row' },
});

/** Draws tap mode and the linked display. Each part subscribes to what it shows. */
export function Board({ HalfView, children, ...panelProps }: BoardProps): ReactElement {
  const { tapControls } = panelProps;
  const isTapMode = tapControls !== undefined;
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const size = measuredSize ?? windowSize;
  const content = useBoardSelector(match => ({
    hasTimer: hasClock(match.rules) || match.countdown !== null,
    hasSecondReadout: listReadouts(match).length > 2,
    isGameResult: match.state === 'finished' && hasSeveralGames(match.rules),
  }));
  const layout = useMemo(
    () => computeBoardLayout({ size, insets, isTapMode, ...content }),
    [size, insets, isTapMode, content],
  );
  const { arrangement } = layout;
  const isStacked = arrangement === 'band';

  const [firstSide, secondSide] = useBoardSelector(getSideOrder);
  const names = useBoardSelector(({ home, away }) => [home.name, away.name]);
  const { getWidthEm, probe } = useTextWidths(listNameParts(names));
  const nameSize = computeNameSize(names, getWidthEm, computeHeaderLayout(layout).nameArea);

  function renderHalf(side: Side, innerEdge: InnerEdge): ReactElement {
    return <TeamHalf key={side} {...{ side, innerEdge, nameSize, HalfView }} />;
  }

  return (
    <BoardLayoutContext value={layout}>
      <View testID="board" style={styles.board} onLayout={handleLayout}>
        <HiddenSystemBars />
        <View style={[styles.teams, !isStacked && styles.sideBySide]}>
          <LastGameProvider>
            {renderHalf(firstSide, isStacked ? 'bottom' : 'right')}
            {arrangement === 'band' && <BandPanel {...panelProps} />}
            {arrangement === 'column' && <ColumnPanel {...panelProps} />}
            {renderHalf(secondSide, isStacked ? 'top' : 'left')}
          </LastGameProvider>
          {arrangement === 'notches' && <NotchPanels {...panelProps} />}
          {children}
        </View>
        {tapControls && !isStacked && <Toolbar {...tapControls} />}
        {probe}
        <ScoreAnnouncer />
        <TimeUpFlash />
      </View>
    </BoardLayoutContext>
  );
}
