import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublicProfile } from '@features/friends';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { BlockOffer } from '../components/BlockOffer';
import { ReasonForm } from '../components/ReasonForm';
import { useFileReport } from '../hooks/useReports';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { target, authorId } = route.params;
  const report = useFileReport(target);
  const { data: author } = usePublicProfile(authorId);

  return (
    <Screen>
      <Header title={t('moderation.report')} />

      {report.isSuccess ? (
        <>
          <ScrollBody>
            <EmptyState
              icon="check"
              title={t('moderation.thanks')}
              hint={t('moderation.thanksHint')}
            />
            {author && <BlockOffer profile={author} />}
          </ScrollBody>
          <Footer>
            <Button size="large" label={t('common.done')} onPress={() => navigation.goBack()} />
          </Footer>
        </>
      ) : (
        <ReasonForm
          question={t(`moderation.question.${target.target_type}`)}
          isSending={report.isPending}
          onSend={report.mutate}
        />
      )}
    </Screen>
  );
}
