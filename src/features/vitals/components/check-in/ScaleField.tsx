import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

import type { CheckInControl } from '../../hooks/useCheckInForm';
import { MeasureRow } from './MeasureRow';

const LEVELS = [
  { level: 1, face: 'sentiment-very-dissatisfied' },
  { level: 2, face: 'sentiment-dissatisfied' },
  { level: 3, face: 'sentiment-neutral' },
  { level: 4, face: 'sentiment-satisfied' },
  { level: 5, face: 'sentiment-very-satisfied' },
] as const;

interface Props {
  control: CheckInControl;
  measure: 'mood' | 'energy';
}

/** One tap on a scale of five: faces for mood, and numbers for energy. */
export function ScaleField({ control, measure }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: measure });
  const label = t(`vitals.measures.${measure}`);

  return (
    <MeasureRow measure={measure} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} className="flex-row justify-between">
        {LEVELS.map(({ level, face }) => {
          const isChosen = field.value === String(level);
          const color = isChosen ? 'on-accent' : 'text';
          const value = t(`vitals.amounts.${measure}`, { count: level });

          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={isChosen}
              aria-label={t('vitals.labelled', { label, value })}
              onPress={() => field.onChange(String(level))}
              className={clsx(
                'h-11 w-11 items-center justify-center rounded-full',
                isChosen ? 'bg-accent' : 'bg-raised',
              )}
            >
              {measure === 'mood' ? (
                <Icon name={face} color={color} />
              ) : (
                <Text variant="strong" color={color}>
                  {level}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </MeasureRow>
  );
}
