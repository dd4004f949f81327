import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenHeading } from './ScreenHeading';

const MIN_TITLE_WIDTH = 160;
const MAX_CENTERED_TITLE_LENGTH = 20;
/** The bar does not scroll, so a long name of the user's must not fill the screen. */
const MAX_TITLE_LINE_COUNT = 3;

interface NavigationHeaderProps {
  /** Omitted on a screen whose body starts with a `PageTitle`. */
  title?: string;
  subtitle?: string | null;
  takesFocus?: boolean;
  takesFocusOnMount?: boolean;
  actions?: ComponentProps<typeof IconButton>[];
}

/** The bar above a screen's body: Back, an optional centred title and icon buttons. */
export function NavigationHeader({
  title,
  subtitle,
  takesFocus,
  takesFocusOnMount,
  actions = [],
}: NavigationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const columnWidth = useColumnWidth();
  const endWidth = Math.max(1, actions.length) * SIZE.minTarget;
  // Equal sides centre the title, unless it needs the room.
  const isCentered =
    !isLargeText &&
    columnWidth - 2 * endWidth >= MIN_TITLE_WIDTH &&
    (title ?? '').length <= MAX_CENTERED_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <View style={[styles.side, isCentered && { width: endWidth }]}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      </View>
      <View style={styles.titleArea}>
        {title && (
          <ScreenHeading
            label={[title, subtitle].filter(Boolean).join(', ')}
            takesFocus={takesFocus}
            takesFocusOnMount={takesFocusOnMount}
          >
            <AppText variant="barTitle" isCentered numberOfLines={MAX_TITLE_LINE_COUNT}>
              {title}
            </AppText>
            {subtitle && !isLargeText && (
              <AppText variant="caption" color="mutedText" isCentered numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </ScreenHeading>
        )}
      </View>
      <View style={[styles.side, { width: endWidth }]}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    minHeight: SIZE.minRowHeight,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
  titleArea: { flex: 1 },
  side: { flexDirection: 'row' },
});
