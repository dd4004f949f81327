import type { ScreenReader } from '@/services/device/screenReader';

import { observeQueryParameter } from './query';

/** With `?screenReader`, keyboard focus stands in for the screen reader's cursor. */
export const browserScreenReader: ScreenReader = {
  isEnabled: observeQueryParameter('screenReader', (text) => text !== null),
  setFocus: (view) => (view as unknown as HTMLElement).focus({ preventScroll: true }),
};
