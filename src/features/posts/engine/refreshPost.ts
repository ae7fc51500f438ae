import { forgetDownloads } from '@shared/services/downloads';
import type { Session } from '@shared/session/session';

import { postService } from '../services/postService';
import { cachedPost, cachedPosts, changePost, responsesKey } from '../store/postCache';

/** Brings the phone's copy of a post up to date, if it has one. */
export function refreshPost(session: Session, id: string): void {
  const { api, queryClient, log } = session;

  async function refresh(): Promise<void> {
    const current = await postService.find(api, id);
    if (!current) return forgetPost(session, id);

    changePost(queryClient, id, () => current);
    await queryClient.invalidateQueries({ queryKey: responsesKey(id) });
  }

  if (cachedPost(queryClient, id)) refresh().catch(log.failureOf('refreshing a post'));
}

/** A post that has gone takes its pictures and a half-written comment with it. */
export function forgetPost(session: Session, id: string): void {
  const { queryClient, drafts, log } = session;
  const files = cachedPost(queryClient, id)?.media ?? [];

  changePost(queryClient, id, () => null);
  drafts.remove(id);
  for (const file of files)
    forgetDownloads(session, file.id).catch(log.failureOf('erasing a download'));
}

/** For when the member may no longer see someone. What they still may see is fetched again. */
export function forgetPostsBy(session: Session, authorId: string): void {
  for (const { id, author_id } of cachedPosts(session.queryClient))
    if (author_id === authorId) forgetPost(session, id);
}
