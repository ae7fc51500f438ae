import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';

import type { Report } from '../hooks/useWeather';
import { useWeatherWords } from '../hooks/useWeatherWords';
import { SkyIcon } from './SkyIcon';

export function CurrentWeather({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const words = useWeatherWords(report);

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="grow basis-28">
        <Text variant="strong" numberOfLines={2}>
          {report.place.name}
        </Text>
        <Text variant="detail" color="secondary">
          {words.summary()}
        </Text>
        <Text variant="caption" color="secondary">
          {words.age()}
        </Text>
        {report.isLastKnown && <Text variant="caption">{t('weather.lastKnown')}</Text>}
      </View>

      <View className="flex-row items-center gap-2">
        <SkyIcon hour={report.current} size={36} />
        <Text variant="hero">{words.reading(report.current.temperature_c, 'degrees')}</Text>
      </View>
    </View>
  );
}
