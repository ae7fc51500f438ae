import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useErrorText } from '@shared/i18n/useErrorText';
import { isTemporary } from '@shared/services/apiError';

import type { Draft } from '../hooks/useDraft';

interface Props {
  draft: Draft;
  children: ReactNode;
}

/** What every composer has around its fields: who will see it, progress, failure and Post. */
export function DraftFrame({ draft, children }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();

  return (
    <Screen>
      <Header title={t(`posts.new.${draft.kind}`)} />

      <ScrollBody>
        {children}
        <Note>{t(`posts.audience.${draft.kind}`)}</Note>
      </ScrollBody>

      <Footer>
        {draft.isPosting && <ProgressBar share={draft.progress} label={t('posts.uploading')} />}
        {draft.error && (
          <Text role="alert" variant="detail" color="danger">
            {errorText(draft.error)}
          </Text>
        )}
        <Button
          size="large"
          label={draft.error && isTemporary(draft.error) ? t('common.retry') : t('posts.post')}
          disabled={!draft.isStarted}
          isBusy={draft.isPosting}
          onPress={draft.post}
        />
      </Footer>
    </Screen>
  );
}
