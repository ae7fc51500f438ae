import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import type { FileSource } from '@shared/device/media';

import { formatDuration } from '../formats';
import { Player } from './Player';

interface Props {
  source: FileSource;
  seconds?: number | null;
}

/** A video's first frame under a play sign. It fills its parent. */
export function VideoStill({ source, seconds }: Props): ReactNode {
  // A phone has few decoders, so a covered screen gives its own back.
  const isFocused = useIsFocused();

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      {isFocused && (
        <Player isPaused isMuted source={source} fit="cover" style={StyleSheet.absoluteFill} />
      )}
      <View className="flex-row items-center gap-1 rounded-full bg-ground/80 px-3 py-2">
        <Icon name="play-arrow" />
        {Boolean(seconds) && <Text variant="badge">{formatDuration(seconds ?? 0)}</Text>}
      </View>
    </View>
  );
}
