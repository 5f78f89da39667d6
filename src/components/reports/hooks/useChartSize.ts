import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../theme';

export const AXIS_WIDTH = 32;
const MAX_BAR_COUNT = 12;

/** Returns the chart's width and the number of bars that fit in it as full touch targets. */
export function useChartSize(): { width: number; barCount: number } {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * spacing.gutter;
  const fittingCount = Math.floor((width - AXIS_WIDTH) / sizes.touchTarget);
  return {
    width,
    barCount: Math.max(1, Math.min(fittingCount, MAX_BAR_COUNT)),
  };
}
