import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Input } from '@shared/components/Input';
import { Text } from '@shared/components/Text';

import { useComposer } from '../hooks/useComposer';
import type { Chat } from '../store/chat';

export function Composer({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const composer = useComposer(chat);

  return (
    <>
      {composer.isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('errors.message_too_long')}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="min-h-[52px] flex-1 flex-row items-center rounded-[26px] bg-raised px-5">
          <Input
            multiline
            aria-label={t('chats.composer')}
            placeholder={t('chats.composer')}
            value={composer.text}
            onChangeText={composer.type}
            className="max-h-32"
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          size="large"
          label={t('chats.send')}
          disabled={!composer.canSend}
          onPress={composer.send}
        />
      </View>
    </>
  );
}
