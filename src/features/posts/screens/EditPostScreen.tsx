import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { WithPost } from '../components/WithPost';
import { useEditPost } from '../hooks/useEditPost';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('posts.edit')} />
      <WithPost id={route.params.postId}>{post => <EditForm post={post} />}</WithPost>
    </Screen>
  );
}

function EditForm({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { control, isChanged, isSaving, save } = useEditPost(post);

  return (
    <>
      <ScrollBody>
        <FormField
          control={control}
          name="text"
          label={t('posts.text')}
          autoFocus
          multiline
          textAlignVertical="top"
          className="min-h-32"
        />
      </ScrollBody>
      <Footer>
        <Button
          size="large"
          label={t('posts.save')}
          disabled={!isChanged}
          isBusy={isSaving}
          onPress={save}
        />
      </Footer>
    </>
  );
}
