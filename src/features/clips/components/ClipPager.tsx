import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Post } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ClipPage } from './ClipPage';

interface Props {
  clips: Post[];
  isMuted: boolean;
  onNearEnd: () => void;
}

/** Only the clip in view plays, and only it and its two neighbours have a player. */
export function ClipPager({ clips, isMuted, onNearEnd }: Props): ReactNode {
  const { height } = useSafeAreaFrame();
  const [page, setPage] = useState(0);
  const current = clamp(page, 0, clips.length - 1);

  // A phone has few decoders, so a covered pager keeps just the one that holds its place.
  const neighbours = useIsFocused() ? 1 : 0;

  return (
    <FlashList
      data={clips}
      keyExtractor={clip => clip.id}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      drawDistance={height}
      onScroll={event => setPage(Math.round(event.nativeEvent.contentOffset.y / height))}
      onEndReached={onNearEnd}
      onEndReachedThreshold={3}
      renderItem={({ item, index }) => (
        <View style={{ height }}>
          <ClipPage
            clip={item}
            isCurrent={index === current}
            hasPlayer={Math.abs(index - current) <= neighbours}
            isMuted={isMuted}
          />
        </View>
      )}
    />
  );
}
