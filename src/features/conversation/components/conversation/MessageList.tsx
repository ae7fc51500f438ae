import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { unreadCountOf, useChatState, type Transcript } from '@features/messages';

import { useJumpOnBacklog, useJumpOnSend } from '../../hooks/conversation/useAutoJumps';
import { useConversationControls } from '../../hooks/conversation/useConversation';
import { useHistoryPaging } from '../../hooks/conversation/useHistoryPaging';
import { useMarkRead } from '../../hooks/conversation/useMarkRead';
import type { Place, Target } from '../../hooks/conversation/usePlace';
import type { Row } from '../../store/rows';
import { ConversationRow } from './ConversationRow';
import { JumpButtons } from './JumpButtons';
import { PagingStatus } from './PagingStatus';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_THE_END = 0.2;
const ROOM_ABOVE_MESSAGE = { viewOffset: -120 };
const SEEN = { minimumViewTime: 100 };

interface Props {
  transcript: Transcript;
  rows: Row[];
  place: Place;
}

/** Opens at the place's target, or else at the end. Mount it anew to jump. */
export const MessageList = memo(function MessageList({
  transcript,
  rows,
  place,
}: Props): ReactNode {
  const { older, newer } = useHistoryPaging(transcript, rows.length);
  const { forgetOpenedAt } = useConversationControls();
  const list = useRef<FlashListRef<Row>>(null);
  const height = useRef(0);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [rowsSeen, setRowsSeen] = useState(0);
  const isAway = isScrolledBack || newer.hasMore;
  const { chatId } = transcript;
  const { target } = place;
  const unreadCount = useChatState(({ chats }) => unreadCountOf(chats[chatId]));

  // FlashList goes on applying this index until it has settled, and a page may arrive above it.
  const targetIndex = rows.findIndex(row => isTarget(row, target));

  useMarkRead(chatId, rows.slice(0, rowsSeen).findLast(row => row.kind === 'message')?.readsUpTo);
  useJumpOnSend(chatId, isAway);
  useJumpOnBacklog(place, unreadCount, isAway);

  // FlashList renders every row again when this changes.
  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <ConversationRow row={item} isHighlighted={isTarget(item, target)} />
    ),
    [target],
  );

  function trackPosition(): void {
    if (list.current) setIsScrolledBack(!isNearTheEnd(list.current));
  }

  // `onScroll` would not do, as the list also scrolls by itself while it finds its target.
  function finishScrollByHand(): void {
    if (list.current && isNearTheEnd(list.current) && !newer.hasMore) forgetOpenedAt();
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
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        initialScrollIndex={targetIndex < 0 ? undefined : targetIndex}
        initialScrollIndexParams={
          rows[targetIndex]?.kind === 'message' ? ROOM_ABOVE_MESSAGE : undefined
        }
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: newer.hasMore ? undefined : NEAR_THE_END,
          animateAutoScrollToBottom: false,
        }}
        viewabilityConfig={SEEN}
        onViewableItemsChanged={({ viewableItems }) =>
          setRowsSeen((viewableItems.at(-1)?.index ?? -1) + 1)
        }
        onLoad={trackPosition}
        onScroll={trackPosition}
        onScrollEndDrag={finishScrollByHand}
        onMomentumScrollEnd={finishScrollByHand}
        onStartReached={older.load}
        onStartReachedThreshold={1}
        onEndReached={newer.hasFailed ? undefined : newer.load}
        ListHeaderComponent={<PagingStatus {...older} />}
        ListFooterComponent={newer.hasMore ? <PagingStatus {...newer} /> : null}
        keyboardShouldPersistTaps="handled"
      />
      {isAway && <JumpButtons chatId={chatId} unreadCount={unreadCount} />}
    </View>
  );
});

function isTarget(row: Row, target: Target): boolean {
  if (target.kind !== 'message' || row.kind !== 'message') return row.kind === target.kind;

  return (row.album ?? [row.message]).some(({ id }) => id === target.id);
}

function isNearTheEnd(list: FlashListRef<Row>): boolean {
  const { height } = list.getWindowSize();
  const end = list.getFirstItemOffset() + list.getChildContainerDimensions().height;

  return end - list.getAbsoluteLastScrollOffset() - height <= NEAR_THE_END * height;
}
