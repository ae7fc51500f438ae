import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { LocalFile } from '@shared/device/media';
import { useDevice } from '@shared/device/useDevice';

import { formatDuration } from '../formats';
import { FileCard } from './FileCard';
import { Pill } from './Pill';

interface Props {
  file: LocalFile;
  fit?: 'cover' | 'contain';
  /** Leaves out a video's length. */
  isBare?: boolean;
}

/** A file that has not been uploaded yet. A photo or a video fills its parent. */
export function LocalPreview(props: Props): ReactNode {
  const { file } = props;

  if (file.mime.startsWith('image/')) return <Picture {...props} uri={file.uri} />;
  if (file.mime.startsWith('video/')) return <Poster {...props} />;
  return <FileCard file={file} />;
}

function Picture({ file, fit = 'cover', uri }: Props & { uri: string }): ReactNode {
  // Android would otherwise decode all of a camera's photo for each thumbnail.
  return (
    <Image
      alt={file.name}
      source={{ uri }}
      resizeMode={fit}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

function Poster({ file, fit, isBare }: Props): ReactNode {
  const { shrinker } = useDevice();
  const { data: poster } = useQuery({
    queryKey: ['poster', file.uri],
    queryFn: () => shrinker.poster(file),
    staleTime: Infinity,
  });

  return (
    <>
      {poster && <Picture file={file} fit={fit} uri={poster.uri} />}
      {!isBare && (
        <Pill icon="play-arrow" text={file.duration_s ? formatDuration(file.duration_s) : ''} />
      )}
    </>
  );
}
