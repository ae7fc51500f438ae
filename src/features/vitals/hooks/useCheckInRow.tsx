import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { useAppNavigation } from '@shared/navigation/routes';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { useIsCheckInDue } from './useIsCheckInDue';
import { useVitalsChoices } from './useVitalsChoices';

/** It only asks. Home is not behind the lock, so no value or date of Vitals belongs there. */
export function useCheckInRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [choices] = useVitalsChoices();
  const isDue = useIsCheckInDue(Boolean(choices?.asksOnHome));
  if (!isDue) return null;

  const open = (): void => navigation.navigate('Vitals');

  return {
    id: 'checkIn',
    leading: <IconBadge icon="favorite" color="pink" />,
    title: t('vitals.home.question'),
    subtitle: t('vitals.home.onlyYou'),
    onPress: open,
    button: <TodayButton label={t('vitals.home.checkIn')} onPress={open} />,
  };
}
