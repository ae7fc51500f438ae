import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useDevice } from '@shared/device/useDevice';

import { AccessCard } from '../components/AccessCard';
import { CheckRow } from '../components/CheckRow';
import { TestCard } from '../components/TestCard';
import { useChecks } from '../hooks/useChecks';
import { useNotificationAccess } from '../hooks/useNotificationAccess';

export function NeverMissScreen(): ReactNode {
  const { t } = useTranslation();
  const { background } = useDevice();
  const { isAllowed } = useNotificationAccess();
  const query = useChecks();

  return (
    <Screen>
      <Header title={t('notifications.neverMiss.title')} />

      <ScrollBody>
        <AccessCard />
        <QueryView query={query} skeleton="cards">
          {checks => (
            <RowGroup>
              {checks.map(check => (
                <CheckRow key={check.name} {...check} />
              ))}
            </RowGroup>
          )}
        </QueryView>
        {!background && <Note>{t('notifications.onlyWhileOpen')}</Note>}
        {isAllowed && <TestCard />}
      </ScrollBody>
    </Screen>
  );
}
