import { withNames } from '@tapri/contract';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { POST_SCREENS, useAge } from '@features/posts';
import { Avatar } from '@shared/components/Avatar';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RemoteImage } from '@shared/components/RemoteImage';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import type { ActivityGroup } from '../store/groups';

const MARKS = {
  like: { name: 'favorite', color: 'pink' },
  comment: { name: 'chat-bubble', color: 'blue' },
  mention: { name: 'alternate-email', color: 'accent' },
  friend: { name: 'person-add', color: 'success' },
} as const;

interface Props extends ActivityGroup {
  isNew: boolean;
}

export const ActivityRow = memo(function ActivityRow({ isNew, ...group }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const navigation = useAppNavigation();
  const { kind, profile, post_id: postId, post, comment, others } = group;
  const when = useAge(group.created_at);

  const isReply = kind === 'comment' && post?.author_id !== memberId;
  const title = t(`activity.rows.${isReply ? 'reply' : kind}`, {
    people: t('activity.people', { name: profile.display_name, count: others }),
    post: t(`posts.kinds.${post?.kind ?? 'moment'}`),
  });
  const photo = post?.media.find(file => file.kind === 'image');

  function open(): void {
    if (post && postId)
      navigation.navigate(comment ? 'Comments' : POST_SCREENS[post.kind], { postId });
    else navigation.navigate('MemberProfile', { profileId: profile.id });
  }

  return (
    <View className={clsx(isNew && 'bg-surface')}>
      <ListRow
        title={title}
        titleLines={3}
        onPress={open}
        leading={
          <View>
            <Avatar of={profile} />
            <View className="absolute -bottom-1 -right-1 rounded-full bg-raised p-1">
              <Icon {...MARKS[kind]} size={14} />
            </View>
          </View>
        }
        subtitle={
          <>
            {comment && (
              <Text variant="detail" numberOfLines={2}>
                {withNames(comment.body, comment.mentions)}
              </Text>
            )}
            <Text variant="caption" color={isNew ? 'accent' : 'secondary'}>
              {isNew ? t('activity.new', { when }) : when}
            </Text>
          </>
        }
        trailing={
          photo && (
            <View className="h-12 w-12 overflow-hidden rounded-xl bg-raised">
              <RemoteImage url={photo.url} />
            </View>
          )
        }
      />
    </View>
  );
});
