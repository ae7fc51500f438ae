import { memo, type ReactNode } from 'react';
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

// FlatList would draw 21 screens' worth, which is over a hundred rings.
const SCREENS_DRAWN = 5;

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

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-3 pb-3"
      windowSize={SCREENS_DRAWN}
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
      renderItem={({ item: { author, start, isOwn, isUnseen } }) => (
        <AuthorRing author={author} start={start} isOwn={isOwn} isUnseen={isUnseen} />
      )}
    />
  );
}

const AuthorRing = memo(function AuthorRing({
  author,
  start,
  isOwn,
  isUnseen,
}: Omit<Ring, 'updates'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = t(isUnseen ? 'updates.unseen' : 'updates.seen', { name: author.display_name });

  return (
    <RingButton
      name={isOwn ? t('updates.you') : firstNameOf(author.display_name)}
      label={isOwn ? t('updates.own') : label}
      isUnseen={isUnseen}
      onPress={() => navigation.navigate('Update', { postId: start.id })}
    >
      <Avatar of={author} />
    </RingButton>
  );
});
