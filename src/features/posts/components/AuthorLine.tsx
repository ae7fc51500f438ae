import type { Post } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Icon } from '@shared/components/Icon';
import { TapArea } from '@shared/components/TapArea';
import { Text } from '@shared/components/Text';
import { useNameText } from '@shared/i18n/useNameText';
import { useAppNavigation } from '@shared/navigation/routes';

import { useAge } from '../hooks/useAge';

interface Props {
  /** A post or a comment. */
  of: Pick<Post, 'author' | 'created_at'> & Partial<Pick<Post, 'edited_at' | 'audience'>>;
  /** Gives the words a dark plate, because the picture may be white. */
  isOverPicture?: boolean;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function AuthorLine({ of, isOverPicture, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nameText = useNameText();
  const when = useAge(of.created_at);
  const author = { ...of.author, display_name: nameText(of.author.display_name) };

  return (
    <View className="flex-row items-center">
      <TapArea
        role="button"
        onPress={() => navigation.navigate('MemberProfile', { profileId: author.id })}
        className={clsx(
          'min-h-11 shrink flex-row items-center gap-3 active:opacity-70',
          isOverPicture ? 'mr-auto rounded-full bg-ground/80 p-1 pr-4' : 'grow',
        )}
      >
        <Avatar of={author} size="small" />
        <View className="shrink">
          <Text variant="strong" numberOfLines={1}>
            {author.display_name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="secondary">
              {of.edited_at ? t('posts.edited', { when }) : when}
            </Text>
            {of.audience === 'close_friends' && <CloseFriendsMark />}
          </View>
        </View>
      </TapArea>
      {children}
    </View>
  );
}

function CloseFriendsMark(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="shrink flex-row items-center gap-0.5">
      <Icon name="star" size={12} color="success" />
      <Text variant="caption" color="success" numberOfLines={1} className="shrink">
        {t('posts.audiences.close_friends')}
      </Text>
    </View>
  );
}
