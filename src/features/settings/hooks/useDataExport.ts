import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ExportSize } from '@tapri/contract';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

import { accountService } from '../services/accountService';

const DOWNLOAD_ID = 'export';
const ZIP = { name: 'tapri-data.zip', mime: 'application/zip' };

interface DataExport {
  isDownloading: boolean;
  receivedBytes: number;
  start: () => void;
  cancel: () => void;
  /** Null until there is a zip. */
  shareAgain: (() => void) | null;
}

export function useExportSize(): UseQueryResult<ExportSize> {
  const { api } = useSession();

  return useQuery({
    queryKey: ['exportSize'],
    queryFn: () => accountService.measureExport(api),
    staleTime: 0,
  });
}

/** Downloads the member's data and offers it to other apps. The zip lasts as long as the screen. */
export function useDataExport(): DataExport {
  const { files } = useDevice();
  const { sourceOf } = useSession();
  const toast = useToast();
  const controller = useRef<AbortController>(null);
  const [receivedBytes, setReceivedBytes] = useState(0);

  function share(uri: string): void {
    files.share({ ...ZIP, uri }).catch(toast.showError);
  }

  const {
    data: zipUri,
    isPending,
    mutate,
    reset,
  } = useMutation({
    async mutationFn(signal: AbortSignal) {
      // The phone would otherwise answer with the zip from last time.
      await files.forgetDownloads(DOWNLOAD_ID);

      return files.download({
        id: DOWNLOAD_ID,
        name: ZIP.name,
        source: sourceOf('/me/export'),
        signal,
        onProgress: setReceivedBytes,
      });
    },
    onError(error, signal) {
      if (!signal.aborted) toast.showError(error);
    },
  });

  useEffect(
    () => () => {
      controller.current?.abort();
      void files.forgetDownloads(DOWNLOAD_ID);
    },
    [files],
  );

  return {
    isDownloading: isPending,
    receivedBytes,
    start() {
      controller.current = new AbortController();
      setReceivedBytes(0);
      mutate(controller.current.signal, { onSuccess: share });
    },
    cancel() {
      controller.current?.abort();
      reset();
    },
    shareAgain: zipUri ? () => share(zipUri) : null,
  };
}
