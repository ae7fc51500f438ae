import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import NativeVideo, { ViewType, type VideoRef } from 'react-native-video';

import type { VideoProps } from '@shared/device/media';

// Android would otherwise fetch 50 seconds ahead, even of a paused video that nobody plays.
const BUFFER = {
  minBufferMs: 5000,
  maxBufferMs: 10_000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 2000,
};

export function Video({ ref, source, onLoad, onProgress, ...props }: VideoProps): ReactNode {
  const player = useRef<VideoRef>(null);
  const { uri, headers } = source;
  const nativeSource = useMemo(() => ({ uri, headers, bufferConfig: BUFFER }), [uri, headers]);

  useImperativeHandle(ref, () => ({ seek: seconds => player.current?.seek(seconds) }));

  return (
    <NativeVideo
      ref={player}
      source={nativeSource}
      paused={props.isPaused}
      muted={props.isMuted}
      rate={props.speed ?? 1}
      repeat={props.loops}
      controls={props.hasControls}
      resizeMode={props.fit ?? 'contain'}
      // Unlike a surface, a texture follows its parent's rounded corners and movement.
      viewType={ViewType.TEXTURE}
      ignoreSilentSwitch="ignore"
      style={props.style}
      onLoad={({ duration }) => onLoad?.(duration)}
      onProgress={({ currentTime }) => onProgress?.(currentTime)}
      onEnd={props.onEnd}
      onError={props.onError}
    />
  );
}
