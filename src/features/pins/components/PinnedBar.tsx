import type { Message } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryLine, useQuoted, useSummary, type Chat } from '@features/messages';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useWaiting } from '@shared/outbox/useOutbox';

import { pinnedIdsOf } from '../store/pins';

interface Props {
  chat: Chat;
  onJump: (messageId: string) => void;
}

/** Shows one pin at a time. A tap goes to it, and brings up the next. */
export function PinnedBar({ chat, onJump }: Props): ReactNode {
  const { t } = useTranslation();
  const ids = useWaiting(entries => pinnedIdsOf(chat, entries));
  const [taps, setTaps] = useState(0);
  const place = taps % ids.length;
  const id = ids[place];
  if (!id) return null;

  return (
    <Touchable
      className="mx-4 mb-1 min-h-11 flex-row items-center gap-2 rounded-full bg-surface pl-3 pr-4"
      onPress={() => {
        onJump(id);
        setTaps(taps + 1);
      }}
    >
      <Icon name="push-pin" size={20} color="accent" label={t('pins.pinned')} />
      <View className="flex-1">
        <PinnedLine chatId={chat.id} messageId={id} />
      </View>
      {ids.length > 1 && (
        <Text variant="caption" color="secondary">
          {t('pins.place', { place: place + 1, count: ids.length })}
        </Text>
      )}
    </Touchable>
  );
}

function PinnedLine({ chatId, messageId }: { chatId: string; messageId: string }): ReactNode {
  const { t } = useTranslation();
  const message = useQuoted(chatId, messageId);

  return typeof message === 'string' ? (
    <SummaryLine text={t('pins.pinned')} />
  ) : (
    <MessageLine message={message} />
  );
}

function MessageLine({ message }: { message: Message }): ReactNode {
  return <SummaryLine {...useSummary(message)} />;
}
