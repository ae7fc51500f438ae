import type { Message } from '@tapri/contract';
import { sql, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import type { Realtime } from '../../socket/realtime';
import { withhold } from './messages.service';

export interface Audience {
  recipients: string[];
  /** The members of a group who have blocked the acting member. */
  blockers: string[];
}

/** The columns that say who should hear of a change to a message. */
export function audienceOf({
  id,
  conversation_id,
}: Message): Record<keyof Audience, SQL<string[]>> {
  return { recipients: sql`viewers_of(${id})`, blockers: sql`blockers_in(${conversation_id})` };
}

export function emitMessage(
  emit: Realtime['emit'],
  event: 'message.new' | 'message.updated',
  message: Message,
  { recipients, blockers }: Audience,
  exceptSocketId?: string,
): void {
  const [blocking, others] = partition(recipients, id => blockers.includes(id));

  emit(others, event, message, exceptSocketId);
  if (blocking.length > 0) emit(blocking, event, withhold(message));
}
