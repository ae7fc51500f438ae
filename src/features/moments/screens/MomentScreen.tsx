import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WithPost } from '@features/posts';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { MomentCard } from '../components/MomentCard';

export function MomentScreen({ route }: ScreenProps<'Moment'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('posts.kinds.moment')} />

      <ScrollBody>
        <View className="-mx-4">
          <WithPost id={route.params.postId}>{post => <MomentCard post={post} />}</WithPost>
        </View>
      </ScrollBody>
    </Screen>
  );
}
