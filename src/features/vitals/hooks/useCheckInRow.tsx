import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { useToday } from '@shared/hooks/useToday';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { healthService } from '../services/healthService';
import { checkInOn } from '../store/healthState';
import { useHealth } from './useHealth';
import { useVitalsChoices } from './useVitalsChoices';

/** It only asks. Home is not behind the lock, so no value or date of Vitals belongs there. */
export function useCheckInRow(): TodayRow | null {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const today = useToday();
  const health = useHealth();
  const [choices] = useVitalsChoices();
  const isDue = Boolean(choices?.asksOnHome) && !checkInOn(health, today);

  const { data: isDoneElsewhere } = useQuery({
    queryKey: ['checked in', today],
    queryFn: async () =>
      (await healthService.entriesFrom(api, today)).some(({ day }) => day === today),
    enabled: isDue,
  });
  if (!isDue || isDoneElsewhere) return null;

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
