import type { QueryKey } from '@tanstack/react-query';
import { attachmentIdOf, smallVersionOf } from '@tapri/contract';

import { useDevice } from '../device/useDevice';
import { useSession } from '../session/useSession';

export type ImageSize = 'small' | 'full';

interface ImageQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<string>;
  staleTime: number;
}

/** Matches the queries for every size of a picture. */
export function imageKeyOf(url: string): QueryKey {
  return ['image', url];
}

/**
 * The query for a picture's copy on the phone, to show or to prefetch. The copy is in the app's
 * own folder, not the system's image cache, so that deleting and signing out can erase it.
 */
export function useImageQuery(): (url: string, size: ImageSize) => ImageQuery {
  const { files } = useDevice();
  const { sourceOf } = useSession();

  return (url, size) => ({
    queryKey: [...imageKeyOf(url), size],
    queryFn: () =>
      files.download({
        source: sourceOf(size === 'small' ? smallVersionOf(url) : url),
        id: attachmentIdOf(url),
        // iOS takes a file without an extension for a PNG, and looks for it under that name.
        name: size === 'small' ? 'small.webp' : `full.${url.split('.').at(-1)}`,
      }),
    staleTime: Infinity,
  });
}
