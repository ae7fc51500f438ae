import { zodResolver } from '@hookform/resolvers/zod';
import { newCommentSchema } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Input } from '@shared/components/Input';
import { Text } from '@shared/components/Text';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { useErrorText } from '@shared/i18n/useErrorText';

interface Props {
  label: string;
  onSend: (body: string) => void | Promise<void>;
  onFocus?: () => void;
}

/** A line to answer a post with. The words stay until they are in the outbox. */
export function ReplyBox({ label, onSend, onFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const form = useForm({ resolver: zodResolver(newCommentSchema), defaultValues: { body: '' } });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'body' });
  const showFailure = useSubmitFailure(form);

  const send = form.handleSubmit(async ({ body }) => {
    await onSend(body);

    const typedMeanwhile = form.getValues('body').replace(body, '');
    form.setValue('body', typedMeanwhile.trimStart());
  });

  return (
    <>
      {fieldState.error && field.value !== '' && (
        <Text role="alert" variant="caption" color="danger">
          {errorText(fieldState.error.message)}
        </Text>
      )}
      <View className="flex-row items-end gap-2 rounded-[26px] bg-raised p-1 pl-5">
        <Input
          multiline
          aria-label={label}
          placeholder={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={onFocus}
          className="max-h-32"
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('posts.send')}
          disabled={field.value.trim() === '' || formState.isSubmitting}
          onPress={() => void send().catch(showFailure)}
        />
      </View>
    </>
  );
}
