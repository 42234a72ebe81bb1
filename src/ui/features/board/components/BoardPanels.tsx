import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasSeveralGames } from '@domain/match/games';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { CONTROL_MARGIN } from '../boardLayout';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { GameScoreColumns } from './GameReadouts';
import { MainRow, type TimerElements } from './PanelRows';
import { ResultReadout } from './ResultReadouts';

export interface TapControls {
  undoButton: ReactElement;
  menuButtons: ReactElement;
  /** Offers and the final's buttons. Their row is reserved, and lies outside both halves. */
  prompts: ReactElement;
}

export interface PanelProps extends TimerElements {
  periodRow: ReactElement;
  statusControl?: ReactElement;
  tapControls?: TapControls;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  prompts: { flexDirection: 'row', justifyContent: 'center', gap: CONTROL_MARGIN },
  notchLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Clipping keeps the digits' tall line boxes from taking touches in a team's half.
  panel: { overflow: 'hidden', backgroundColor: BOARD_COLOURS.panel },
  column: { alignItems: 'center' },
  columnContent: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  band: { paddingVertical: CONTROL_MARGIN },
  bandRow: { paddingHorizontal: CONTROL_MARGIN },
  bandPrompts: { marginTop: CONTROL_MARGIN },
  rowStart: { alignItems: 'flex-start' },
  rowEnd: { flexDirection: 'row', justifyContent: 'flex-end', gap: CONTROL_MARGIN },
  toolbar: { gap: 2 * CONTROL_MARGIN, paddingTop: CONTROL_MARGIN },
});

/** The width of Undo and of the menu's buttons opposite it, as a multiple of the control size. */
export const UNDO_WIDTH_FACTOR = 2.15;

export function NotchPanels({
  statusControl,
  clock,
  countdown,
  periodRow,
}: PanelProps): ReactElement {
  const { panel, insets } = useBoardLayout();
  const radius = 0.045 * panel.unit;
  const topStyle = {
    paddingTop: insets.top,
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
  };
  const bottomStyle = {
    width: panel.periodWidth,
    height: panel.periodHeight + insets.bottom,
    paddingBottom: insets.bottom,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  };
  return (
    <View style={styles.notchLayer}>
      <View style={[styles.panel, topStyle]}>
        <MainRow clock={clock} countdown={countdown} />
      </View>
      <View style={[styles.panel, styles.row, bottomStyle]}>
        {statusControl}
        {periodRow}
      </View>
    </View>
  );
}

export function ColumnPanel({
  statusControl,
  clock,
  countdown,
  periodRow,
}: PanelProps): ReactElement {
  const { panel, half, insets, controlSize } = useBoardLayout();
  const isFinished = useBoardSelector(match => match.state === 'finished');
  const hasGameList = useBoardSelector(match => hasSeveralGames(match.rules));
  const gap = 0.02 * panel.unit;
  const readoutsHeight = isFinished ? 0.28 * panel.unit : panel.mainHeight + panel.periodHeight;
  const usedHeight = readoutsHeight + (statusControl ? controlSize : 0) + 4 * gap;
  const columnStyle = {
    width: panel.mainWidth,
    paddingTop: insets.top + gap,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.panel, styles.column, columnStyle]}>
      <View style={[styles.columnContent, { gap }]}>
        {isFinished ? (
          <ResultReadout />
        ) : (
          <>
            <MainRow clock={clock} countdown={countdown} />
            <View style={[styles.row, { height: panel.periodHeight }]}>{periodRow}</View>
          </>
        )}
        {hasGameList && <GameScoreColumns maxHeight={half.height - usedHeight} />}
      </View>
      {statusControl}
    </View>
  );
}

export function BandPanel({
  statusControl,
  tapControls,
  clock,
  countdown,
  periodRow,
}: PanelProps): ReactElement {
  const { panel, controlSize, insets } = useBoardLayout();
  // Both ends have one width, so that the period is centred.
  const endStyle = { width: controlSize * (tapControls ? UNDO_WIDTH_FACTOR : 1) };
  const bandStyle = { width: panel.mainWidth, marginLeft: insets.left };
  return (
    <View style={[styles.panel, styles.band, bandStyle]}>
      <View style={[styles.row, styles.bandRow, { height: panel.periodHeight }]}>
        <View style={[styles.rowStart, endStyle]}>{tapControls?.undoButton ?? statusControl}</View>
        {periodRow}
        <View style={[styles.rowEnd, endStyle]}>{tapControls?.menuButtons}</View>
      </View>
      <MainRow clock={clock} countdown={countdown} />
      {tapControls && (
        <View style={[styles.prompts, styles.bandRow, styles.bandPrompts, { height: controlSize }]}>
          {tapControls.prompts}
        </View>
      )}
    </View>
  );
}

/** Tap mode's controls in landscape, below both halves. */
export function Toolbar({ undoButton, menuButtons, prompts }: TapControls): ReactElement {
  const { controlSize, insets } = useBoardLayout();
  const padding = {
    paddingHorizontal: insets.left + CONTROL_MARGIN,
    paddingBottom: useSafeAreaInsets().bottom + CONTROL_MARGIN,
  };
  return (
    <View style={[styles.row, styles.toolbar, padding]}>
      {undoButton}
      <View style={[layoutStyles.fill, styles.prompts, { height: controlSize }]}>{prompts}</View>
      <View style={[styles.rowEnd, { width: controlSize * UNDO_WIDTH_FACTOR }]}>{menuButtons}</View>
    </View>
  );
}
