import { captionSchema } from '@tapri/contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Input, type InputProps } from '@shared/components/Input';
import { Text } from '@shared/components/Text';
import { useErrorText } from '@shared/i18n/useErrorText';

import { MemberSuggestions } from './MemberSuggestions';

interface Props extends InputProps {
  chatId: string;
  label: string;
  value: string;
  /** A file's caption may be. */
  mayBeEmpty?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  button: { icon: IconName; label: string; isBusy?: boolean };
  /** Takes the button's place while there is no text. */
  idleButton?: ReactNode;
  /** Drawn over the pill. The input stays beneath, so the keyboard does not move. */
  cover?: ReactNode;
  onSubmit: (text: string) => void;
}

/** The pill and round button that writing, editing and captioning share. */
export function ComposerBar({
  chatId,
  label,
  mayBeEmpty,
  leading,
  trailing,
  button,
  idleButton,
  cover,
  onSubmit,
  ...input
}: Props): ReactNode {
  const errorText = useErrorText();
  const [caret, setCaret] = useState<number>();
  const { data: text, error } = captionSchema.safeParse(input.value);
  const canSubmit = !error && (text !== '' || mayBeEmpty) && !button.isBusy;

  return (
    <>
      {input.onChangeText && (
        <MemberSuggestions
          chatId={chatId}
          text={input.value}
          caret={caret ?? input.value.length}
          onChangeText={input.onChangeText}
        />
      )}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {errorText(error.issues[0]?.message)}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={clsx(
            'min-h-[52px] flex-1 flex-row items-end rounded-[26px] bg-raised px-1 py-[2px]',
            !leading && 'px-5',
          )}
        >
          <View className="pb-0.5">{leading}</View>
          <Input
            multiline
            aria-label={label}
            placeholder={label}
            {...input}
            onSelectionChange={event => setCaret(event.nativeEvent.selection.end)}
            className="max-h-32 self-center"
          />
          <View className="pb-0.5">{trailing}</View>
          {cover}
        </View>
        {idleButton && text === '' ? (
          idleButton
        ) : (
          <IconButton
            icon={button.icon}
            label={button.label}
            variant="primary"
            size="large"
            disabled={!canSubmit}
            onPress={() => onSubmit(text ?? '')}
          />
        )}
      </View>
    </>
  );
}
