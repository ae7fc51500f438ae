import { useIsFocused } from '@react-navigation/native';
import type { PostKind } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityButton } from '@features/activity';
import { NewPostsPill, useFeed, useWaitingPosts, WaitingPosts } from '@features/posts';
import { RingRow } from '@features/updates';
import { EmptyState } from '@shared/components/EmptyState';
import { TabHeader } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';
import { useAppNavigation } from '@shared/navigation/routes';

import { MomentCard } from '../components/MomentCard';

const RINGS_HEIGHT = 96;
const KINDS: PostKind[] = ['moment', 'update'];

export function MomentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moments = useFeed('moment');
  const updates = useFeed('update');
  const isFocused = useIsFocused();
  const [isAtTop, setIsAtTop] = useState(true);
  const [lastPostedId, setLastPostedId] = useState<string>();
  const waitingId = useWaitingPosts(KINDS).at(-1)?.id;

  // Posting starts the list again from its top. A scroll would lose to the list keeping its place.
  if (waitingId && waitingId !== lastPostedId) {
    setLastPostedId(waitingId);
    setIsAtTop(true);
  }

  const compose = (): void => navigation.navigate('NewMoment');
  const refetch = (): Promise<unknown> => Promise.all([moments.refetch(), updates.refetch()]);

  return (
    <Screen>
      <TabHeader title={t('moments.title')}>
        <ActivityButton />
        <IconButton icon="edit" variant="primary" label={t('posts.new.moment')} onPress={compose} />
      </TabHeader>

      <View className="flex-1">
        <PagedListView
          key={lastPostedId}
          list={{ ...moments, refetch }}
          skeleton="posts"
          ListHeaderComponent={FeedHeader}
          renderItem={({ item }) => <MomentCard post={item} />}
          // New posts come into view at the top, and keep out of the way further down.
          maintainVisibleContentPosition={{ disabled: isAtTop }}
          onScroll={event => setIsAtTop(event.nativeEvent.contentOffset.y < RINGS_HEIGHT)}
          empty={
            <EmptyState
              icon="auto-awesome"
              title={t('moments.empty')}
              hint={t('moments.emptyHint')}
              action={{ label: t('moments.share'), onPress: compose }}
            />
          }
        />
        <NewPostsPill kind="moment" isTopInView={isAtTop && isFocused} />
      </View>
    </Screen>
  );
}

function FeedHeader(): ReactNode {
  return (
    <>
      <RingRow />
      <WaitingPosts kinds={KINDS} />
    </>
  );
}
