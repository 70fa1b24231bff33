import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';

import type { Widgets } from './types';

const TODAY_LINK = /^[^:]+:\/\/today\/?$/;

const bridge = (): Omit<Widgets, 'watchTodayLinks'> => requireNativeModule('WidgetBridge');

export const widgets: Widgets | null = {
  show: (snapshot) => bridge().show(snapshot),
  readInbox: () => bridge().readInbox(),
  removeFromInbox: (names) => bridge().removeFromInbox(names),
  // The link that launches the app needs no handling, since the app opens on Today.
  watchTodayLinks: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (TODAY_LINK.test(url)) listener();
    });
    return () => subscription.remove();
  },
};
