import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

import { shiftDay } from '../../store/days';
import type { Point } from './plot';

interface Props {
  point: Point;
  points: Point[];
  amount: string;
  onSelect: (day: string) => void;
}

/** The tapped day's value. The arrows reach a day whose column is too thin for a thumb. */
export function DayReadout({ point, points, amount, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useAppNavigation();
  const { day, value } = point;

  return (
    <View className="flex-row items-center">
      <View aria-live="polite" className="flex-1">
        <Text variant="strong">{amount}</Text>
        <Text variant="caption" color="secondary">
          {dates.day(fromDay(day))}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={value === undefined ? t('vitals.charts.fillIn') : t('vitals.charts.edit')}
        onPress={() => navigation.navigate('CheckIn', { day })}
      />
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('vitals.charts.previousDay')}
        disabled={point === points[0]}
        onPress={() => onSelect(shiftDay(day, -1))}
      />
      <IconButton
        isRepeatable
        icon="chevron-right"
        label={t('vitals.charts.nextDay')}
        disabled={point === points.at(-1)}
        onPress={() => onSelect(shiftDay(day, 1))}
      />
    </View>
  );
}
