import { MAX_SYMPTOM_LENGTH } from '@tapri/contract';
import { union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@shared/components/Chip';
import { Field } from '@shared/components/Field';
import { IconButton } from '@shared/components/IconButton';
import { Section } from '@shared/components/Section';
import { useErrorText } from '@shared/i18n/useErrorText';

import { useSymptomLabel } from '../../hooks/useSymptomLabel';
import { COMMON_SYMPTOMS, withTypedSymptom } from '../../store/symptoms';

/** A form's value, as `useController` gives it. */
interface Bound<Value> {
  field: { value: Value; onChange: (value: Value) => void };
  fieldState: ControllerFieldState;
}

interface Props {
  symptoms: Bound<string[]>;
  typedSymptom: Bound<string>;
}

export function SymptomsField({ symptoms, typedSymptom }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const symptomLabel = useSymptomLabel();
  const { field: chosen, fieldState } = symptoms;
  const { field: typed } = typedSymptom;

  function addTyped(): void {
    chosen.onChange(withTypedSymptom(chosen.value, typed.value));
    typed.onChange('');
  }

  return (
    <Section title={t('vitals.period.symptoms')}>
      <View className="flex-row flex-wrap gap-x-2">
        {union<string>(COMMON_SYMPTOMS, chosen.value).map(symptom => (
          <View key={symptom} className="max-w-full">
            <Chip
              role="checkbox"
              label={symptomLabel(symptom)}
              isSelected={chosen.value.includes(symptom)}
              onPress={() => chosen.onChange(xor(chosen.value, [symptom]))}
            />
          </View>
        ))}
      </View>

      <Field
        label={t('vitals.period.otherSymptom')}
        value={typed.value}
        onChangeText={typed.onChange}
        onSubmitEditing={addTyped}
        maxLength={MAX_SYMPTOM_LENGTH}
        returnKeyType="done"
        error={fieldState.error && errorText(fieldState.error.message ?? 'invalid_characters')}
        trailing={
          <IconButton
            icon="add"
            label={t('vitals.period.addSymptom')}
            disabled={typed.value.trim() === ''}
            onPress={addTyped}
          />
        }
      />
    </Section>
  );
}
