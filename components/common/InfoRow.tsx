import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Note } from './Note';

interface InfoRowProps {
  title: string;
  description: string;
  /** A button at the end of the row. */
  accessory?: ReactNode;
}

/** A row that states something and cannot be pressed. */
export function InfoRow({ title, description, accessory }: InfoRowProps): ReactElement {
  const formatLabel = useAccessibleLabel();
  return (
    <View style={styles.row}>
      <View accessible role="note" aria-label={formatLabel(`${title}, ${description}`)} style={styles.texts}>
        <AppText aria-hidden variant="rowTitle">
          {title}
        </AppText>
        <View aria-hidden>
          <Note>{description}</Note>
        </View>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.minRowHeight, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.sm },
});
