import type { ScreenReader } from '@/services/device/screenReader';

import { observeQueryParameter } from './query';

/** With `?screenReader`, keyboard focus stands in for the screen reader's cursor. */
export const browserScreenReader: ScreenReader = {
  isEnabled: observeQueryParameter('screenReader', (text) => text !== null),
  setFocus(view) {
    const element = view as unknown as HTMLElement;
    // A heading or a message can take keyboard focus only if it has a tab index.
    if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
    element.focus({ preventScroll: true });
  },
};
