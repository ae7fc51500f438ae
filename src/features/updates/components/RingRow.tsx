import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useChooseFiles } from '@features/posts';
import { Avatar } from '@shared/components/Avatar';
import type { MenuAction } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { useAppNavigation } from '@shared/navigation/routes';
import { firstNameOf } from '@shared/utils/names';

import { useRings } from '../hooks/useRings';
import type { Ring } from '../store/rings';
import { RingButton } from './RingButton';

export function RingRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rings = useRings();
  const choose = useChooseFiles('update', ([file]) => navigation.navigate('NewUpdate', { file }));
  const write: MenuAction = {
    label: t('updates.editor.write'),
    icon: 'text-fields',
    onPress: () => navigation.navigate('NewUpdate', {}),
  };

  function labelOf({ author, isOwn, isUnseen }: Ring): string {
    if (isOwn) return t('updates.own');

    return t(isUnseen ? 'updates.unseen' : 'updates.seen', { name: author.display_name });
  }

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-3 pb-3"
      data={rings.data}
      keyExtractor={ring => ring.author.id}
      onEndReached={rings.loadMore}
      ListHeaderComponent={
        <RingButton
          name={rings.data?.[0]?.isOwn ? t('updates.add') : t('updates.you')}
          label={t('posts.new.update')}
          onPress={() => choose.ask([write])}
        >
          <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-raised">
            <Icon name="add" color="accent" />
          </View>
        </RingButton>
      }
      renderItem={({ item: ring }) => (
        <RingButton
          name={ring.isOwn ? t('updates.you') : firstNameOf(ring.author.display_name)}
          label={labelOf(ring)}
          isUnseen={ring.isUnseen}
          onPress={() => navigation.navigate('Update', { postId: ring.start.id })}
        >
          <Avatar of={ring.author} />
        </RingButton>
      )}
    />
  );
}
