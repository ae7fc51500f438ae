import { sumBy } from 'es-toolkit';

import type { Color } from './tokens';

const TINTS = ['pink', 'blue', 'violet', 'success', 'accent'] as const;
const GROUP_TINTS = [...TINTS, 'lime', 'coral', 'cyan', 'lemon', 'orchid', 'leaf', 'sand'] as const;

/** A tint that is the same for the same seed, so a person keeps theirs on every screen. */
export function tintFor(seed: string): Color {
  const sum = sumBy([...seed], character => character.charCodeAt(0));

  return TINTS[sum % TINTS.length] ?? 'accent';
}

/** By someone's place among a group's members, so that no two of the first twelve share one. */
export function tintAt(place: number): Color {
  return GROUP_TINTS[place % GROUP_TINTS.length] ?? 'secondary';
}
