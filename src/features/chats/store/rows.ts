import type { Message } from '@tapri/contract';
import { endOfDay } from 'date-fns/endOfDay';
import { uniqBy } from 'es-toolkit';

import type { Outgoing } from './outgoing';

/** One line of a conversation. A message keeps its key from the outbox into history. */
export type Row = { key: string; time: string } & (
  { kind: 'day' } | { kind: 'message'; message: Message } | { kind: 'outgoing'; outgoing: Outgoing }
);

export function toRows(timeline: Message[], outbox: Outgoing[], memberId: string): Row[] {
  const stored = timeline.map((message): Row => ({
    kind: 'message',
    key: `${message.sender_id}:${message.client_id}`,
    time: message.sent_at,
    message,
  }));
  const waiting = outbox.map((outgoing): Row => ({
    kind: 'outgoing',
    key: `${memberId}:${outgoing.message.client_id}`,
    time: outgoing.writtenAt,
    outgoing,
  }));

  // A message is in both for a moment, between its arrival and its acknowledgement.
  return withDays(uniqBy([...stored, ...waiting], row => row.key));
}

function withDays(rows: Row[]): Row[] {
  const result: Row[] = [];
  let dayEndsAt = '';

  for (const row of rows) {
    if (row.time > dayEndsAt) {
      dayEndsAt = endOfDay(row.time).toISOString();
      result.push({ kind: 'day', key: dayEndsAt, time: row.time });
    }
    result.push(row);
  }

  return result;
}
