import { useWindowDimensions } from 'react-native';

const REFERENCE_LONG_SIDE = 844;
const REFERENCE_SHORT_SIDE = 390;
const MIN_SCALE = 0.7;

interface BoardMetrics {
  isLandscape: boolean;
  /** Multiplies every size on the board. It is 1 on the reference phone. */
  scale: number;
}

export function useBoardMetrics(): BoardMetrics {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    Math.max(width, height) / REFERENCE_LONG_SIDE,
    Math.min(width, height) / REFERENCE_SHORT_SIDE,
  );
  return { isLandscape: width > height, scale: Math.max(MIN_SCALE, scale) };
}
