import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { ScreenHeading } from './ScreenHeading';

/** A longer title is set in smaller type. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface PageTitleProps {
  title: string;
  overline?: string;
  accessory?: ReactNode;
}

/** The large heading at the top of a screen's body. */
export function PageTitle({ title, overline, accessory }: PageTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <ScreenHeading label={[title, overline].filter(Boolean).join(', ')} style={styles.heading}>
        {!!overline && (
          <AppText variant="label" color="accent">
            {overline}
          </AppText>
        )}
        <AppText variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>{title}</AppText>
      </ScreenHeading>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginBottom: SPACING.xxs },
  heading: { flex: 1, minHeight: SIZE.minTarget, justifyContent: 'center' },
});
