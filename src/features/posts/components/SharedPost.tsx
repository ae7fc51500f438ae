import { hasSmallVersion } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@features/media';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';

import { usePost } from '../hooks/usePosts';
import { POST_SCREENS } from '../postScreens';

interface Props {
  id: string;
  onLongPress?: () => void;
}

/** A post inside a message. Each reader looks it up under their own access. */
export function SharedPost({ id, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: post, error, refetch } = usePost(id);

  if (!post) {
    const waiting = error ? t('common.failed') : t('common.loading');

    return (
      <Frame
        picture={post === null && <Icon name="visibility-off" color="secondary" />}
        onPress={() => void refetch()}
        onLongPress={onLongPress}
      >
        <Text variant="detail" color="secondary">
          {post === null ? t('posts.unavailable') : waiting}
        </Text>
      </Frame>
    );
  }

  const photo = post.media.find(hasSmallVersion);

  return (
    <Frame
      picture={
        photo ? (
          <Thumbnail file={photo} isBare />
        ) : (
          <Icon name={post.media.length > 0 ? 'play-circle' : 'notes'} size={32} color="accent" />
        )
      }
      onPress={() => navigation.navigate(POST_SCREENS[post.kind], { postId: id })}
      onLongPress={onLongPress}
    >
      <Text variant="overline" color="accent">
        {t(`posts.kinds.${post.kind}`)}
      </Text>
      <Text variant="label" numberOfLines={1}>
        {post.author.display_name}
      </Text>
      {post.text !== null && (
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {post.text}
        </Text>
      )}
    </Frame>
  );
}

interface FrameProps extends Pick<Props, 'onLongPress'> {
  picture: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

function Frame({ picture, children, ...press }: FrameProps): ReactNode {
  return (
    <Touchable
      {...press}
      className="min-h-20 w-56 flex-row overflow-hidden rounded-card bg-ground/40"
    >
      <View className="w-14 items-center justify-center bg-ground/60">{picture}</View>
      <View className="flex-1 justify-center px-3 py-2">{children}</View>
    </Touchable>
  );
}
