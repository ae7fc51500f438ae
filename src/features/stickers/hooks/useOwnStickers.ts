import { useQuery } from '@tanstack/react-query';
import { attachmentSchema, type Attachment } from '@tapri/contract';

import { readList } from '@shared/services/lists';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

/** The pictures that the member has sent as stickers. Sending one again uploads nothing. */
export function useOwnStickers(): Attachment[] {
  const { api } = useSession();

  const { data = [] } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['stickers'],
    queryFn: async () => readList(attachmentSchema, (await api.get('/stickers')).data).items,
    staleTime: 0,
  });

  return data;
}
