import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Overlay, Unavailable, usePost } from '@features/posts';
import { Header } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import type { ScreenProps } from '@shared/navigation/routes';

import { ClipPage } from '../components/ClipPage';
import { MuteButton } from '../components/MuteButton';

/** One clip, opened from a chat or a profile. */
export function ClipScreen({ route }: ScreenProps<'Clip'>): ReactNode {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  const isFocused = useIsFocused();
  const [isMuted, setIsMuted] = useState(false);

  return (
    <View className="flex-1 bg-ground">
      {query.data && (
        <ClipPage clip={query.data} isCurrent hasPlayer={isFocused} isMuted={isMuted} />
      )}

      <Overlay>
        <Header title={t('posts.kinds.clip')}>
          {query.data && <MuteButton isMuted={isMuted} onChange={setIsMuted} />}
        </Header>
        <QueryView query={query} skeleton="rows">
          {clip => !clip && <Unavailable />}
        </QueryView>
      </Overlay>
    </View>
  );
}
