import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenHeading } from './ScreenHeading';

interface NavigationHeaderProps {
  /** Omitted on a screen whose body starts with a `PageTitle`. */
  title?: string;
  subtitle?: string | null;
  takesFocus?: boolean;
  action?: ReactNode;
}

/** The bar above a screen's body: Back, an optional centred title and one optional action. */
export function NavigationHeader({
  title,
  subtitle,
  takesFocus,
  action,
}: NavigationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.titleArea}>
        {title && (
          <ScreenHeading label={[title, subtitle].filter(Boolean).join(', ')} takesFocus={takesFocus}>
            <AppText variant={isLargeText ? 'label' : 'rowTitle'} isCentered numberOfLines={2}>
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
      <View style={styles.action}>{action}</View>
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
  action: { minWidth: SIZE.minTarget },
});
