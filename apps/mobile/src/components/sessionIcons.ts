import type { Session } from '@/domain/days';

import type { IconName } from './glyphs';

export const SESSION_ICONS: Record<Session, IconName> = {
  morning: 'weather-sunset-up',
  night: 'weather-night',
};
