import { useQuery } from '@tanstack/react-query';
import type { Attachment } from '@tapri/contract';
import { useState } from 'react';

import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

interface OpenFile {
  /** Downloads the file, then offers it to other apps. */
  open: () => void;
  /** From 0 to 1 while it downloads, and null otherwise. */
  progress: number | null;
}

export function useOpenFile({ id, url, name, mime, size_bytes }: Attachment): OpenFile {
  const { files } = useDevice();
  const { sourceOf } = useSession();
  const toast = useToast();
  const [bytes, setBytes] = useState(0);

  // A query is keyed by its file, so a recycled row never shows another file's download.
  const download = useQuery({
    queryKey: ['download', id],
    queryFn: ({ signal }) =>
      files.download({ source: sourceOf(url), id, name, signal, onProgress: setBytes }),
    enabled: false,
    retry: false,
  });

  async function open(): Promise<void> {
    setBytes(0);
    const { data: uri, error } = await download.refetch({ cancelRefetch: false });

    if (error) throw error;
    if (uri) await files.share({ uri, name, mime });
  }

  return {
    open: () => void open().catch(toast.showError),
    progress: download.isFetching ? bytes / Math.max(size_bytes, 1) : null,
  };
}
