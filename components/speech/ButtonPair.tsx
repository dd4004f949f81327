import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { createStylesHook } from '@/context/ThemeContext';
import { SPACING } from '@/theme/layout';

type PairButton = Omit<ComponentProps<typeof Button>, 'style'>;

/** One or two outlined buttons that share a line, unless the text is large. */
export function ButtonPair({ first, second }: { first: PairButton; second?: PairButton }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <Button variant="outlined" {...first} style={styles.button} />
      {second && <Button variant="outlined" {...second} style={styles.button} />}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  buttons: { ...(!isLargeText && { flexDirection: 'row', flexWrap: 'wrap' }), gap: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
}));
