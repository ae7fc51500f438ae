import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { VideoProps } from '@shared/device/media';
import { useDevice, useIsInFront } from '@shared/device/useDevice';

import { microphone } from '../store/microphone';

/** False during a call: a mounted player, even a paused one, would take the audio session. */
export const PlayersAllowedContext = createContext(true);

/** A recording needs the audio session too. */
export function usePlayersAllowed(): boolean {
  const isRecording = useStore(microphone, state => state.isInUse);

  return use(PlayersAllowedContext) && !isRecording;
}

/** The phone's player. It falls silent when its screen is covered or the app is left. */
export function Player({ isPaused, onInterrupted, ...props }: VideoProps): ReactNode {
  const { Video } = useDevice();
  const isAllowed = usePlayersAllowed();
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isPlaying = !isPaused && isFocused && isInFront;

  // A paused player too hears that it has lost the sound, such as to the next clip.
  return (
    isAllowed && (
      <Video
        {...props}
        isPaused={!isPlaying}
        onInterrupted={isPlaying ? onInterrupted : undefined}
      />
    )
  );
}
