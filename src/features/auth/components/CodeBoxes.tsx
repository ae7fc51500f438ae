import { CODE_LENGTH } from '@tapri/contract';
import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@shared/components/Text';

interface Props {
  code: string;
  onChange: (text: string) => void;
}

/** Six boxes under one input, so that autofill and paste work as in any other field. */
export function CodeBoxes({ code, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(CODE_LENGTH).map(index => (
          <View
            key={index}
            className={clsx(
              'min-h-14 flex-1 items-center justify-center rounded-card border-2 bg-surface',
              index === code.length ? 'border-accent' : 'border-raised',
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      {/* iOS sends no touch to a view that is fully transparent. */}
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.codeLabel')}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        value={code}
        onChangeText={onChange}
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
