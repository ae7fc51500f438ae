import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useDates } from '@shared/i18n/useDates';
import type { ScreenProps } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

import { CheckInCard } from '../components/check-in/CheckInCard';

/** Fills in a missed day, or corrects one. */
export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { day } = route.params;

  return (
    <Screen>
      <Header title={t('vitals.checkIn.title')} />

      <ScrollBody>
        <CheckInCard day={day} title={dates.weekdayAndDate(fromDay(day))} />
      </ScrollBody>
    </Screen>
  );
}
