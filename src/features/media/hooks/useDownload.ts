import { skipToken, useQuery } from '@tanstack/react-query';
import type { Attachment } from '@tapri/contract';

import { downloadQuery, placeOf, progressKeyOf, type Version } from '@shared/services/downloads';
import { useSession } from '@shared/session/useSession';

interface FileDownload {
  /** The copy on the phone, once there is one. */
  uri: string | undefined;
  /** `absent` waits for `start`. */
  state: 'looking' | 'absent' | 'fetching' | 'failed' | 'held';
  error: unknown;
  start: () => void;
  stop: () => void;
}

/** A version of a file, which is fetched only if it is wanted and the phone does not hold it. */
export function useDownload(file: Attachment, version: Version, isWanted: boolean): FileDownload {
  const session = useSession();
  const query = downloadQuery(session, file, version);

  const fetched = useQuery({ ...query, enabled: isWanted });
  const found = useQuery({
    queryKey: [...query.queryKey, 'found'],
    queryFn: () => session.device.files.findDownload(placeOf(file, version)),
    enabled: !isWanted && !fetched.data,
    staleTime: 0,
  });
  const uri = fetched.data ?? found.data ?? undefined;

  function stateOf(): FileDownload['state'] {
    if (uri) return 'held';
    if (fetched.isFetching) return 'fetching';
    if (fetched.isError) return 'failed';
    return found.isPending ? 'looking' : 'absent';
  }

  return {
    uri,
    state: stateOf(),
    error: fetched.error,
    start: () => void fetched.refetch({ cancelRefetch: false }),
    stop: () => void session.queryClient.cancelQueries({ queryKey: query.queryKey, exact: true }),
  };
}

/** How much of a file's full version has come, from 0 to 1. */
export function useDownloadedShare({ id, size_bytes }: Attachment): number {
  const { data: bytes = 0 } = useQuery<number>({ queryKey: progressKeyOf(id), queryFn: skipToken });

  return Math.min(1, bytes / Math.max(size_bytes, 1));
}
