import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// A panorama or a long screenshot is cropped here, and whole in the viewer.
const NARROWEST = 2 / 3;
const WIDEST = 3;

interface Props {
  of: { width?: number | null; height?: number | null };
  children: ReactNode;
}

/** Has a picture's shape before the picture loads, so the list never jumps. */
export function PictureFrame({ of: { width, height }, children }: Props): ReactNode {
  const aspectRatio = width && height ? clamp(width / height, NARROWEST, WIDEST) : 1;

  return (
    <View className="w-60 overflow-hidden rounded-card bg-ground/40" style={{ aspectRatio }}>
      {children}
    </View>
  );
}
