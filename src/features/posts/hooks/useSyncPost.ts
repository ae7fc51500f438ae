import { useMutation } from '@tanstack/react-query';

import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { cachedPost, changePost, responsesKey } from '../store/postCache';

/** Brings the phone's copy of a post up to date. One that has gone takes its pictures with it. */
export function useSyncPost(): (id: string) => void {
  const { api, queryClient } = useSession();
  const { files } = useDevice();

  async function sync(id: string): Promise<void> {
    const held = cachedPost(queryClient, id);
    if (!held) return;

    const current = await postService.find(api, id);
    changePost(queryClient, id, () => current);

    if (current) await queryClient.invalidateQueries({ queryKey: responsesKey(id) });
    else await Promise.all(held.media.map(file => files.forgetDownloads(file.id)));
  }

  return useMutation({ mutationFn: sync }).mutate;
}
