import type { WeatherHour } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@shared/components/Text';

import type { Report } from '../hooks/useWeather';
import { useWeatherWords } from '../hooks/useWeatherWords';
import { SkyIcon } from './SkyIcon';

interface Props {
  report: Report;
  hour: WeatherHour;
  width: number;
  /** The space to leave around the temperature, so that it sits on the curve. */
  curve: { above: number; below: number };
  isSelected: boolean;
  onPress: () => void;
}

export function HourColumn({ report, hour, width, curve, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useWeatherWords(report);
  const time = hour === report.current ? t('weather.now') : words.hour(hour);
  const temperature = words.reading(hour.temperature_c, 'degrees');
  const rain = words.reading(hour.rain_percent, 'percent');

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('weather.hourSummary', {
        hour: `${words.weekday(hour)} ${time}`,
        condition: words.condition(hour),
        temperature,
        rain,
      })}
      className={clsx(
        'items-center gap-1 rounded-xl pt-2 active:bg-highest',
        isSelected && 'bg-raised',
      )}
      style={{ width }}
      onPress={onPress}
    >
      <Text variant="caption" color="secondary">
        {words.weekday(hour)}
      </Text>
      <Text variant="badge" className="pb-1">
        {time}
      </Text>
      <SkyIcon hour={hour} />
      <Text variant="caption" color={hour.rain_percent ? 'blue' : 'secondary'}>
        {hour.rain_percent === null ? '–' : rain}
      </Text>
      <Text variant="label" style={{ marginTop: curve.above, marginBottom: curve.below }}>
        {temperature}
      </Text>
    </Pressable>
  );
}
