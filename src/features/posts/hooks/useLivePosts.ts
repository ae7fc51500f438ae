import { useEffect } from 'react';

import { useRefetchOn } from '@shared/session/useRefetchOn';
import { useSession } from '@shared/session/useSession';

import { POSTS_KEY } from '../store/postCache';
import { useSyncPost } from './useSyncPost';

/** Carries edits, deletions, hides and lost friendships to the screens that are open. */
export function useLivePosts(): void {
  const { socket } = useSession();
  const syncPost = useSyncPost();

  useRefetchOn('friendship.changed', POSTS_KEY);
  useEffect(() => socket.on('post.changed', ({ id }) => syncPost(id)), [socket, syncPost]);
}
