import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { LocalFile } from '@shared/device/media';

import { FileCard } from './FileCard';
import { VideoStill } from './VideoStill';

interface Props {
  file: LocalFile;
  fit?: 'cover' | 'contain';
}

/** A file that has not been uploaded yet. A photo or a video fills its parent. */
export function LocalPreview({ file, fit = 'cover' }: Props): ReactNode {
  const source = { uri: file.uri };

  if (file.mime.startsWith('image/'))
    return (
      <Image alt={file.name} source={source} resizeMode={fit} style={StyleSheet.absoluteFill} />
    );
  if (file.mime.startsWith('video/'))
    return <VideoStill source={source} seconds={file.duration_s} />;

  return <FileCard file={file} />;
}
