import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useNetwork } from '@features/media';
import { downloadQuery } from '@shared/services/downloads';
import { useSession } from '@shared/session/useSession';

import { ClipPage } from './ClipPage';

interface Props {
  clips: Post[];
  isMuted: boolean;
  onNearEnd: () => void;
}

/** Only the clip in view plays, and only it and its two neighbours have a player. */
export function ClipPager({ clips, isMuted, onNearEnd }: Props): ReactNode {
  // A page is as tall as the screen, less the bar of a call that has been put away.
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  const [page, setPage] = useState(0);
  const current = clamp(page, 0, clips.length - 1);

  // A phone has few decoders, so a covered pager keeps just the one that holds its place.
  const neighbours = useIsFocused() ? 1 : 0;

  // The clip in view has the network to itself. On mobile data only the next one follows it.
  const isCurrentHeld = useIsHeld(clips[current]);
  const fetchedAhead = useNetwork() === 'wifi' ? [current + 1, current - 1] : [current + 1];

  return (
    <View
      className="flex-1"
      onLayout={event => setHeight(event.nativeEvent.layout.height || height)}
    >
      <FlashList
        data={clips}
        keyExtractor={clip => clip.id}
        pagingEnabled
        showsVerticalScrollIndicator={false}
        drawDistance={2 * height}
        maintainVisibleContentPosition={{ disabled: current === 0 }}
        scrollEventThrottle={50}
        onScroll={event => setPage(Math.round(event.nativeEvent.contentOffset.y / height))}
        onEndReached={onNearEnd}
        onEndReachedThreshold={3}
        renderItem={({ item, index }) => (
          <View testID="page" style={{ height }}>
            <ClipPage
              key={item.id}
              clip={item}
              isCurrent={index === current}
              hasPlayer={Math.abs(index - current) <= neighbours}
              mayFetch={index === current || (isCurrentHeld && fetchedAhead.includes(index))}
              isMuted={isMuted}
            />
          </View>
        )}
      />
    </View>
  );
}

function useIsHeld(clip: Post | undefined): boolean {
  const query = downloadQuery(useSession(), clip?.media[0] ?? { url: '' }, 'full');

  return useQuery({ ...query, enabled: false }).isSuccess;
}
