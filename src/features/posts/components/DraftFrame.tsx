import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import type { Draft } from '../hooks/useDraft';

interface Props {
  draft: Draft;
  children: ReactNode;
}

/** What every composer has around its fields: who will see it, and Post. */
export function DraftFrame({ draft, children }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t(`posts.new.${draft.kind}`)} />

      <ScrollBody>
        {children}
        <Note>{t(`posts.audience.${draft.kind}`)}</Note>
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('posts.post')}
          disabled={!draft.isStarted}
          isBusy={draft.isPosting}
          onPress={draft.post}
        />
      </Footer>
    </Screen>
  );
}
