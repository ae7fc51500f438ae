import type { WeatherHour } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@shared/components/Card';
import { Icon } from '@shared/components/Icon';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';

import type { Report } from '../hooks/useWeather';
import { useWeatherWords } from '../hooks/useWeatherWords';

const READINGS = [
  { field: 'feels_like_c', unit: 'degrees', icon: 'thermostat', color: 'pink' },
  { field: 'rain_percent', unit: 'percent', icon: 'water-drop', color: 'blue' },
  { field: 'humidity_percent', unit: 'percent', icon: 'water', color: 'violet' },
  { field: 'wind_kmh', unit: 'speed', icon: 'air', color: 'success' },
] as const;

export function Readings({ report, hour }: { report: Report; hour: WeatherHour }): ReactNode {
  const { t } = useTranslation();
  const words = useWeatherWords(report);
  const isNow = hour === report.current;

  return (
    <Section title={isNow ? t('weather.now') : `${words.weekday(hour)} ${words.hour(hour)}`}>
      <View className="flex-row flex-wrap gap-3">
        {READINGS.map(({ field, unit, icon, color }) => (
          <Card key={field} accessible className="grow basis-2/5 gap-1">
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={16} color={color} />
              <Text variant="caption" color="secondary" className="flex-1">
                {t(`weather.readings.${field}`)}
              </Text>
            </View>
            <Text variant="title">{words.reading(hour[field], unit)}</Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}
