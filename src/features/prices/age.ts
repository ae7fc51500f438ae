import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

export function describeAge(t: TFunction, checkedAt: string): string {
  const now = new Date();
  const minutes = differenceInMinutes(now, checkedAt);
  const hours = differenceInHours(now, checkedAt);

  if (minutes < 1) return t('prices.checkedJustNow');
  if (hours < 1) return t('prices.checkedMinutesAgo', { count: minutes });
  if (hours < 24) return t('prices.checkedHoursAgo', { count: hours });
  return t('prices.checkedDaysAgo', { count: differenceInCalendarDays(now, checkedAt) });
}
