import type { Comment } from '@tapri/contract';

import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { entriesOf, type Entry } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useOwnProfile, useSession } from '@shared/session/useSession';

import { commentService } from '../services/commentService';
import { COMMENT, COMMENT_DELETION } from '../store/kinds';
import { commentsKey } from '../store/postCache';
import { inThreads } from '../store/threads';
import { isStillInOutbox, postEntriesIn } from '../store/waiting';
import { useCancel } from './useCancel';

export interface ShownComment extends Comment {
  /** Set while the comment is in the outbox. */
  entry?: Entry;
  isNested: boolean;
}

interface Comments {
  list: PagedList<ShownComment>;
  add: (body: string, replyToId?: string) => void;
}

export function useComments(postId: string): Comments {
  const { api, outbox } = useSession();
  const author = useOwnProfile();
  const waiting = useWaiting(postEntriesIn);
  const list = usePagedList(commentsKey(postId), cursor =>
    commentService.list(api, postId, cursor),
  );

  const deletedIds = entriesOf(COMMENT_DELETION, waiting).map(entry => entry.payload.commentId);
  const stored = list.data?.filter(
    comment => !deletedIds.includes(comment.id) && !isStillInOutbox(comment, waiting),
  );

  function answeredBy(replyToId?: string): Comment['reply_to'] {
    const answered = stored?.find(comment => comment.id === replyToId);

    return answered && { id: answered.id, author_name: answered.author.display_name };
  }

  const unsent = entriesOf(COMMENT, waiting)
    .filter(entry => entry.payload.postId === postId)
    .reverse()
    .map(entry => ({
      id: entry.id,
      client_id: entry.id,
      post_id: postId,
      author_id: author.id,
      author,
      body: entry.payload.body,
      mentions: [],
      reply_to: answeredBy(entry.payload.replyToId),
      created_at: entry.writtenAt,
      entry,
    }));
  const all = unsent.length > 0 ? [...unsent, ...(stored ?? [])] : stored;

  return {
    list: { ...list, data: all && inThreads(all) },
    add: (body, replyToId) => outbox.add(COMMENT, { postId, body, replyToId }),
  };
}

/** Returns the function that deletes a comment, or cancels one that still waits. */
export function useRemoveComment({ id, post_id, entry }: ShownComment): () => void {
  const { outbox } = useSession();
  const cancel = useCancel();

  return () =>
    entry ? cancel(entry) : outbox.add(COMMENT_DELETION, { postId: post_id, commentId: id });
}
