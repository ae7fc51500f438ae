import type { Standing } from '@tapri/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { useSession } from '@shared/session/useSession';

import { OwnReportRow } from '../components/OwnReportRow';
import { SanctionCard } from '../components/SanctionCard';
import { useStanding } from '../hooks/useStanding';
import { STANDING_SEEN } from '../store/kinds';

export function StandingScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const standing = useStanding();
  const unseenCount = standing.data?.unseen_count;

  useEffect(() => {
    if (unseenCount) outbox.add(STANDING_SEEN, {});
  }, [outbox, unseenCount]);

  return (
    <Screen>
      <Header title={t('moderation.standing.title')} />

      <QueryView query={standing} skeleton="rows">
        {data => <StandingBody {...data} />}
      </QueryView>
    </Screen>
  );
}

function StandingBody({ sanctions, reports }: Standing): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollBody>
      {sanctions.length + reports.length === 0 && (
        <EmptyState
          icon="shield"
          title={t('moderation.standing.empty')}
          hint={t('moderation.standing.emptyHint')}
        />
      )}
      {sanctions.length > 0 && (
        <Section title={t('moderation.standing.aboutYou')}>
          {sanctions.map(sanction => (
            <SanctionCard key={sanction.id} sanction={sanction} />
          ))}
        </Section>
      )}
      {reports.length > 0 && (
        <Section title={t('moderation.standing.yourReports')}>
          <RowGroup>
            {reports.map(report => (
              <OwnReportRow key={report.id} report={report} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollBody>
  );
}
