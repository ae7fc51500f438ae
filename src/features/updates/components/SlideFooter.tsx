import type { Post } from '@tapri/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@features/posts';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { useAppNavigation } from '@shared/navigation/routes';

import { UpdateReply } from './UpdateReply';

interface Props {
  update: Post;
  onWriting: (isWriting: boolean) => void;
}

/** The caption and, under it, the views for the author or a reply for anyone else. */
export const SlideFooter = memo(function SlideFooter({ update, onWriting }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="mt-auto">
      <Footer>
        {!update.canvas && <Caption post={update} />}
        {update.view_count === null ? (
          <UpdateReply update={update} onWriting={onWriting} />
        ) : (
          <Button
            variant="secondary"
            icon="visibility"
            label={t('updates.viewCount', { count: update.view_count })}
            onPress={() => navigation.navigate('Visitors', { postId: update.id, visits: 'views' })}
            className="self-start"
          />
        )}
      </Footer>
    </View>
  );
});
