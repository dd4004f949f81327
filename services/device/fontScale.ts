import { Dimensions } from 'react-native';

import type { Observable } from './observable';

/** The system's text size factor. */
export const systemFontScale: Observable<number> = {
  getValue: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
