import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { FocusedMessage } from './FocusedMessage';
import { Icon, type IconName } from './Icon';

const BADGE_SIZE = 96;
const MAX_MESSAGE_WIDTH = 420;
/** In a shorter window, or with large text, the badge around the icon would push the action out of view. */
const MIN_HEIGHT_WITH_BADGE = 500;

export interface StateAction {
  label: string;
  onPress: () => void;
}

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** False where the state appears while the user is typing. */
  takesFocus?: boolean;
  action: StateAction;
  secondaryAction?: StateAction;
}

/** An empty, offline or error state: what happened, and what to do next. */
export function StateMessage({
  icon,
  title,
  message,
  action,
  secondaryAction,
  takesFocus = true,
}: StateMessageProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const hasBadge = useWindowDimensions().height >= MIN_HEIGHT_WITH_BADGE && !isLargeText;
  const Title = takesFocus ? FocusedMessage : AppText;
  return (
    <View style={styles.container}>
      {hasBadge ? (
        <View style={styles.badge}>
          <Icon name={icon} size={44} />
        </View>
      ) : (
        <View style={styles.plainIcon}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <Title role="heading" variant="heading" isCentered>
        {title}
      </Title>
      <AppText color="mutedText" isCentered>
        {message}
      </AppText>
      <Button {...action} style={styles.button} />
      {secondaryAction && <Button {...secondaryAction} variant="outlined" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, needsOutlines, isLargeText }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: isLargeText ? undefined : MAX_MESSAGE_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxxl,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: needsOutlines ? SIZE.emphasizedBorder : 0,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  plainIcon: { alignSelf: 'center' },
  button: { marginTop: SPACING.xs },
}));
