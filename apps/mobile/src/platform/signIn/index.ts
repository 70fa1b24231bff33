import { Platform } from 'react-native';

import type { SignIn } from './types';

export const signIn: SignIn | null =
  Platform.OS === 'ios'
    ? { provider: 'apple', request: async () => (await import('./apple')).signInWithApple() }
    : {
        provider: 'google',
        request: async () => (await import('../sync/drive/account')).chooseDriveAccount(),
      };
