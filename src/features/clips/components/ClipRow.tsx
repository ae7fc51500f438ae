import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@features/media';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';

export function ClipRow({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();

  const facts = [
    formatDuration(post.media[0]?.duration_s ?? 0),
    dates.day(post.created_at),
    t('posts.likeCount', { count: post.like_count }),
  ];

  return (
    <ListRow
      title={post.text ?? t('posts.kinds.clip')}
      subtitle={facts.join(' · ')}
      leading={<IconBadge icon="play-arrow" size={52} />}
      onPress={() => navigation.navigate('Clip', { postId: post.id })}
    />
  );
}
