import type { Post } from '@tapri/contract';
import { useLayoutEffect, useRef, useState } from 'react';

import { placeOf, type Place, type Ring } from '../store/rings';

interface Places {
  current: Place | null;
  next: Place | null;
}

/** Where the viewer stands. When the Update on screen goes, it moves on to one that is left. */
export function usePlaces(rings: Ring[], postId: string, moveTo: (update: Post) => void): Places {
  // Watching a ring moves it down the row, so the viewer keeps the order that it opened with.
  const [authorIds, setAuthorIds] = useState<string[]>();
  if (!authorIds && placeOf(rings, postId)) setAuthorIds(rings.map(ring => ring.author.id));

  const ordered = authorIds?.flatMap(id => rings.filter(ring => ring.author.id === id)) ?? [];
  const current = placeOf(ordered, postId);
  const toCome = useRef<Post[]>([]);

  useLayoutEffect(() => {
    if (current) {
      const updates = ordered.flatMap(ring => ring.updates);
      toCome.current = updates.slice(updates.indexOf(current.update) + 1);
      return;
    }

    const left = toCome.current.find(update => placeOf(ordered, update.id));
    if (left) moveTo(left);
  });

  return { current, next: current?.next ? placeOf(ordered, current.next.id) : null };
}
