import type { EdgeInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE } from '@ui/shared/theme/metrics';

import { LINE_HEIGHT } from './fontMetrics';
import type { Size } from './hooks/useMeasuredSize';

export const CONTROL_MARGIN = 6;
const MAX_CONTROL_SIZE = 68;
const MIN_CAPTION_SIZE = 13;
const MIN_HEADER_HEIGHT = 48;
/** The width, in units, of two digits that are 42% of a unit tall. */
const MIN_SCORE_WIDTH = 0.61;

export interface BoardLayoutOptions {
  size: Size;
  insets: EdgeInsets;
  isTapMode: boolean;
  /** True while a clock or a countdown is shown. */
  hasTimer: boolean;
  /** True while the games won or the match clock are shown beside the period. */
  hasSecondReadout: boolean;
  /** True on the final of several games, which lists them between the teams. */
  isGameResult: boolean;
}

/** The dark area that holds the clock, the period and the games. */
export interface PanelLayout {
  /** The length that the panel's sizes are shares of. In landscape it is the board's height. */
  unit: number;
  mainWidth: number;
  mainHeight: number;
  mainDigitHeight: number;
  captionSize: number;
  periodWidth: number;
  periodHeight: number;
}

/** A team's half, within the safe area. */
export interface HalfLayout extends Size {
  /** The length that the half's sizes are shares of. */
  unit: number;
  header: Size;
  footer: Size;
  /** True on a 4:3 screen, whose footer lacks width and has height to spare. */
  isFooterNarrow: boolean;
  scoreWidth: number;
}

export interface BoardLayout {
  /**
   * - `notches`: the halves meet, and the panel's two parts cover their inner corners.
   * - `column`: the panel stands between the halves.
   * - `band`: the panel lies between the stacked halves.
   */
  arrangement: 'notches' | 'column' | 'band';
  /** The safe-area insets that fall within the halves. */
  insets: EdgeInsets;
  controlSize: number;
  panel: PanelLayout;
  half: HalfLayout;
}

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Tap mode always leaves room for a countdown, so that starting one moves no tap area. */
function computePanel(unit: number, controlSize: number, options: BoardLayoutOptions): PanelLayout {
  const { isTapMode, hasTimer, hasSecondReadout } = options;
  const mainDigitHeight = (hasTimer || isTapMode ? 0.19 : 0.145) * unit;
  const captionSize = Math.max(MIN_CAPTION_SIZE, 0.052 * unit);
  const periodTextWidth = (hasSecondReadout || isTapMode ? 0.53 : 0.37) * unit;
  return {
    unit,
    mainWidth: Math.max(0.75 * unit, isTapMode ? 0.55 * unit + 2 * controlSize : 0),
    mainHeight: mainDigitHeight + captionSize * LINE_HEIGHT + 0.033 * unit,
    mainDigitHeight,
    captionSize,
    periodWidth: periodTextWidth + (isTapMode ? 0 : controlSize),
    periodHeight: Math.max(0.175 * unit, controlSize),
  };
}

function computeRectangularHalf(width: number, height: number, unit: number): HalfLayout {
  return {
    width,
    height,
    unit,
    header: { width, height: Math.max(MIN_HEADER_HEIGHT, 0.2 * unit) },
    footer: { width, height: 0.175 * unit },
    isFooterNarrow: false,
    scoreWidth: width - 0.05 * unit,
  };
}

function computePortraitLayout(options: BoardLayoutOptions, controlSize: number): BoardLayout {
  const { size, insets, isTapMode } = options;
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  const panel = computePanel(Math.min(1.2 * width, 0.48 * height), controlSize, options);
  const controlsHeight = 2 * CONTROL_MARGIN + (isTapMode ? controlSize + CONTROL_MARGIN : 0);
  const halfHeight = (height - panel.mainHeight - panel.periodHeight - controlsHeight) / 2;
  return {
    arrangement: 'band',
    insets,
    controlSize,
    panel: { ...panel, mainWidth: width, periodWidth: width },
    half: computeRectangularHalf(width, halfHeight, Math.min(width, halfHeight)),
  };
}

function computeLandscapeLayout(options: BoardLayoutOptions, controlSize: number): BoardLayout {
  const { size, isTapMode, hasTimer, isGameResult } = options;
  const { top, right, bottom, left } = options.insets;
  // Equal side insets keep the panel centred beside a cutout on one edge.
  const sideInset = Math.max(left, right);
  const insets = { top, right: sideInset, bottom: isTapMode ? 0 : bottom, left: sideInset };
  const outerHeight = size.height - (isTapMode ? controlSize + 2 * CONTROL_MARGIN + bottom : 0);
  const width = size.width - 2 * sideInset;
  const height = outerHeight - insets.top - insets.bottom;
  const unit = Math.min(outerHeight, 0.75 * width);
  const panel = computePanel(unit, controlSize, options);

  const hasRoomForColumn = (width - panel.mainWidth) / 2 >= (MIN_SCORE_WIDTH + 0.05) * unit;
  if (hasRoomForColumn || isGameResult) {
    const liveWidth = hasTimer || isTapMode ? panel.mainWidth : 0.44 * unit;
    const columnWidth = isGameResult ? 0.54 * unit : liveWidth;
    return {
      arrangement: 'column',
      insets,
      controlSize,
      panel: { ...panel, mainWidth: columnWidth, periodWidth: columnWidth },
      half: computeRectangularHalf((width - columnWidth) / 2, height, unit),
    };
  }

  // The divider keeps the two scores from reading as one number.
  const dividerWidth = clamp(width - 1.3 * unit, 0.03 * unit, 0.06 * unit);
  const halfWidth = (width - dividerWidth) / 2;
  const isFooterNarrow = width < 1.4 * unit;
  const mainWidth = hasTimer || isTapMode ? panel.mainWidth : 0.58 * unit;
  return {
    arrangement: 'notches',
    insets,
    controlSize,
    panel: { ...panel, mainWidth },
    half: {
      width: halfWidth,
      height,
      unit,
      header: { width: (width - mainWidth) / 2, height: panel.mainHeight },
      footer: {
        width: (width - panel.periodWidth) / 2,
        height: isFooterNarrow ? 0.21 * unit : panel.periodHeight,
      },
      isFooterNarrow,
      scoreWidth: Math.max(MIN_SCORE_WIDTH * unit, halfWidth - 0.06 * unit),
    },
  };
}

export function computeBoardLayout(options: BoardLayoutOptions): BoardLayout {
  const { width, height } = options.size;
  const controlSize = clamp(0.08 * Math.min(width, height), MIN_TARGET_SIZE, MAX_CONTROL_SIZE);
  return width > height
    ? computeLandscapeLayout(options, controlSize)
    : computePortraitLayout(options, controlSize);
}
