import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { useDialogs } from '@shared/components/Dialogs';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

import { DAYS_KEPT, daysUpTo } from '../../store/days';
import { checkInOn, type HealthState } from '../../store/healthState';

interface Props {
  health: HealthState;
  today: string;
}

export function MissedDayButton({ health, today }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const label = t('vitals.checkIn.missedDay');

  const missedDays = daysUpTo(today, DAYS_KEPT)
    .filter(day => day !== today && !checkInOn(health, day))
    .reverse();
  if (missedDays.length === 0) return null;

  function offerDays(): void {
    dialogs.showMenu({
      title: label,
      actions: missedDays.map(day => ({
        label: dates.weekdayAndDate(fromDay(day)),
        icon: 'event',
        onPress: () => navigation.navigate('CheckIn', { day }),
      })),
    });
  }

  return (
    <Button
      variant="quiet"
      icon="edit-calendar"
      label={label}
      onPress={offerDays}
      className="-my-2"
    />
  );
}
