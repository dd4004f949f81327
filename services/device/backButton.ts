import { BackHandler } from 'react-native';

import type { Unsubscribe } from './observable';

/** Android's Back action, which is also what TalkBack sends for Space + dots 1-2. */
export interface BackButton {
  /** Calls `listener` instead of navigating back, until unsubscribed. */
  intercept(listener: () => void): Unsubscribe;
}

export const systemBackButton: BackButton = {
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
