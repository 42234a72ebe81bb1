import { useWindowDimensions } from 'react-native';

/** The height of Start/Pause on the smallest phone. */
const MIN_TOGGLE_HEIGHT = 96;

interface ControllerSizes {
  gap: number;
  /** The height of a row of secondary buttons. */
  rowHeight: number;
  toggleHeight: number;
  cardPadding: number;
  labelSize: number;
  /** Multiplies the sizes of the mirror's names and badges. */
  mirrorScale: number;
}

const COMPACT: ControllerSizes = {
  gap: 6,
  rowHeight: 44,
  toggleHeight: MIN_TOGGLE_HEIGHT,
  cardPadding: 0,
  labelSize: 14,
  mirrorScale: 1,
};
const REGULAR: ControllerSizes = {
  gap: 8,
  rowHeight: 56,
  toggleHeight: 100,
  cardPadding: 6,
  labelSize: 16,
  mirrorScale: 1.12,
};
const LARGE: ControllerSizes = {
  gap: 12,
  rowHeight: 68,
  toggleHeight: 136,
  cardPadding: 8,
  labelSize: 20,
  mirrorScale: 1.5,
};

export interface ControllerMetrics extends ControllerSizes {
  isLandscape: boolean;
}

export function useControllerMetrics(): ControllerMetrics {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  if (Math.min(width, height) >= 600) {
    return { ...LARGE, isLandscape };
  }
  const isRegular = width >= 360 && height >= (isLandscape ? 440 : 740);
  return { ...(isRegular ? REGULAR : COMPACT), isLandscape };
}
