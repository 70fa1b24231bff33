import { useMemo } from 'react';

import type { Present } from '@/application/series';

import { useSetting, useToday } from './context';

export function usePresent(): Present {
  const today = useToday();
  const dayEndsAt = useSetting('dayEndsAt');
  return useMemo(() => ({ today, dayEndsAt }), [today, dayEndsAt]);
}
