import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { getSideOrder } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useScoreAnnouncement } from '../hooks/useScoreAnnouncement';
import { LandscapePanels, PortraitBand, type BoardPanelProps } from './BoardPanels';
import { TeamHalf, type HalfRenderer } from './TeamHalf';
import { TimeUpFlash } from './TimeUpFlash';

interface BoardProps extends BoardPanelProps {
  renderHalf?: HalfRenderer;
  /** Narrow cards, placed where single-digit scores leave room. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  board: { flex: 1, backgroundColor: BOARD_COLOURS.panel },
  landscapeBoard: { flexDirection: 'row', gap: 4 },
  cardLayer: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'box-none' },
  landscapeCardLayer: { alignItems: 'center' },
  portraitCardLayer: { top: '58%', right: 6, alignItems: 'flex-end' },
});

/** Draws tap mode and the linked display. */
export function Board({ renderHalf, children, ...panelProps }: BoardProps): ReactElement {
  const { match } = panelProps;
  const { isLandscape, scale } = useBoardMetrics();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [topPanel, handleTopLayout] = useMeasuredSize();
  const [bottomPanel, handleBottomLayout] = useMeasuredSize();
  const [firstSide, secondSide] = getSideOrder(match);
  useScoreAnnouncement(match);

  function renderTeam(side: Side, innerEdge: keyof EdgeInsets): ReactElement {
    return (
      <TeamHalf
        key={side}
        match={match}
        side={side}
        scale={scale}
        isMirrored={innerEdge === 'left'}
        insets={{ ...insets, [innerEdge]: 0 }}
        topPanel={isLandscape ? topPanel : null}
        bottomPanel={isLandscape ? bottomPanel : null}
        renderHalf={renderHalf}
      />
    );
  }

  return (
    <View style={[styles.board, isLandscape && styles.landscapeBoard]}>
      {isFocused && <StatusBar hidden />}
      {renderTeam(firstSide, isLandscape ? 'right' : 'bottom')}
      {!isLandscape && <PortraitBand {...panelProps} />}
      {renderTeam(secondSide, isLandscape ? 'left' : 'top')}
      {isLandscape && (
        <LandscapePanels
          {...panelProps}
          onTopLayout={handleTopLayout}
          onBottomLayout={handleBottomLayout}
        />
      )}
      <View
        style={[
          styles.cardLayer,
          isLandscape ? styles.landscapeCardLayer : styles.portraitCardLayer,
        ]}
      >
        {children}
      </View>
      <TimeUpFlash />
    </View>
  );
}
