import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useToast } from '@shared/components/Toast';
import { useOpenPage } from '@shared/hooks/useOpenPage';
import { useSession } from '@shared/session/useSession';

import { LinkRow } from '../components/LinkRow';

const PAGES = [
  { page: 'help', icon: 'support-agent', color: 'accent' },
  { page: 'safety', icon: 'shield', color: 'success' },
  { page: 'terms', icon: 'description', color: 'blue' },
  { page: 'privacy', icon: 'lock', color: 'violet' },
] as const;

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, log } = useSession();
  const openPage = useOpenPage();
  const toast = useToast();

  async function shareLog(): Promise<void> {
    const failures = (await log.read()) || t('settings.help.emptyLog');

    await device.links.shareText(`Tapri ${device.info.appVersion}\n${failures}`);
  }

  return (
    <Screen>
      <Header title={t('settings.help.title')} />

      <ScrollBody>
        <RowGroup>
          {PAGES.map(({ page, ...look }) => (
            <LinkRow
              key={page}
              {...look}
              title={t(`settings.help.pages.${page}`)}
              onPress={() => openPage(page)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon="bug-report"
            color="pink"
            title={t('settings.help.shareLog')}
            onPress={() => void shareLog().catch(toast.showError)}
          />
        </RowGroup>
        <Note>{t('settings.help.logHint')}</Note>
      </ScrollBody>
    </Screen>
  );
}
