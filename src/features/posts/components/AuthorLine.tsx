import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { TapArea } from '@shared/components/TapArea';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';

import { useAge } from '../hooks/useAge';

interface Props {
  /** A post or a comment. */
  of: Pick<Post, 'author' | 'created_at'> & { edited_at?: string | null };
  /** Buttons at the right. */
  children?: ReactNode;
}

export function AuthorLine({ of: { author, created_at, edited_at }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const when = useAge(created_at);

  return (
    <View className="flex-row items-center">
      <TapArea
        role="button"
        onPress={() => navigation.navigate('MemberProfile', { profileId: author.id })}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Avatar of={author} size="small" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {author.display_name}
          </Text>
          <Text variant="caption" color="secondary">
            {edited_at ? t('posts.edited', { when }) : when}
          </Text>
        </View>
      </TapArea>
      {children}
    </View>
  );
}
