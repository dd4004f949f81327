import { Linking } from 'react-native';

import type { Unsubscribe } from './observable';

export interface LinkSource {
  /** Calls `listener` with the link that launched the app, if any, and then with each link that opens it. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export const systemLinks: LinkSource = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
