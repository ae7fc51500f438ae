import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MyLocationRow, type PickedPlace } from '@features/places';
import { HeroCard } from '@shared/components/HeroCard';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';

import { useWeatherPlace, useWeatherReport } from '../hooks/useWeather';
import { skyOf } from '../sky';
import { CurrentWeather } from './CurrentWeather';
import { HourChart } from './HourChart';
import { Readings } from './Readings';

export function Forecast({ place }: { place: PickedPlace }): ReactNode {
  const { t } = useTranslation();
  const query = useWeatherReport(place);
  const [selectedTime, setSelectedTime] = useState<string>();
  const [, choose] = useWeatherPlace();

  function followAgain(found: PickedPlace): void {
    choose(found);
    query.refetch();
  }

  return (
    <QueryView query={query} skeleton="cards">
      {report => {
        const selected = report.hours.find(hour => hour.time === selectedTime) ?? report.current;

        return (
          <>
            <HeroCard gradient={skyOf(report)}>
              <CurrentWeather report={report} />
            </HeroCard>
            {report.isLastKnown && (
              <RowGroup>
                <MyLocationRow onPick={followAgain} />
              </RowGroup>
            )}
            <Section title={t('weather.nextHours')}>
              <HourChart
                report={report}
                selected={selected}
                onSelect={hour => setSelectedTime(hour.time)}
              />
            </Section>
            <Readings report={report} hour={selected} />
            <Note>{t('weather.credit')}</Note>
          </>
        );
      }}
    </QueryView>
  );
}
