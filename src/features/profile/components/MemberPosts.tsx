import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipRow } from '@features/clips';
import { MomentCard } from '@features/moments';
import { useFeed } from '@features/posts';
import { ChipRow } from '@shared/components/Chip';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedListView } from '@shared/components/PagedListView';

const KINDS = ['moment', 'clip'] as const;

interface Props {
  profileId: string;
  /** What stands above the posts, and scrolls with them. */
  children: ReactNode;
}

export function MemberPosts({ profileId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('moment');
  const posts = useFeed(kind, profileId);
  const Row = kind === 'moment' ? MomentCard : ClipRow;

  return (
    <PagedListView
      list={posts}
      skeleton="posts"
      renderItem={({ item }) => <Row post={item} />}
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-3 pt-1">
          {children}
          <ChipRow
            options={KINDS}
            selected={kind}
            labelOf={option => t(`${option}s.title`)}
            onSelect={setKind}
          />
        </View>
      }
      empty={<EmptyState icon="auto-awesome" title={t('posts.none')} hint={t('posts.noneHint')} />}
    />
  );
}
