import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@features/places';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import { Forecast } from '../components/Forecast';
import { useWeatherPlace } from '../hooks/useWeather';

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  const [place, choose] = useWeatherPlace();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Screen>
      <Header title={t('weather.title')}>
        <IconButton
          icon="search"
          label={t('weather.changePlace')}
          onPress={() => setIsPicking(true)}
        />
      </Header>

      <ScrollBody>
        {place && <Forecast place={place} />}
        {place === null && (
          <EmptyState
            icon="wb-sunny"
            title={t('weather.empty')}
            hint={t('weather.emptyHint')}
            action={{ label: t('weather.choosePlace'), onPress: () => setIsPicking(true) }}
          />
        )}
      </ScrollBody>

      {isPicking && (
        <PlacePicker
          title={t('weather.choosePlace')}
          near={place ?? undefined}
          onPick={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
