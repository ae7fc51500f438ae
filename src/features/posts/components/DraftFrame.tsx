import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import type { Draft } from '../hooks/useDraft';

interface Props {
  draft: Draft;
  children: ReactNode;
}

/** What the composers of a Moment and of a clip have around their fields. */
export function DraftFrame({ draft, children }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t(`posts.new.${draft.kind}`)} />

      <ScrollBody>{children}</ScrollBody>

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
