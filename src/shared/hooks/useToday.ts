import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '../device/useDevice';
import { toDay } from '../utils/days';
import { createScope } from '../utils/scope';

/** The phone's date. It moves on at midnight, also when that passed in the background. */
export function useToday(): string {
  const { lifecycle } = useDevice();

  const subscribe = useCallback(
    (readAgain: () => void) => {
      const scope = createScope();

      function readNowAndAtMidnight(): void {
        readAgain();
        scope.schedule('midnight', startOfTomorrow().getTime() - Date.now(), readNowAndAtMidnight);
      }

      readNowAndAtMidnight();
      scope.onClose(lifecycle.subscribe(readNowAndAtMidnight));
      return scope.close;
    },
    [lifecycle],
  );

  return useSyncExternalStore(subscribe, () => toDay(new Date()));
}
