import type { Message, ResponseEvent } from '@tapri/contract';
import { omit } from 'es-toolkit';

import { withResponse } from './responses';

/** Something that happened on the server to a chat's messages. It is safe to apply twice. */
export type MessageChange =
  | { kind: 'stored'; message: Message }
  | { kind: 'responded'; event: ResponseEvent }
  | { kind: 'hidden'; id: string };

export function changesOf(messages: Message[], hiddenIds: string[] = []): MessageChange[] {
  return [
    ...messages.map((message): MessageChange => ({ kind: 'stored', message })),
    ...hiddenIds.map((id): MessageChange => ({ kind: 'hidden', id })),
  ];
}

/** Null for a message that the member has deleted for themselves. */
export function afterChanges(message: Message, changes: MessageChange[]): Message | null {
  return changes.reduce<Message | null>(
    (current, change) => current && afterChange(current, change),
    message,
  );
}

function afterChange(held: Message, change: MessageChange): Message | null {
  if (change.kind === 'hidden') return change.id === held.id ? null : held;

  if (change.kind === 'stored') {
    const { id, revision } = change.message;
    return id === held.id && revision > held.revision ? change.message : held;
  }

  const { message_id, revision } = change.event;
  if (message_id !== held.id || revision <= held.revision) return held;

  const response = omit(change.event, ['conversation_id', 'message_id', 'sent_at', 'revision']);
  return { ...withResponse(held, response), revision };
}
