import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/ServicesContext';

interface MagicTapRegionProps {
  isEnabled: boolean;
  onMagicTap: () => void;
  children: ReactNode;
}

/** Fills the screen, and takes VoiceOver's two-finger double tap wherever its cursor is. */
export function MagicTapRegion({ isEnabled, onMagicTap, children }: MagicTapRegionProps): ReactElement {
  const { MagicTapView } = useServices().brailleDisplay;
  return (
    <MagicTapView style={styles.region} handlesMagicTap={isEnabled} onDoubleTapWithTwoFingers={onMagicTap}>
      {children}
    </MagicTapView>
  );
}

const styles = StyleSheet.create({
  region: { flex: 1 },
});
