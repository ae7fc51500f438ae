import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import type { VideoProps } from '@shared/device/media';

import { fetchBlob } from './files';

export function Video({
  ref,
  source,
  isPaused,
  style,
  speed = 1,
  fit = 'contain',
  ...props
}: VideoProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [src, setSrc] = useState<string>();

  const load = useEffectEvent((signal: AbortSignal) =>
    fetchBlob({ source, signal }).then(
      blob => setSrc(URL.createObjectURL(blob)),
      () => !signal.aborted && props.onError?.(),
    ),
  );

  useEffect(() => {
    const controller = new AbortController();

    void load(controller.signal);
    return () => controller.abort();
  }, [source.uri]);

  useEffect(() => {
    // A pause that overtakes a play rejects it.
    if (isPaused) video.current?.pause();
    else if (src) video.current?.play().catch(() => undefined);
  }, [isPaused, src]);

  useEffect(() => {
    if (video.current) video.current.playbackRate = speed;
  }, [speed, src]);

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (video.current) video.current.currentTime = seconds;
    },
  }));

  return (
    <View style={style}>
      <video
        ref={video}
        src={src}
        playsInline
        muted={props.isMuted}
        loop={props.loops}
        controls={props.hasControls}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
        onLoadedMetadata={event => props.onLoad?.(event.currentTarget.duration)}
        onTimeUpdate={event => props.onProgress?.(event.currentTarget.currentTime)}
        onEnded={props.onEnd}
        onError={props.onError}
      />
    </View>
  );
}
