import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewPostsPill, Overlay, useChooseFiles, useFeed, WaitingPosts } from '@features/posts';
import { EmptyState } from '@shared/components/EmptyState';
import { TabHeader } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { QueryView } from '@shared/components/QueryView';
import { useAppNavigation } from '@shared/navigation/routes';

import { ClipPager } from '../components/ClipPager';
import { ClipSkeleton } from '../components/ClipSkeleton';
import { MuteButton } from '../components/MuteButton';

export function ClipsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feed = useFeed('clip');
  const isLoading = !feed.data && !feed.error;
  const [isMuted, setIsMuted] = useState(false);
  const { record, browse } = useChooseFiles('clip', ([file]) =>
    navigation.navigate('Caption', { file }),
  );

  return (
    <View className="flex-1 bg-ground">
      {feed.data && <ClipPager clips={feed.data} isMuted={isMuted} onNearEnd={feed.loadMore} />}

      <Overlay>
        <TabHeader title={t('clips.title')}>
          {Boolean(feed.data?.length) && <MuteButton isMuted={isMuted} onChange={setIsMuted} />}
          <IconButton icon="video-library" label={t('clips.browse')} onPress={browse} />
          <IconButton
            icon="videocam"
            variant="primary"
            label={t('clips.record')}
            onPress={record}
          />
        </TabHeader>
        <WaitingPosts kinds={['clip']} />

        <View pointerEvents="box-none" className="flex-1">
          {isLoading ? (
            <ClipSkeleton />
          ) : (
            <QueryView query={feed} skeleton="rows">
              {clips =>
                clips.length === 0 && (
                  <EmptyState
                    icon="play-circle"
                    title={t('clips.empty')}
                    hint={t('clips.emptyHint')}
                    action={{ label: t('clips.record'), onPress: record }}
                  />
                )
              }
            </QueryView>
          )}
          <NewPostsPill kind="clip" />
        </View>
      </Overlay>
    </View>
  );
}
