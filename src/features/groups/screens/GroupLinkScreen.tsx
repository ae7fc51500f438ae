import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { LinkCard } from '../components/LinkCard';
import { LinkSettings } from '../components/LinkSettings';
import { useGroupLink } from '../hooks/useGroupLink';

export function GroupLinkScreen({ route }: ScreenProps<'GroupLink'>): ReactNode {
  const groupId = route.params.conversationId;
  const { t } = useTranslation();
  const { query, ...controls } = useGroupLink(groupId);

  function make(): void {
    if (!controls.isChanging) controls.replace();
  }

  return (
    <Screen>
      <Header title={t('groups.link.title')} />

      <QueryView query={query} skeleton="rows">
        {link => (
          <ScrollBody>
            {link ? (
              <>
                <LinkCard groupId={groupId} code={link.code} />
                <LinkSettings {...controls} needsApproval={link.needs_approval} />
              </>
            ) : (
              <EmptyState
                icon="qr-code-2"
                title={t('groups.link.none')}
                hint={t('groups.link.noneHint')}
                action={{ label: t('groups.link.make'), onPress: make }}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
