import type { Post } from '@tapri/contract';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine, Caption, LikeSurface, PlaybackBar, PostVideo, Scrim } from '@features/posts';
import { Icon } from '@shared/components/Icon';
import { useBottomSpace } from '@shared/navigation/useBottomSpace';

import { ClipActions } from './ClipActions';

interface Props {
  clip: Post;
  isCurrent: boolean;
  hasPlayer: boolean;
  mayFetch?: boolean;
  isMuted: boolean;
}

export const ClipPage = memo(function ClipPage({
  clip,
  isCurrent,
  hasPlayer,
  mayFetch,
  isMuted,
}: Props): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomSpace();
  const [isPaused, setIsPaused] = useState(false);
  const [share, setShare] = useState(0);
  const [file] = clip.media;

  // A clip that was left paused plays when the member comes back to it.
  if (isPaused && !isCurrent) setIsPaused(false);

  return (
    <View className="flex-1 justify-end overflow-hidden">
      {hasPlayer && file && (
        <PostVideo
          file={file}
          mayFetch={mayFetch}
          loops
          isPaused={isPaused || !isCurrent}
          isMuted={isMuted}
          onProgress={setShare}
          onInterrupted={() => setIsPaused(true)}
        >
          <LikeSurface
            post={clip}
            label={isPaused ? t('posts.play') : t('posts.pause')}
            onTap={() => setIsPaused(!isPaused)}
          >
            {isPaused && (
              <View className="m-auto rounded-full bg-ground/60 p-4">
                <Icon name="play-arrow" size={48} />
              </View>
            )}
          </LikeSurface>
        </PostVideo>
      )}
      <Scrim />

      <View pointerEvents="box-none" className="gap-3 px-4" style={{ paddingBottom }}>
        <Details clip={clip} />
        <PlaybackBar share={share} />
      </View>
    </View>
  );
});

/** Apart from the page, which renders at every step of the video. */
const Details = memo(function Details({ clip }: { clip: Post }): ReactNode {
  return (
    <View pointerEvents="box-none" className="flex-row items-end gap-3">
      <View className="flex-1 gap-2">
        <AuthorLine of={clip} isOverPicture />
        <Caption post={clip} />
      </View>
      <ClipActions clip={clip} />
    </View>
  );
});
