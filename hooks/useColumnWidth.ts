import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/theme/layout';

/** Returns the width of the centred content column, screen margins included. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - 2 * Math.max(insets.left, insets.right), SIZE.maxColumnWidth);
}
