import type { Message, MessageResponse } from '@tapri/contract';
import { isEqual, omit, sortBy } from 'es-toolkit';

import { hasContent } from './content';

export function responseOf(
  { responses }: Pick<Message, 'responses'>,
  profile_id: string,
): MessageResponse {
  const response = responses?.find(other => other.profile_id === profile_id);

  return response ?? { profile_id, emoji: null, paid: false };
}

/** Replaces one member's response, and leaves the list as the server would send it. */
export function withResponse(message: Message, changed: MessageResponse): Message {
  if (!hasContent(message)) return message;

  const response = changed.choices?.length ? changed : omit(changed, ['choices']);
  const others = message.responses?.filter(other => other.profile_id !== response.profile_id) ?? [];
  const isBlank = isEqual(response, responseOf({}, response.profile_id));
  const kept = isBlank ? others : [...others, response];

  return { ...message, responses: kept.length > 0 ? sortBy(kept, ['profile_id']) : undefined };
}
