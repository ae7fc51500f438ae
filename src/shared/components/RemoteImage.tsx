import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { downloadQuery, type Version } from '../services/downloads';
import { useSession } from '../session/useSession';

interface Props {
  /** An attachment's or an avatar's path on the server. */
  url: string;
  size?: Version;
  fit?: 'cover' | 'contain';
}

/** A picture from the server. It fills its parent, which shows through until it has loaded. */
export function RemoteImage({ url, size = 'small', fit = 'cover' }: Props): ReactNode {
  const { data: uri } = useQuery(downloadQuery(useSession(), { url }, size));

  return (
    uri !== undefined && (
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode={fit}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
