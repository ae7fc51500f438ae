import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Text } from '@shared/components/Text';

import { useChatEngine } from '../hooks/useChatEngine';
import type { Outgoing } from '../store/outgoing';
import { Bubble } from './Bubble';

export const OutgoingRow = memo(function OutgoingRow({
  outgoing,
}: {
  outgoing: Outgoing;
}): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatEngine();
  const { message, writtenAt, failure } = outgoing;

  return (
    <View>
      <Bubble body={message.body} time={writtenAt} tick={failure ? 'failed' : 'pending'} />
      {failure && (
        <View className="items-end gap-2 px-4 pb-2">
          <Text role="alert" variant="caption" color="danger">
            {t(`errors.${failure}`)}
          </Text>
          <View className="flex-row gap-2">
            <Button
              size="small"
              variant="secondary"
              label={t('chats.delete')}
              onPress={() => outbox.discard(outgoing)}
            />
            <Button size="small" label={t('common.retry')} onPress={() => outbox.retry(outgoing)} />
          </View>
        </View>
      )}
    </View>
  );
});
