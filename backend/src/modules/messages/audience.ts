import type { Message } from '@tapri/contract';
import { partition } from 'es-toolkit';

import type { Realtime } from '../../socket/realtime';
import { withhold } from './messages.service';

export interface Audience {
  recipients: string[];
  /** The members of a group who have blocked the sender. */
  blockers: string[];
}

export function emitMessage(
  emit: Realtime['emit'],
  event: 'message.new' | 'message.updated',
  message: Message,
  { recipients, blockers }: Audience,
): void {
  const [blocking, others] = partition(recipients, id => blockers.includes(id));

  emit(others, event, message);
  if (blocking.length > 0) emit(blocking, event, withhold(message));
}
