import { getLocales } from 'expo-localization';

import type { Locale } from '@/domain/locale';

type WithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** expo-localization reads the week from a property that browsers have since dropped. */
export function deviceLocale(): Locale {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const firstDay = (new Intl.Locale(languageTag) as WithWeek).getWeekInfo?.().firstDay ?? 7;
  return {
    tag: languageTag,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    uses24Hours: null,
    firstWeekday: firstDay % 7,
  };
}
