import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

/** Free-form content in a card, with the padding that rows have of their own. */
export function CardBlock({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
