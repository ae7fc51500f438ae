import type { PostKind } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';

import { useNewPosts } from '../hooks/useNewPosts';

/** Floats over a feed when a friend posts, so that nothing moves under the member's thumb. */
export function NewPostsPill({ kind }: { kind: PostKind }): ReactNode {
  const { t } = useTranslation();
  const { areWaiting, show } = useNewPosts(kind);

  return (
    areWaiting && (
      <Button
        icon="arrow-upward"
        label={t('posts.newPosts')}
        onPress={show}
        className="absolute top-2 self-center border-4 border-ground"
      />
    )
  );
}
