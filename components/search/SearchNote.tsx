import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { useTheme } from '@/context/ThemeContext';
import { SPACING } from '@/theme/layout';

/** Says why a group of results is empty or incomplete. It never takes the cursor, since the user is typing. */
export function SearchNote({ icon, children }: { icon: IconName; children: string }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && <Icon name={icon} />}
        <AppText color="mutedText" style={styles.text}>
          {children}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
