import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/domain/locale';

export function deviceLocale(): Locale {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    tag: languageTag,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    uses24Hours: uses24hourClock,
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
