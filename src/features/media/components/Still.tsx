import { hasSmallVersion, type Attachment } from '@tapri/contract';
import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import * as z from 'zod';

import { useDownload } from '../hooks/useDownload';

interface Props {
  file: Attachment;
  fit?: 'cover' | 'contain';
  /** Without it, only what the phone already holds shows. */
  mayFetch?: boolean;
}

function blurOf(placeholder: string): string {
  return thumbHashToDataURL(z.util.base64ToUint8Array(placeholder));
}

/** A photo's small version or a video's poster, and its blur until then. It fills its parent. */
export function Still({ file, fit = 'cover', mayFetch = true }: Props): ReactNode {
  const { placeholder } = file;
  const small = useDownload(file, 'small', mayFetch && hasSmallVersion(file)).uri;
  const uri = useMemo(() => small ?? (placeholder && blurOf(placeholder)), [small, placeholder]);
  if (!uri) return null;

  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
