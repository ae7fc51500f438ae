import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLike, usePostMenu } from '@features/posts';
import { Icon, type IconName } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';
import type { Color } from '@shared/theme/tokens';

export function ClipActions({ clip }: { clip: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setLiked = useLike(clip);
  const openMenu = usePostMenu(clip);
  const { id: postId, liked } = clip;

  return (
    <View className="items-center gap-1 rounded-full bg-ground/60 pb-1 pt-2">
      <Action
        icon={liked ? 'favorite' : 'favorite-border'}
        color={liked ? 'pink' : 'text'}
        label={liked ? t('posts.unlike') : t('posts.like')}
        caption={clip.like_count}
        onPress={() => setLiked(!liked)}
      />
      <Action
        icon="chat-bubble"
        label={t('posts.commentCount', { count: clip.comment_count })}
        caption={clip.comment_count}
        onPress={() => navigation.navigate('Comments', { postId })}
      />
      <Action
        icon="send"
        label={t('clips.share')}
        caption={t('clips.share')}
        onPress={() => navigation.navigate('Share', { post_id: postId })}
      />
      <IconButton icon="more-horiz" label={t('posts.more')} onPress={openMenu} />
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  color?: Color;
  label: string;
  caption: string | number;
  onPress: () => void;
}

function Action({ icon, color, label, caption, onPress }: ActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-w-[52px] items-center gap-0.5 py-2"
    >
      <Icon name={icon} size={28} color={color} />
      <Text variant="badge" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </Touchable>
  );
}
