import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/state/context';

/** A tap on a widget leads to Today, from wherever the app was left. */
export function useTodayLinks(): void {
  const navigation = useNavigation();
  const { ports, view } = useServices();
  useEffect(
    () =>
      ports.widgets?.watchTodayLinks(() => {
        view.backToToday();
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigation, ports, view]
  );
}
