import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Input } from '@shared/components/Input';
import { Text } from '@shared/components/Text';
import { fonts } from '@shared/theme/tokens';

import type { CheckInControl } from '../../hooks/useCheckInForm';
import { readAmount, stepAmount } from '../../store/amounts';
import { MeasureRow } from './MeasureRow';

const MAX_TYPED_LENGTH = 5;
const FIGURE = { fontFamily: fonts.title, fontSize: 20, paddingTop: 4, paddingBottom: 4 };

interface Props {
  control: CheckInControl;
  measure: 'sleep_h' | 'water_glasses';
}

/** An amount that can be stepped or typed. */
export function AmountField({ control, measure }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: measure });

  return (
    <MeasureRow measure={measure} error={error}>
      <View className="flex-row items-center gap-1">
        <IconButton
          isRepeatable
          icon="remove"
          variant="tonal"
          label={t(`vitals.checkIn.less.${measure}`)}
          onPress={() => onChange(stepAmount(measure, value, -1))}
        />
        <View
          className={clsx(
            'flex-1 flex-row items-center rounded-full border bg-ground px-3',
            error ? 'border-danger' : 'border-ground',
          )}
        >
          <Input
            aria-label={t(`vitals.measures.${measure}`)}
            value={value}
            onChangeText={onChange}
            inputMode={measure === 'sleep_h' ? 'decimal' : 'numeric'}
            returnKeyType="done"
            maxLength={MAX_TYPED_LENGTH}
            selectTextOnFocus
            className="min-h-11 text-center"
            style={FIGURE}
          />
          <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3}>
            {t(`vitals.units.${measure}`, { count: readAmount(value) || 0 })}
          </Text>
        </View>
        <IconButton
          isRepeatable
          icon="add"
          variant="tonal"
          label={t(`vitals.checkIn.more.${measure}`)}
          onPress={() => onChange(stepAmount(measure, value, 1))}
        />
      </View>
    </MeasureRow>
  );
}
