import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { useAppNavigation } from '@shared/navigation/routes';

import { POST_SCREENS } from '../postScreens';

/** Says which post some comments are about, and opens it. */
export function PostHeading({ post: { id, kind, author, text } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="px-4 pb-2">
      <RowGroup>
        <ListRow
          title={`${t(`posts.kinds.${kind}`)} · ${author.display_name}`}
          subtitle={text}
          trailing={<Icon name="chevron-right" color="secondary" />}
          onPress={() => navigation.navigate(POST_SCREENS[kind], { postId: id }, { pop: true })}
        />
      </RowGroup>
    </View>
  );
}
