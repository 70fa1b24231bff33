import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeChoice } from '@/domain/settings';
import { SchemeContext } from '@/theme';

export function Themed({
  choice,
  children,
}: {
  choice: ThemeChoice;
  children: ReactNode;
}): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
