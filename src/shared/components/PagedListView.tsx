import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { PagedList } from '../hooks/usePagedList';
import { colors } from '../theme/tokens';
import { Button } from './Button';
import { List } from './List';
import { QueryView } from './QueryView';
import type { SkeletonShape } from './Skeleton';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  list: PagedList<Item>;
  empty: ReactNode;
  skeleton?: SkeletonShape;
}

/** A paged list with pull to refresh. Its header stays while it loads, fails or is empty. */
export function PagedListView<Item extends { id: string }>({
  list,
  empty,
  skeleton = 'rows',
  ...props
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const pull = useMutation({ mutationFn: () => list.refetch() });

  return (
    <List
      data={list.data ?? []}
      keyExtractor={item => item.id}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={pull.isPending}
          onRefresh={() => pull.mutate()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      ListEmptyComponent={
        <QueryView query={list} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        list.hasMore ? (
          <Button
            variant="quiet"
            label={t('common.showMore')}
            isBusy={list.isFetching}
            onPress={list.loadMore}
          />
        ) : null
      }
      {...props}
    />
  );
}
