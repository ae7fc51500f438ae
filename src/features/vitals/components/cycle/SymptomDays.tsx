import { union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { useDevice } from '@shared/device/useDevice';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

import { useSymptomLabel } from '../../hooks/useSymptomLabel';

// Older days are reached through the date picker.
const DAYS_LISTED = 7;

interface Props {
  symptoms: Record<string, string[]>;
  today: string;
}

export function SymptomDays({ symptoms, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const navigation = useAppNavigation();
  const dates = useDates();
  const symptomLabel = useSymptomLabel();
  const [isPicking, setIsPicking] = useState(false);
  const loggedDays = Object.keys(symptoms).filter(day => symptoms[day]?.length);

  function open(day: string): void {
    setIsPicking(false);
    navigation.navigate('Symptoms', { day });
  }

  return (
    <Section title={t('vitals.symptomDays.title')}>
      <RowGroup>
        {union([today], loggedDays.sort().reverse())
          .slice(0, DAYS_LISTED)
          .map(day => (
            <ListRow
              key={day}
              title={dates.weekdayAndDate(fromDay(day))}
              subtitle={symptoms[day]?.map(symptomLabel).join(', ') || t('vitals.symptomDays.log')}
              trailing={<Icon name="chevron-right" color="secondary" />}
              onPress={() => open(day)}
            />
          ))}
        <Button
          variant="quiet"
          label={t('vitals.symptomDays.anotherDay')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <DatePicker
          title={t('vitals.symptomDays.anotherDay')}
          day={today}
          latestDay={today}
          onPick={open}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
