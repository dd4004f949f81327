import { useEffect, useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type HostInstance } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import type { Language } from '@/domain/language';
import { RADIUS } from '@/theme/layout';

import { PARAGRAPH_ACTIONS, type LabelledAction, type ParagraphAction } from './paragraphActions';

/** How long a replaced element stays mounted on Android, so that focus can move before it disappears. */
const UNMOUNT_DELAY_MS = 250;

/** TalkBack's click. On iOS a listed action would become a visible custom action that no gesture triggers. */
const ACTIVATE_ACTIONS = Platform.select({ android: [{ name: 'activate' }], default: [] });

interface TargetContent {
  /** Identifies the displayed step. */
  stepKey: string;
  label: string;
  language: Language;
}

interface ParagraphTargetProps extends TargetContent {
  nativeId: string;
  customActions: readonly LabelledAction[];
  /** False on the base layer, so that the escape gesture reaches the navigation stack. */
  canEscape: boolean;
  onAction: (action: ParagraphAction | 'nextLayer') => void;
  onMount: (view: HostInstance) => void;
}

/**
 * The one accessible and tappable element of a paragraph, laid over its print.
 *
 * VoiceOver restarts the braille line when the same element is focused again, so on iOS the element is
 * never replaced. TalkBack keeps its character offset unless the node changes, so on Android each step
 * gets a new element, and the old one is unmounted after the new one has been focused.
 */
export function ParagraphTarget({
  nativeId,
  customActions,
  canEscape,
  onAction,
  onMount,
  ...content
}: ParagraphTargetProps): ReactElement {
  const styles = useStyles();
  const actions = [...ACTIVATE_ACTIONS, ...customActions];
  const replacedContent = useReplacedContent(content);
  const contents = replacedContent ? [replacedContent, content] : [content];
  return (
    <>
      {contents.map(({ stepKey, label, language }) => (
        <Pressable
          key={Platform.OS === 'android' ? stepKey : 'constant'}
          ref={(view) => {
            if (view && stepKey === content.stepKey) onMount(view);
          }}
          // This role has no native counterpart, so it adds nothing to speech or to the braille line.
          role="article"
          aria-label={label}
          accessibilityLanguage={language}
          nativeID={nativeId}
          accessibilityActions={actions}
          onPress={() => onAction('nextLayer')}
          onAccessibilityTap={() => onAction('nextLayer')}
          onAccessibilityAction={({ nativeEvent }) =>
            onAction(PARAGRAPH_ACTIONS.find((name) => name === nativeEvent.actionName) ?? 'nextLayer')
          }
          onAccessibilityEscape={canEscape ? () => onAction('baseLayer') : undefined}
          android_disableSound
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        />
      ))}
    </>
  );
}

/** On Android, returns the previous content for a moment after the step has changed. */
function useReplacedContent(content: TargetContent): TargetContent | undefined {
  const [history, setHistory] = useState<{ current: TargetContent; replaced?: TargetContent }>({
    current: content,
  });
  const { current, replaced } = history;
  if (Platform.OS === 'android' && current.stepKey !== content.stepKey) {
    setHistory({ current: content, replaced: current });
  }
  useEffect(() => {
    if (!replaced) return;
    const timer = setTimeout(() => setHistory((latest) => ({ current: latest.current })), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [replaced]);
  return replaced;
}

const useStyles = createStylesHook(({ colors }) => ({
  pressed: { backgroundColor: colors.accent, opacity: 0.12, borderRadius: RADIUS.field },
}));
