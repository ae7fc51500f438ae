import type { PostKind } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';

import { useNewPosts } from '../hooks/useNewPosts';

interface Props {
  kind: PostKind;
  isTopInView?: boolean;
}

/** Floats over a feed when a friend posts, so that nothing moves under the member's thumb. */
export function NewPostsPill({ kind, isTopInView = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { areWaiting, show } = useNewPosts(kind, isTopInView);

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
