import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';

import type { VideoProps } from '@shared/device/media';
import { useDevice, useIsInFront } from '@shared/device/useDevice';

/** False during a call: a mounted player, even a paused one, would take the audio session. */
export const PlayersAllowedContext = createContext(true);

/** The phone's player. It falls silent when its screen is covered or the app is left. */
export function Player({ isPaused, ...props }: VideoProps): ReactNode {
  const { Video } = useDevice();
  const isAllowed = use(PlayersAllowedContext);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();

  return isAllowed && <Video {...props} isPaused={isPaused || !isFocused || !isInFront} />;
}
