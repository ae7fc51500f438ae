import type { Post } from '@tapri/contract';
import { useEffect, useRef } from 'react';

import { useSession } from '@shared/session/useSession';

import { VIEW } from '../store/kinds';

/** Tells the author, once, that their post has been on the member's screen. */
export function useRecordView({ id, author_id, viewed }: Post, isShowing: boolean): void {
  const { outbox, memberId } = useSession();
  const recordedId = useRef<string>(null);
  const isDue = isShowing && !viewed && author_id !== memberId;

  useEffect(() => {
    // A view that the server refuses leaves the post unviewed, and must not be sent for ever.
    if (!isDue || recordedId.current === id) return;

    recordedId.current = id;
    outbox.add(VIEW, { postId: id });
  }, [isDue, id, outbox]);
}
