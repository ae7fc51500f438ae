import { useQuery } from '@tanstack/react-query';
import type { Point } from '@tapri/contract';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';
import { useNow } from '@shared/hooks/useNow';
import { useSession } from '@shared/session/useSession';

import { weatherService } from '../services/weatherService';
import { conditionOf } from '../sky';
import { SkyIcon } from './SkyIcon';

const HOUR_MS = 3_600_000;
const REACH_MS = 48 * HOUR_MS;

/** One line of weather for a place and a time. It shows nothing until a forecast reaches that far. */
export function HourForecast({ point, time }: { point: Point; time: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const moment = Date.parse(time);
  const { data } = useQuery({
    queryKey: ['forecast', point.lat, point.lng],
    queryFn: () => weatherService.at(api, point),
    enabled: moment - useNow() < REACH_MS,
    staleTime: HOUR_MS / 2,
  });

  const hour = (data ? [data.current, ...data.hours] : []).find(each => {
    const since = moment - Date.parse(each.time);
    return since >= 0 && since < HOUR_MS;
  });
  if (!hour) return null;

  const { temperature_c, rain_percent } = hour;
  const parts = compact([
    t('weather.units.degrees', { value: Math.round(temperature_c) }),
    t(`weather.conditions.${conditionOf(hour)}`),
    rain_percent && t('weather.chanceOfRain', { value: Math.round(rain_percent) }),
  ]);

  return (
    <View className="flex-row items-center gap-2 px-1">
      <SkyIcon hour={hour} />
      <Text variant="detail" color="secondary" className="flex-1">
        {parts.join(' · ')}
      </Text>
    </View>
  );
}
