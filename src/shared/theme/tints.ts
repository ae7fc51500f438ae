import { sumBy } from 'es-toolkit';

import type { Color } from './tokens';

const TINTS = ['pink', 'blue', 'violet', 'success', 'accent'] as const;

/** A tint that is the same for the same seed, so a person keeps theirs on every screen. */
export function tintFor(seed: string): Color {
  const sum = sumBy([...seed], character => character.charCodeAt(0));

  return TINTS[sum % TINTS.length] ?? 'accent';
}
