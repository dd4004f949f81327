import { AccessibilityInfo, type HostInstance } from 'react-native';

import type { Observable } from './observable';

export interface ScreenReader {
  isEnabled: Observable<boolean>;
  /** Moves the screen reader's cursor to `view`, which must be an accessible element. */
  setFocus(view: HostInstance): void;
}

export function createSystemScreenReader(): ScreenReader {
  let isEnabled = false;
  const listeners = new Set<() => void>();
  function setEnabled(value: boolean): void {
    isEnabled = value;
    listeners.forEach((listener) => listener());
  }
  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: {
      getValue: () => isEnabled,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
