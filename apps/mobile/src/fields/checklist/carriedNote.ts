import { t } from 'i18next';

import { daysBetween } from '@/domain/days';
import type { ChecklistItem } from '@/domain/records';
import type { Formats } from '@/i18n/formats';

/** "Carried from Monday", or with the date once a weekday would be ambiguous. */
export function carriedNote(
  { carriedFrom, date }: Pick<ChecklistItem, 'carriedFrom' | 'date'>,
  format: Formats
): string | undefined {
  if (carriedFrom === null) return undefined;
  const style = daysBetween(carriedFrom, date) < 7 ? 'weekday' : 'monthDay';
  return t('fields.carriedFrom', { day: format.date(carriedFrom, style) });
}
