import { newCommentSchema } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Input, type InputProps } from '@shared/components/Input';
import { Text } from '@shared/components/Text';
import { useErrorText } from '@shared/i18n/useErrorText';

interface Props extends InputProps {
  label: string;
  value: string;
  isSending?: boolean;
  onSend: (body: string) => void;
}

/** A line to answer a post with. */
export function ReplyBox({ label, isSending, onSend, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data: body, error } = newCommentSchema.shape.body.safeParse(input.value);

  return (
    <>
      {error && input.value.trim() !== '' && (
        <Text role="alert" variant="caption" color="danger">
          {errorText(error.issues[0]?.message)}
        </Text>
      )}
      <View className="flex-row items-end gap-2 rounded-[26px] bg-raised p-1 pl-5">
        <Input {...input} multiline aria-label={label} placeholder={label} className="max-h-32" />
        <IconButton
          icon="send"
          variant="primary"
          label={t('posts.send')}
          disabled={!body || isSending}
          onPress={() => body && onSend(body)}
        />
      </View>
    </>
  );
}
