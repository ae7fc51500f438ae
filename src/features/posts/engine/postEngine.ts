import type { Comment } from '@tapri/contract';

import { putFirst, withChanged, type Pages } from '@shared/hooks/usePagedList';
import type { Entry } from '@shared/outbox/entry';
import { codeOf } from '@shared/services/apiError';
import type { Engine, Session } from '@shared/session/session';

import { closeFriendService } from '../services/closeFriendService';
import { commentService } from '../services/commentService';
import { postService } from '../services/postService';
import {
  CANCELLATION,
  CLOSE_FRIEND,
  COMMENT,
  COMMENT_DELETION,
  LIKE,
  POST,
  POST_DELETION,
  POST_EDIT,
  VIEW,
} from '../store/kinds';
import { changePost, CLOSE_FRIENDS_KEY, commentsKey, feedKey, POSTS_KEY } from '../store/postCache';
import { afterCloseFriend, afterEntry } from '../store/waiting';
import { forgetPost, refreshPost } from './refreshPost';

/** Tells the outbox how posts, and all that is done to them, reach the server. */
export function createPostEngine(session: Session): Engine {
  handlePosts(session);
  handleComments(session);
  handleCloseFriends(session);

  return {};
}

function handlePosts(session: Session): void {
  const { outbox, api, queryClient, memberId } = session;

  function showResultOf(entry: Entry<{ postId: string }>): void {
    changePost(queryClient, entry.payload.postId, post => afterEntry(post, entry));
  }

  outbox.handle(POST, async ({ id, payload, uploadIds }) => {
    const { kind, text, audience, canvas, isEdited } = payload;
    const stored = await postService.create(api, {
      kind,
      audience,
      ...(canvas ? { canvas } : { text }),
      media_ids: uploadIds,
      client_id: id,
    });
    const hasOldWords = isEdited && (stored.text ?? '') !== text;
    const post = hasOldWords ? await postService.edit(api, stored.id, { text }) : stored;

    // The answer can come after the member has withdrawn it.
    if (!outbox.has(id)) return;
    for (const key of [feedKey(kind), feedKey(kind, memberId)])
      await putFirst(queryClient, key, post);
  });

  outbox.handle(CANCELLATION, async ({ payload }) => {
    await postService.withdraw(api, payload.client_id);
    await queryClient.invalidateQueries({ queryKey: POSTS_KEY });
  });

  outbox.handle(POST_EDIT, async ({ payload: { postId, text } }) => {
    const edited = await postService.edit(api, postId, { text });
    changePost(queryClient, postId, () => edited);
  });

  outbox.handle(POST_DELETION, async ({ payload: { postId } }) => {
    await postService.delete(api, postId);
    forgetPost(session, postId);
  });

  outbox.handle(LIKE, async entry => {
    await postService.setLiked(api, entry.payload.postId, entry.payload.liked);
    showResultOf(entry);
  });

  outbox.handle(VIEW, async entry => {
    await postService.recordView(api, entry.payload.postId);
    showResultOf(entry);
  });
}

function handleComments(session: Session): void {
  const { outbox, api, queryClient } = session;

  outbox.handle(COMMENT, async ({ id, payload: { postId, body, replyToId } }) => {
    try {
      const comment = await commentService.add(api, postId, {
        body,
        reply_to_id: replyToId,
        client_id: id,
      });
      // The answer can come after the member has withdrawn it.
      if (outbox.has(id)) await putFirst(queryClient, commentsKey(postId), comment);
    } catch (error) {
      if (codeOf(error) !== 'not_found') throw error;

      // Its post has gone, so no screen could show it as failed.
      outbox.discard(id, error);
    }
    refreshPost(session, postId);
  });

  outbox.handle(COMMENT_DELETION, async ({ payload: { postId, commentId } }) => {
    await commentService.delete(api, commentId);

    queryClient.setQueryData<Pages<Comment>>(
      commentsKey(postId),
      pages => pages && withChanged(pages, commentId, () => null),
    );
    refreshPost(session, postId);
  });
}

function handleCloseFriends({ outbox, api, queryClient }: Session): void {
  outbox.handle(CLOSE_FRIEND, async entry => {
    await closeFriendService.set(api, entry.payload.friendId, entry.payload.isClose);
    queryClient.setQueryData<string[]>(
      CLOSE_FRIENDS_KEY,
      ids => ids && afterCloseFriend(ids, entry),
    );
  });
}
