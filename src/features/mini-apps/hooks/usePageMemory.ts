import * as z from 'zod';

import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';

import { destinationOf, ownAppAt } from '../destinations';

const MAX_SAVED_LENGTH = 4096;

const savedSchema = z.record(z.string(), z.string());

export interface PageMemory {
  /** The page's address, with what it saved. A fragment is never sent to the server. */
  url: string;
  /** Only our own pages have it. */
  onSave?: (text: string, sender: string) => void;
}

/** Each of our own mini-apps keeps one string on this phone. Undefined while that is read. */
export function usePageMemory(url: string): PageMemory | undefined {
  const { sourceOf } = useSession();
  const [saved, save] = useSaved('miniApps', savedSchema);
  const path = ownAppAt(url, sourceOf('/apps/').uri);

  if (!path) return { url };
  if (saved === undefined) return undefined;

  const text = saved?.[path];

  return {
    url: text ? `${url}#saved=${encodeURIComponent(text)}` : url,
    onSave(next, sender) {
      const isFromPage = destinationOf(sender, url).kind === 'inside';

      if (isFromPage && next.length <= MAX_SAVED_LENGTH) save({ ...saved, [path]: next });
    },
  };
}
