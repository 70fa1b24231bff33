import { requireNativeModule, type NativeModule } from 'expo';

import type { Shortcut, WatchShortcuts } from './types';

type KeyShortcuts = InstanceType<
  typeof NativeModule<{ onShortcut: (event: { shortcut: Shortcut }) => void }>
>;

export const watchShortcuts: WatchShortcuts = (listener) => {
  const subscription = requireNativeModule<KeyShortcuts>('KeyShortcuts').addListener(
    'onShortcut',
    ({ shortcut }) => listener(shortcut)
  );
  return () => subscription.remove();
};
