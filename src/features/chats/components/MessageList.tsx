import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useDates } from '@shared/i18n/useDates';
import { useSession } from '@shared/session/useSession';
import { colors } from '@shared/theme/tokens';

import { useChatState } from '../hooks/useChatEngine';
import { useOlderMessages } from '../hooks/useOlderMessages';
import { timelineOf, type Chat } from '../store/chat';
import { toRows, type Row } from '../store/rows';
import { CenterLine } from './CenterLine';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';

const STAY_AT_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const older = useOlderMessages(chat);
  const outbox = useChatState(state =>
    state.outbox.filter(({ message }) => message.conversation_id === chat.id),
  );
  const rows = toRows(timelineOf(chat), outbox, useSession().memberId);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.kind === 'message') return <MessageRow message={row.message} />;
    if (row.kind === 'outgoing') return <OutgoingRow outgoing={row.outgoing} />;
    return <CenterLine>{dates.day(row.time)}</CenterLine>;
  }

  if (rows.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="waving-hand"
          title={t('chats.noMessages')}
          hint={t('chats.noMessagesHint')}
        />
      </ScrollBody>
    );
  }

  const olderStatus = (
    <View className="min-h-14 items-center justify-center">
      {older.hasFailed ? (
        <Button variant="quiet" label={t('chats.olderFailed')} onPress={older.load} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.secondary} />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={STAY_AT_NEWEST}
      onStartReached={older.load}
      onStartReachedThreshold={0.5}
      ListHeaderComponent={older.hasOlder ? olderStatus : null}
      keyboardShouldPersistTaps="handled"
    />
  );
}
