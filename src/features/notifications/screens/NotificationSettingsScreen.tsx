import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useDevice } from '@shared/device/useDevice';

import { AccessCard } from '../components/AccessCard';
import { useChangePreferences, usePreferences, useStayConnected } from '../hooks/usePreferences';

const PREFERENCES = ['messages', 'show_previews', 'calls', 'activity'] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { foregroundService } = useDevice();
  const query = usePreferences();
  const change = useChangePreferences();
  const [staysConnected, setStaysConnected] = useStayConnected();

  return (
    <Screen>
      <Header title={t('notifications.title')} />

      <ScrollBody>
        <AccessCard />

        <Section title={t('notifications.allPhones')}>
          <QueryView query={query} skeleton="cards">
            {preferences => (
              <RowGroup>
                {PREFERENCES.map(name => (
                  <SwitchRow
                    key={name}
                    title={t(`notifications.preferences.${name}.title`)}
                    hint={t(`notifications.preferences.${name}.hint`)}
                    isOn={preferences[name]}
                    onChange={isOn => change({ [name]: isOn })}
                  />
                ))}
              </RowGroup>
            )}
          </QueryView>
        </Section>

        {foregroundService.isAvailable ? (
          <Section title={t('notifications.thisPhone')}>
            <RowGroup>
              <SwitchRow
                title={t('notifications.stayConnected.title')}
                hint={t('notifications.stayConnected.hint')}
                isOn={staysConnected ?? false}
                onChange={setStaysConnected}
              />
            </RowGroup>
          </Section>
        ) : (
          <Note>{t('notifications.onlyWhileOpen')}</Note>
        )}
      </ScrollBody>
    </Screen>
  );
}
