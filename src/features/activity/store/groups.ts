import type { Activity } from '@tapri/contract';
import { countBy, uniqBy } from 'es-toolkit';

/** The newest of some activity, and how many other people did the same. */
export interface ActivityGroup extends Activity {
  others: number;
}

/** The likes of one post share a row. All else has its own. */
export function groupLikes(newestFirst: Activity[]): ActivityGroup[] {
  const rowOf = ({ id, kind, post_id }: Activity): string =>
    kind === 'like' ? `likes of ${post_id}` : id;
  const sizes = countBy(newestFirst, rowOf);

  return uniqBy(newestFirst, rowOf).map(newest => ({
    ...newest,
    others: (sizes[rowOf(newest)] ?? 1) - 1,
  }));
}
