import type { Message } from '@tapri/contract';
import { endOfDay } from 'date-fns/endOfDay';
import { uniqBy } from 'es-toolkit';

import type { OutgoingMessage, Transcript } from '@features/messages';

/** One line of a conversation. A message keeps its key from the outbox into history. */
export type Row = { key: string; time: string } & (
  | { kind: 'day' }
  | { kind: 'unread' }
  | { kind: 'message'; message: Message; showsSender: boolean }
  | { kind: 'outgoing'; outgoing: OutgoingMessage }
);

interface Viewer {
  memberId: string;
  isGroup: boolean;
  /** The divider goes above the first message that someone else sent after this time. */
  unreadAfter: string | null;
}

export function toRows(
  { messages, from, hasNewer }: Transcript,
  unsent: OutgoingMessage[],
  { memberId, isGroup, unreadAfter }: Viewer,
): Row[] {
  const firstUnread =
    unreadAfter &&
    messages.find(({ sender_id, sent_at }) => sender_id !== memberId && sent_at > unreadAfter);

  const stored = messages.flatMap((message, index, timeline): Row[] => {
    const { sender_id, client_id, sent_at: time } = message;
    const previous = timeline[index - 1];
    const startsRun = previous?.sender_id !== sender_id || previous.notice !== null;
    const showsSender = isGroup && sender_id !== memberId && startsRun;
    const row: Row = {
      kind: 'message',
      key: `${sender_id}:${client_id}`,
      time,
      message,
      showsSender,
    };

    return message === firstUnread ? [{ kind: 'unread', key: 'unread', time }, row] : [row];
  });

  const waiting = (hasNewer ? [] : unsent).map((outgoing): Row => ({
    kind: 'outgoing',
    key: `${memberId}:${outgoing.id}`,
    time: outgoing.writtenAt,
    outgoing,
  }));

  // A message is in both for a moment, between its arrival and its acknowledgement.
  return withDays(
    uniqBy([...stored, ...waiting], row => row.key),
    from,
  );
}

/**
 * A day that may have begun before `from` gets no separator yet. The list holds still by its top
 * row, so that row must not move when an older page arrives.
 */
function withDays(rows: Row[], from: number | null): Row[] {
  const result: Row[] = [];
  let dayEndsAt = from ? endOfDay(from).toISOString() : '';

  for (const row of rows) {
    if (row.time > dayEndsAt) {
      dayEndsAt = endOfDay(row.time).toISOString();
      result.push({ kind: 'day', key: dayEndsAt, time: row.time });
    }
    result.push(row);
  }

  return result;
}
