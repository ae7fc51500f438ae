import type { Measure } from '@tapri/contract';
import type { ReactNode } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@shared/components/FieldError';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useErrorText } from '@shared/i18n/useErrorText';

import { MEASURE_LOOKS } from '../measureLooks';

interface Props {
  measure: Measure;
  error: ControllerFieldState['error'];
  children: ReactNode;
}

/** A measure's name, control and error. On a narrow phone the control drops under the name. */
export function MeasureRow({ measure, error, children }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { icon, color } = MEASURE_LOOKS[measure];

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-y-1">
        <View className="min-w-[96px] flex-row items-center gap-2">
          <Icon name={icon} color={color} />
          <Text variant="strong">{t(`vitals.measures.${measure}`)}</Text>
        </View>
        <View className="grow basis-[220px]">{children}</View>
      </View>
      {error && <FieldError>{errorText(error.message)}</FieldError>}
    </View>
  );
}
