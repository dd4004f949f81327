import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

interface CardProps {
  isEmphasized?: boolean;
  children: ReactNode;
}

/** A bordered surface with a divider between its children. */
export function Card({ isEmphasized = false, children }: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, isEmphasized && styles.emphasized]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: SIZE.border,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.md,
  },
  emphasized: { borderColor: colors.accent, borderWidth: SIZE.emphasizedBorder },
  divider: { height: SIZE.border, backgroundColor: colors.border },
}));
