import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { SIZE, SPACING } from '@/theme/layout';

import { IconButton } from './IconButton';
import { Row } from './Row';

/** With less room than this beside the buttons, they go under the row. */
const MIN_ROW_WIDTH = 216;

interface ActionRowProps extends ComponentProps<typeof Row> {
  actions: readonly ComponentProps<typeof IconButton>[];
}

/** A row with icon buttons at its end. Each enabled button is also a custom action of the row. */
export function ActionRow({ actions, ...rowProps }: ActionRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const hasRoom = useColumnWidth() - actions.length * SIZE.minTarget >= MIN_ROW_WIDTH;
  const isSingleLine = hasRoom && (!isLargeText || actions.length === 1);
  return (
    <View style={isSingleLine && styles.singleLine}>
      <View style={isSingleLine && styles.row}>
        <Row {...rowProps} accessory={false} customActions={actions.filter((action) => !action.isDisabled)} />
      </View>
      <View style={styles.buttons}>
        {actions.map((action, index) => (
          <IconButton key={index} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', marginEnd: -SPACING.sm },
});
