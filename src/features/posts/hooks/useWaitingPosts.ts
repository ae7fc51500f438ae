import type { PostKind } from '@tapri/contract';

import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';

import { POST, type WaitingPost } from '../store/kinds';

/** The member's posts of these kinds that are still on their way, oldest first. */
export function useWaitingPosts(kinds: PostKind[]): WaitingPost[] {
  return useWaiting(entries =>
    entriesOf(POST, entries).filter(({ payload }) => kinds.includes(payload.kind)),
  );
}
