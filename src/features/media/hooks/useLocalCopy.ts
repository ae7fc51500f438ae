import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Attachment } from '@tapri/contract';

import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

/** The address of a file's copy on the phone, which is downloaded once and then plays offline. */
export function useLocalCopy({ id, url }: Attachment): UseQueryResult<string> {
  const { files } = useDevice();
  const { sourceOf } = useSession();

  return useQuery({
    queryKey: ['copy', id],
    // iOS plays a file by its extension, and the address has the one that fits the bytes.
    queryFn: ({ signal }) =>
      files.download({ source: sourceOf(url), id, name: `copy.${url.split('.').at(-1)}`, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
