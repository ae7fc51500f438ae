import { useState } from 'react';

import { useCurrentRoute } from './useCurrentRoute';

/**
 * Whether an open modal may show. A modal is drawn above every screen, so it has to step aside
 * while another screen, such as the ringer, covers the one on which it opened.
 */
export function useIsUncovered(isOpen: boolean): boolean {
  const onTop = useCurrentRoute(route => route?.key ?? null);
  const [remembered, remember] = useState<string | null>(null);

  const openedOn = isOpen ? (remembered ?? onTop) : null;
  if (openedOn !== remembered) remember(openedOn);

  return isOpen && openedOn === onTop;
}
