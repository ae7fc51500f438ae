import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import NativeVideo, { type VideoRef } from 'react-native-video';

import type { VideoProps } from '@shared/device/media';

// Android would otherwise fetch 50 seconds ahead, even of a paused video that nobody plays.
const BUFFER = {
  minBufferMs: 5000,
  maxBufferMs: 10_000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 2000,
};

export function Video({
  ref,
  source,
  isPaused,
  isMuted,
  onLoad,
  onProgress,
  ...props
}: VideoProps): ReactNode {
  const player = useRef<VideoRef>(null);
  const { uri, headers } = source;
  const nativeSource = useMemo(() => ({ uri, headers, bufferConfig: BUFFER }), [uri, headers]);

  useImperativeHandle(ref, () => ({ seek: seconds => player.current?.seek(seconds) }));

  // Android takes the sound from other apps only as a player starts.
  const takeSound = useEffectEvent(() => {
    if (isPaused) return;

    player.current?.pause();
    player.current?.resume();
  });

  useEffect(() => {
    if (isMuted === false) takeSound();
  }, [isMuted]);

  function interrupt(): void {
    if (isMuted) return;

    player.current?.pause();
    props.onInterrupted?.();
  }

  return (
    <NativeVideo
      ref={player}
      source={nativeSource}
      paused={isPaused}
      muted={isMuted}
      rate={props.speed ?? 1}
      repeat={props.loops}
      controls={props.hasControls}
      resizeMode={props.fit ?? 'contain'}
      // Android would otherwise stop the member's music for a silent video.
      disableFocus={isMuted}
      preventsDisplaySleepDuringVideoPlayback={!isPaused}
      ignoreSilentSwitch="ignore"
      style={props.style}
      onLoad={({ duration }) => onLoad?.(duration)}
      onProgress={({ currentTime }) => onProgress?.(currentTime)}
      onAudioBecomingNoisy={interrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || interrupt()}
      onEnd={props.onEnd}
      onError={props.onError}
    />
  );
}
