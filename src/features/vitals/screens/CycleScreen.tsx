import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Header } from '@shared/components/Header';
import { HeroCard } from '@shared/components/HeroCard';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useToday } from '@shared/hooks/useToday';
import type { ScreenProps } from '@shared/navigation/routes';

import { CycleCalendar } from '../components/cycle/CycleCalendar';
import { PeriodHistory } from '../components/cycle/PeriodHistory';
import { Prediction } from '../components/cycle/Prediction';
import { SymptomDays } from '../components/cycle/SymptomDays';
import { useFreshHealth } from '../hooks/useHealth';

export function CycleScreen({ navigation }: ScreenProps<'Cycle'>): ReactNode {
  const { t } = useTranslation();
  const query = useFreshHealth();
  const today = useToday();

  return (
    <Screen>
      <Header title={t('vitals.cycle.title')}>
        <Button
          size="small"
          label={t('vitals.period.log')}
          onPress={() => navigation.navigate('Period')}
          className="mr-2"
        />
      </Header>

      <ScrollBody>
        <QueryView query={query} skeleton="cards">
          {({ cycleLogs, symptoms }) => (
            <>
              <HeroCard gradient="rose">
                <Prediction logs={cycleLogs} today={today} />
              </HeroCard>
              <CycleCalendar logs={cycleLogs} today={today} />
              <Note>{t('vitals.cycle.estimate')}</Note>
              <SymptomDays symptoms={symptoms} today={today} />
              <PeriodHistory logs={cycleLogs} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
