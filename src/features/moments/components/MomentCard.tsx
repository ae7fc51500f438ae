import type { Post } from '@tapri/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine, FoldedText, LikeSurface, useLike, usePostMenu } from '@features/posts';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';

import { Carousel } from './Carousel';

export const MomentCard = memo(function MomentCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const openMenu = usePostMenu(post);

  return (
    <View className="mx-4 mb-3 rounded-card bg-surface">
      <View className="gap-2 px-3 pt-3">
        <AuthorLine of={post}>
          <IconButton icon="more-horiz" label={t('posts.more')} onPress={openMenu} />
        </AuthorLine>
        {post.text !== null && (
          <LikeSurface post={post} className="relative">
            <FoldedText>{post.text}</FoldedText>
          </LikeSurface>
        )}
        {post.media.length > 0 && <Carousel post={post} />}
      </View>
      <Responses post={post} />
    </View>
  );
});

function Responses({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setLiked = useLike(post);
  const { id: postId, liked, like_count, comment_count } = post;

  return (
    <View className="flex-row items-center py-1 pl-0.5">
      <Touchable
        aria-label={liked ? t('posts.unlike') : t('posts.like')}
        onPress={() => setLiked(!liked)}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name={liked ? 'favorite' : 'favorite-border'} color={liked ? 'pink' : 'secondary'} />
      </Touchable>
      <Touchable
        aria-label={t('posts.commentCount', { count: comment_count })}
        onPress={() => navigation.navigate('Comments', { postId })}
        className="min-h-11 flex-row items-center gap-1.5 px-3"
      >
        <Icon name="chat-bubble-outline" size={22} color="secondary" />
        {comment_count > 0 && (
          <Text variant="detail" color="secondary">
            {comment_count}
          </Text>
        )}
      </Touchable>
      {like_count > 0 && (
        <Touchable
          onPress={() => navigation.navigate('Visitors', { postId, visits: 'likes' })}
          className="ml-auto min-h-11 justify-center px-3"
        >
          <Text variant="label" color="secondary">
            {t('posts.likeCount', { count: like_count })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
