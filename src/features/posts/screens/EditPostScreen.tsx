import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';
import { entriesOf } from '@shared/outbox/entry';
import { useSession } from '@shared/session/useSession';

import { Unavailable } from '../components/Unavailable';
import { WithPost } from '../components/WithPost';
import { useEditPost, type PostWords } from '../hooks/useEditPost';
import { POST, POST_EDIT } from '../store/kinds';

export function EditPostScreen({ route: { params } }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('posts.edit')} />
      {'postId' in params ? <EditStored {...params} /> : <EditWaiting {...params} />}
    </Screen>
  );
}

function EditStored({ postId }: { postId: string }): ReactNode {
  const { outbox } = useSession();

  return (
    <WithPost id={postId}>
      {post => (
        <EditForm
          text={post.text ?? ''}
          hasFiles={post.media.length > 0}
          onSave={text => outbox.add(POST_EDIT, { postId, text })}
        />
      )}
    </WithPost>
  );
}

function EditWaiting({ entryId }: { entryId: string }): ReactNode {
  const { outbox } = useSession();
  // It is taken once, because the post may leave the outbox while the member types.
  const [entry] = useState(() =>
    entriesOf(POST, outbox.store.getState().entries).find(({ id }) => id === entryId),
  );
  if (!entry) return <Unavailable />;

  return (
    <EditForm
      text={entry.payload.text}
      hasFiles={entry.files.length > 0}
      onSave={text => outbox.amend(POST, entryId, { ...entry.payload, text, isEdited: true })}
    />
  );
}

function EditForm(words: PostWords): ReactNode {
  const { t } = useTranslation();
  const { control, isChanged, save } = useEditPost(words);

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
        <Button size="large" label={t('posts.save')} disabled={!isChanged} onPress={save} />
      </Footer>
    </>
  );
}
