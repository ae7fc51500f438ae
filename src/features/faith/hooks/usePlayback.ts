import type { Devotional } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSilenceInCall } from '@features/media';
import { useToast } from '@shared/components/Toast';
import type { VideoHandle, VideoProps } from '@shared/device/media';
import { useSession } from '@shared/session/useSession';

interface Playback {
  playerProps: VideoProps;
  position: number;
  toggle: () => void;
  seek: (seconds: number) => void;
}

/** Plays from the start, and calls `onStop` when the recording ends or fails. */
export function usePlayback({ url, duration_s }: Devotional, onStop: () => void): Playback {
  const { t } = useTranslation();
  const { sourceOf } = useSession();
  const toast = useToast();

  const ref = useRef<VideoHandle>(null);
  const [isPaused, setIsPaused] = useState(false);
  const [position, setPosition] = useState(0);
  const pause = (): void => setIsPaused(true);

  useSilenceInCall(!isPaused, pause);

  function seek(seconds: number): void {
    const target = clamp(seconds, 0, duration_s);

    setPosition(target);
    ref.current?.seek(target);
  }

  return {
    playerProps: {
      ref,
      source: sourceOf(url),
      isPaused,
      // A call unmounts the player, and the next one would start from the beginning.
      onLoad: () => seek(position),
      onProgress: setPosition,
      onInterrupted: pause,
      onEnd: onStop,
      onError() {
        toast.show(t('faith.playFailed'));
        onStop();
      },
    },
    position,
    toggle: () => setIsPaused(!isPaused),
    seek,
  };
}
