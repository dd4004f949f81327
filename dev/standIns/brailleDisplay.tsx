import type { ReaderViewProps } from '@/modules/reader-accessibility';
import type { BrailleDisplay } from '@/services/device/brailleDisplay';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const MODIFIER_KEYS = ['Control', 'Alt', 'Shift', 'Meta'];

/** Keyboard focus stands in for the screen reader's cursor. */
function BrowserReaderView({ onElementFocus, style, children }: ReaderViewProps): ReactElement {
  return (
    <View
      style={style}
      onFocus={() => onElementFocus?.({ nativeEvent: { nativeId: document.activeElement?.id ?? '' } })}
    >
      {children}
    </View>
  );
}

/** The computer's keyboard stands in for a QWERTY display, and `?device=NAME` for a paired device. */
export const browserBrailleDisplay: BrailleDisplay = {
  ReaderView: BrowserReaderView,
  MagicTapView: ({ style, children }) => <View style={style}>{children}</View>,
  addKeyListener(listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.repeat || MODIFIER_KEYS.includes(event.key) || event.target instanceof HTMLInputElement)
        return;
      listener({
        code: event.code,
        hasControl: event.ctrlKey,
        hasAlt: event.altKey,
        hasShift: event.shiftKey,
        hasMeta: event.metaKey,
      });
    };
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
  listPairedDeviceNames: async () => ({
    status: 'listed',
    names: new URLSearchParams(window.location.search).getAll('device'),
  }),
};
