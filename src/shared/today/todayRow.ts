import type { ReactNode } from 'react';

/** Something that waits for the member, as a feature describes it for Home. */
export interface TodayRow {
  /** Unique among the rows, such as 'missedCall'. */
  id: string;
  /** 40 points wide: an `IconBadge`, a small `Avatar` or the `ChaiGlass`. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Opens where it comes from. */
  onPress: () => void;
  /** The `TodayButton` that gets it done. */
  button?: ReactNode;
  /** Shown in place of a button, such as who is coming. */
  trailing?: ReactNode;
}
