import { useEffect } from 'react';

import { useServices, useSetting } from '@/state/context';
import { useColors } from '@/theme';

/** Hands the chosen theme on to the parts that the system draws. */
export function SystemAppearance(): null {
  const { ports, notices } = useServices();
  const choice = useSetting('theme');
  const { page } = useColors();
  useEffect(() => {
    ports.setAppearance(choice, page).catch(notices.fail);
  }, [ports, notices, choice, page]);
  return null;
}
