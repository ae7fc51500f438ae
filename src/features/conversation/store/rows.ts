import { endOfDay } from 'date-fns/endOfDay';

import { bundleMessages, bundleUnsent, type Bundle } from '@features/attachments';
import type { OutgoingMessage, Transcript } from '@features/messages';

/** How a bubble in a group says who sent it. */
export interface SenderMarks {
  isIndented: boolean;
  showsName: boolean;
  showsAvatar: boolean;
}

/** One line of a conversation. A message keeps its key from the outbox into history. */
export type Row = { key: string; time: string } & (
  | { kind: 'day' }
  | { kind: 'unread' }
  | ({ kind: 'message'; marks: SenderMarks } & Bundle)
  | { kind: 'outgoing'; outgoing: OutgoingMessage; album?: OutgoingMessage[] }
);

interface Viewer {
  memberId: string;
  isGroup: boolean;
  /** The divider goes above the first message that someone else sent after this time. */
  unreadAfter: string | null;
  /** Those that the member has asked to see one by one. */
  separatedIds: string[];
}

export function toRows(
  { messages, from, hasNewer }: Transcript,
  unsent: OutgoingMessage[],
  { memberId, isGroup, unreadAfter, separatedIds }: Viewer,
): Row[] {
  const firstUnread = unreadAfter
    ? messages.find(({ sender_id, sent_at }) => sender_id !== memberId && sent_at > unreadAfter)
    : undefined;
  const bundles = bundleMessages(messages, { firstUnread, separatedIds });

  const stored = bundles.flatMap((bundle, index): Row[] => {
    const { sender_id, sent_at: time } = bundle.message;
    const isIndented = isGroup && sender_id !== memberId;
    const marks = {
      isIndented,
      showsName: isIndented && !isBubbleOf(sender_id, bundles[index - 1]),
      showsAvatar: isIndented && !isBubbleOf(sender_id, bundles[index + 1]),
    };
    const row: Row = { ...bundle, kind: 'message', time, marks };

    return bundle.message === firstUnread ? [{ kind: 'unread', key: 'unread', time }, row] : [row];
  });

  // A message is in both for a moment, between its arrival and its acknowledgement.
  const isStored = ({ id }: OutgoingMessage): boolean =>
    messages.some(({ sender_id, client_id }) => client_id === id && sender_id === memberId);
  const unstored = hasNewer ? [] : unsent.filter(outgoing => !isStored(outgoing));

  const waiting = bundleUnsent(unstored).map((bundle): Row => ({
    ...bundle,
    kind: 'outgoing',
    key: `${memberId}:${(bundle.album?.at(-1) ?? bundle.outgoing).id}`,
    time: bundle.outgoing.writtenAt,
  }));

  return withDays([...stored, ...waiting], from);
}

function isBubbleOf(senderId: string, bundle: Bundle | undefined): boolean {
  return bundle?.message.sender_id === senderId && bundle.message.notice === null;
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
