import { whyUnfitFor, type Attachment, type PostKind } from '@tapri/contract';
import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '@shared/device/media';
import { useDevice } from '@shared/device/useDevice';
import { ApiError } from '@shared/services/apiError';
import { uploadFile } from '@shared/services/upload';
import { useSession } from '@shared/session/useSession';

// Well inside the day for which the server keeps a file that nothing uses.
const REUSABLE_MS = 60 * 60_000;

interface Uploads {
  /** Resolves with the files' ids. A second try sends only what the first did not. */
  send: (files: LocalFile[]) => Promise<string[]>;
  /** From 0 to 1. */
  progress: number;
  /** A file that turned out not to be what it seemed. */
  unfitFile: LocalFile | null;
}

/** Uploads a draft's files. Leaving the screen stops it. */
export function useUploads(kind: PostKind, draftId: string): Uploads {
  const { api, queryClient } = useSession();
  const device = useDevice();
  const [progress, setProgress] = useState(0);
  const [unfitFile, setUnfitFile] = useState<LocalFile | null>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  function uploadOnce(file: LocalFile, onProgress: (share: number) => void): Promise<Attachment> {
    const controller = new AbortController();
    running.current = controller;

    return queryClient.fetchQuery({
      queryKey: ['upload', draftId, file.uri],
      queryFn: () => uploadFile(api, device.files, { file, controller, onProgress }),
      staleTime: REUSABLE_MS,
      gcTime: REUSABLE_MS,
      retry: false,
    });
  }

  async function send(files: LocalFile[]): Promise<string[]> {
    const ids: string[] = [];
    setProgress(0);

    for (const [index, file] of files.entries()) {
      const uploaded = await uploadOnce(file, share => setProgress((index + share) / files.length));
      const problem = whyUnfitFor(kind, uploaded);
      if (problem) {
        setUnfitFile(file);
        throw new ApiError(problem);
      }

      ids.push(uploaded.id);
    }

    return ids;
  }

  return { send, progress, unfitFile };
}
