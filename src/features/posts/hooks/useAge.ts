import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useNow } from '@shared/hooks/useNow';
import { useDates } from '@shared/i18n/useDates';

/** "Just now", "5 min ago", "2 h ago", and then the day. */
export function useAge(time: string): string {
  const { t } = useTranslation();
  const dates = useDates();
  const minutes = differenceInMinutes(useNow(), time);
  const hours = Math.floor(minutes / 60);

  if (minutes < 1) return t('posts.justNow');
  if (hours < 1) return t('posts.minutesAgo', { count: minutes });
  return hours < 24 ? t('posts.hoursAgo', { count: hours }) : dates.day(time);
}
