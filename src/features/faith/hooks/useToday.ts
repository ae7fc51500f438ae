import { useEffect, useState } from 'react';

import { useDevice } from '@shared/device/useDevice';

/** Moves on when the app comes back to the front, so a screen left open overnight is not stale. */
export function useToday(): Date {
  const { lifecycle } = useDevice();
  const [today, setToday] = useState(() => new Date());

  useEffect(() => lifecycle.subscribe(() => setToday(new Date())), [lifecycle]);

  return today;
}
