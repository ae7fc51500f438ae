import type { Post, PublicProfile } from '@tapri/contract';
import { sortBy, uniqBy } from 'es-toolkit';

/** One person's Updates, oldest first. */
export interface Ring {
  author: PublicProfile;
  updates: Post[];
  /** Where watching starts: the oldest that is unseen, or else the oldest. */
  start: Post;
  isOwn: boolean;
  isUnseen: boolean;
}

/** The member's own ring comes first, then unseen ones, and within those the most recent. */
export function toRings(newestFirst: Post[], memberId: string): Ring[] {
  const rings = uniqBy(newestFirst, update => update.author_id).map((newest): Ring => {
    const updates = newestFirst.filter(update => update.author_id === newest.author_id).reverse();
    const isOwn = newest.author_id === memberId;
    const unseen = updates.find(update => !isOwn && !update.viewed);

    return {
      author: newest.author,
      updates,
      start: unseen ?? updates[0] ?? newest,
      isOwn,
      isUnseen: unseen !== undefined,
    };
  });

  return sortBy(rings, [ring => !ring.isOwn, ring => !ring.isUnseen]);
}

export interface Place {
  update: Post;
  ring: Ring;
  previous: Post | undefined;
  next: Post | undefined;
}

/** Where an Update stands among the rings, or null if it has gone. */
export function placeOf(rings: Ring[], updateId: string): Place | null {
  for (const [ringIndex, ring] of rings.entries()) {
    const index = ring.updates.findIndex(({ id }) => id === updateId);
    const update = ring.updates[index];
    if (!update) continue;

    return {
      update,
      ring,
      previous: ring.updates[index - 1] ?? rings[ringIndex - 1]?.updates.at(-1),
      next: ring.updates[index + 1] ?? rings[ringIndex + 1]?.start,
    };
  }

  return null;
}
