import { Linking } from 'react-native';

import type { Unsubscribe } from './observable';

export interface LinkSource {
  /** Calls `listener` with the link that launched the app, if any, and then with each link that opens it. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

let wasInitialLinkRead = false;

export const systemLinks: LinkSource = {
  subscribe(listener) {
    // Android reports the same link again when it recreates the activity, so it is read once per process.
    if (!wasInitialLinkRead) void Linking.getInitialURL().then((url) => url && listener(url));
    wasInitialLinkRead = true;
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
