import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedPlace } from '@features/places';
import { HeroCard } from '@shared/components/HeroCard';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useErrorText } from '@shared/i18n/useErrorText';
import { useAppNavigation } from '@shared/navigation/routes';

import { useWeatherReport, useWeatherPlace } from '../hooks/useWeather';
import { skyOf } from '../sky';
import { CurrentWeather } from './CurrentWeather';

/** Home's glance at the weather, which opens the Weather screen. */
export function WeatherCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [place] = useWeatherPlace();

  return (
    <Touchable onPress={() => navigation.navigate('Weather')}>
      {place && <Glance place={place} />}
      {place === null && (
        <Notice icon="wb-sunny" title={t('weather.empty')} text={t('weather.emptyHint')} />
      )}
    </Touchable>
  );
}

function Glance({ place }: { place: PickedPlace }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data: report, error } = useWeatherReport(place);

  if (!report && error)
    return <Notice icon="cloud-off" title={place.name} text={errorText(error)} />;
  if (!report) return <Notice icon="cloud-queue" title={place.name} text={t('weather.loading')} />;

  return (
    <HeroCard gradient={skyOf(report)} isCompact>
      <CurrentWeather report={report} />
    </HeroCard>
  );
}

function Notice({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactNode {
  return (
    <HeroCard gradient="day" isCompact>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" color="secondary">
            {text}
          </Text>
        </View>
        <Icon name={icon} size={36} color="accent" />
      </View>
    </HeroCard>
  );
}
