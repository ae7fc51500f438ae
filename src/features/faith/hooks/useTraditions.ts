import { traditionSchema, type Tradition } from '@tapri/contract';

import { useSaved } from '@shared/session/useSaved';

/** The member's choice, which stays on the phone. It is undefined while it is read. */
export function useTraditions(): [Tradition[] | undefined, (traditions: Tradition[]) => void] {
  const [saved, save] = useSaved('traditions', traditionSchema.array());

  return [saved === null ? [] : saved, save];
}
