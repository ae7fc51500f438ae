import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { unsentMessagesIn, type Transcript } from '@features/messages';
import { IconButton } from '@shared/components/IconButton';
import type { OutboxState } from '@shared/outbox/savedEntries';
import { useSession } from '@shared/session/useSession';
import { shadows } from '@shared/theme/tokens';

import { useConversationControls, type Anchor } from '../../hooks/conversation/useConversation';
import { useHistoryPaging } from '../../hooks/conversation/useHistoryPaging';
import type { Row } from '../../store/rows';
import { ConversationRow } from './ConversationRow';
import { PagingStatus } from './PagingStatus';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_THE_END = 0.2;
const ROOM_ABOVE_ANCHOR = { viewOffset: -120 };

interface Props {
  transcript: Transcript;
  rows: Row[];
  anchor: Anchor | null;
}

/** Opens at the anchor, else at the unread divider, else at the end. Mount it anew to jump. */
export const MessageList = memo(function MessageList({
  transcript,
  rows,
  anchor,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { jumpToNewest } = useConversationControls();
  const { older, newer } = useHistoryPaging(transcript, rows.length);
  const list = useRef<FlashListRef<Row>>(null);
  const height = useRef(0);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const isAway = isScrolledBack || newer.hasMore;

  const isAnchored = (row: Row): boolean =>
    row.kind === 'message' && row.message.id === anchor?.messageId;
  const [firstIndex] = useState(() =>
    rows.findIndex(anchor ? isAnchored : row => row.kind === 'unread'),
  );

  useJumpOnSend(transcript.chatId, isAway);

  function trackPosition(): void {
    const lastVisible = list.current?.computeVisibleIndices().endIndex ?? rows.length;

    setIsScrolledBack(lastVisible < rows.length - 1);
  }

  // The keyboard and a growing composer take room from below, where the newest message is.
  function stayAtEnd({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < height.current && !isAway) list.current?.scrollToEnd({ animated: false });
    height.current = layout.height;
  }

  return (
    <View className="flex-1" onLayout={stayAtEnd}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={({ item: row }) => (
          <ConversationRow row={row} isHighlighted={isAnchored(row)} />
        )}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        initialScrollIndex={firstIndex < 0 ? undefined : firstIndex}
        initialScrollIndexParams={firstIndex < 0 ? undefined : ROOM_ABOVE_ANCHOR}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: newer.hasMore ? undefined : NEAR_THE_END,
          animateAutoScrollToBottom: false,
        }}
        onLoad={trackPosition}
        onScroll={trackPosition}
        onStartReached={older.load}
        onStartReachedThreshold={1}
        onEndReached={newer.hasFailed ? undefined : newer.load}
        ListHeaderComponent={<PagingStatus {...older} />}
        ListFooterComponent={newer.hasMore ? <PagingStatus {...newer} /> : null}
        keyboardShouldPersistTaps="handled"
      />
      {isAway && (
        <View className="absolute bottom-2 right-4 rounded-full" style={shadows.floating}>
          <IconButton
            icon="keyboard-double-arrow-down"
            variant="tonal"
            label={t('conversation.jumpToLatest')}
            onPress={jumpToNewest}
          />
        </View>
      )}
    </View>
  );
});

function useJumpOnSend(chatId: string, isAway: boolean): void {
  const { store } = useSession().outbox;
  const { jumpToNewest } = useConversationControls();

  useEffect(() => {
    const countUnsent = ({ entries }: OutboxState): number =>
      unsentMessagesIn(entries, chatId).length;

    return store.subscribe((state, before) => {
      if (isAway && countUnsent(state) > countUnsent(before)) jumpToNewest();
    });
  }, [store, chatId, isAway, jumpToNewest]);
}
