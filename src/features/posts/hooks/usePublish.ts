import type { Audience } from '@tapri/contract';
import { useState } from 'react';

import type { LocalFile } from '@shared/device/media';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { useQueueFiles } from '@shared/outbox/useQueueFiles';
import { useSession } from '@shared/session/useSession';

import { POST, type WaitingPost } from '../store/kinds';

export interface Publishing {
  audience: Audience;
  setAudience: (audience: Audience) => void;
  isPosting: boolean;
  publish: (post: WaitingPost['payload'], files: LocalFile[]) => void;
}

/** Hands a composer's post to the outbox and closes its screen, which until then asks first. */
export function usePublish(isStarted: boolean): Publishing {
  const { outbox } = useSession();
  const { queue, phase } = useQueueFiles();
  const [audience, setAudience] = useState<Audience>('friends');

  useLeaveWhenSaved({ isStarted, isSaved: phase === 'queued' });

  return {
    audience,
    setAudience,
    isPosting: phase !== 'idle',
    publish: (post, files) => queue(files, kept => outbox.add(POST, { ...post, audience }, kept)),
  };
}
