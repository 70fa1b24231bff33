import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SetAppearance } from './types';

export const setAppearance: SetAppearance = (choice, ground) => {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  return setBackgroundColorAsync(ground);
};
