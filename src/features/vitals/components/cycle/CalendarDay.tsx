import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

export const DAY_MARKS = { logged: 'bg-pink', predicted: 'border-2 border-dashed border-pink' };
export type DayMark = keyof typeof DAY_MARKS;

interface Props {
  day: string;
  today: string;
  mark: DayMark | null;
}

/** Opens the period that the day belongs to, or starts one on it. */
export function CalendarDay({ day, today, mark }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useAppNavigation();
  const label = day === today ? t('common.today') : dates.date(fromDay(day));
  const isToCome = day > today;
  const plainColor = isToCome ? 'secondary' : 'text';

  return (
    <Touchable
      aria-label={mark ? t('vitals.labelled', { label, value: t(`vitals.cycle.${mark}`) }) : label}
      disabled={isToCome}
      onPress={() => navigation.navigate('Period', { day })}
      className="h-11 flex-1 items-center gap-0.5"
    >
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center rounded-full',
          mark && DAY_MARKS[mark],
        )}
      >
        <Text
          variant={isToCome ? 'detail' : 'label'}
          color={mark === 'logged' ? 'on-accent' : plainColor}
          maxFontSizeMultiplier={1.5}
        >
          {fromDay(day).getDate()}
        </Text>
      </View>
      {day === today && <View className="h-1 w-4 rounded-full bg-accent" />}
    </Touchable>
  );
}
