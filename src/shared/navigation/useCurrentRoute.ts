import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Something about the screen on top, for a component that sits around the navigator. */
export function useCurrentRoute<Fact extends string | boolean | null>(
  select: (route: Route<string> | undefined) => Fact,
): Fact {
  const root = use(NavigationContainerRefContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      root?.addListener('state', onChange);
      return () => root?.removeListener('state', onChange);
    },
    [root],
  );

  return useSyncExternalStore(subscribe, () => select(root?.getCurrentRoute()));
}
