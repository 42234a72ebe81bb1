import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import type { BoardClockProps } from './BoardClock';
import { BoardCaption, BoardHeadline } from './BoardInfo';

export interface BoardPanelProps extends BoardClockProps {
  /** Controls on either side of the period. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The final board's buttons. */
  actions?: ReactNode;
}

interface LandscapePanelsProps extends BoardPanelProps {
  onTopLayout: ViewProps['onLayout'];
  onBottomLayout: ViewProps['onLayout'];
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: { alignItems: 'center', justifyContent: 'center', backgroundColor: BOARD_COLOURS.panel },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  band: { justifyContent: 'center' },
  bandCentre: { alignItems: 'center', maxWidth: '56%' },
  bandStart: { flex: 1, alignItems: 'flex-start' },
  bandEnd: { flex: 1, alignItems: 'flex-end' },
});

export function LandscapePanels({
  leading,
  trailing,
  actions,
  onTopLayout,
  onBottomLayout,
  ...clockProps
}: LandscapePanelsProps): ReactElement {
  const { scale } = useBoardMetrics();
  const insets = useSafeAreaInsets();
  const radius = 22 * scale;
  const topPanelStyle = {
    minWidth: 190 * scale,
    maxWidth: 310 * scale,
    minHeight: insets.top + 74 * scale,
    paddingTop: insets.top,
    paddingHorizontal: 12 * scale,
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
  };
  const bottomPanelStyle = {
    gap: 8 * scale,
    paddingTop: 5 * scale,
    paddingHorizontal: 10 * scale,
    paddingBottom: insets.bottom + 4 * scale,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  };
  return (
    <View style={styles.layer}>
      <View style={[styles.panel, topPanelStyle]} onLayout={onTopLayout}>
        <BoardHeadline {...clockProps} />
      </View>
      <View style={[styles.panel, styles.row, bottomPanelStyle]} onLayout={onBottomLayout}>
        {leading}
        {actions || <BoardCaption match={clockProps.match} />}
        {trailing}
      </View>
    </View>
  );
}

export function PortraitBand({
  leading,
  trailing,
  actions,
  ...clockProps
}: BoardPanelProps): ReactElement {
  const { scale } = useBoardMetrics();
  const gap = 8 * scale;
  return (
    <View style={[styles.band, { minHeight: 112 * scale, padding: gap, gap }]}>
      <View style={styles.row}>
        <View style={styles.bandStart}>{leading}</View>
        <View style={styles.bandCentre}>
          <BoardHeadline {...clockProps} />
          {!actions && <BoardCaption match={clockProps.match} />}
        </View>
        <View style={styles.bandEnd}>{trailing}</View>
      </View>
      {actions && <View style={[styles.row, { gap }]}>{actions}</View>}
    </View>
  );
}
