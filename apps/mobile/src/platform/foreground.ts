import { AppState } from 'react-native';

/** Reports the app coming to the front (true) and leaving it (false). Returns a way to stop. */
export type WatchForeground = (listener: (active: boolean) => void) => () => void;

export const watchForeground: WatchForeground = (listener) => {
  // The app switcher only makes an iOS app "inactive", and it can be killed from there.
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
};
