import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { AccessCard } from '../components/AccessCard';
import { createReachability } from '../engine/reachability';
import { useChangePreferences, usePreferences } from '../hooks/usePreferences';

const PREFERENCES = ['messages', 'show_previews', 'calls', 'activity'] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { device, engineOf } = useSession();
  const query = usePreferences();
  const change = useChangePreferences();
  const reachability = engineOf(createReachability);
  const { staysConnected } = useStore(reachability.store);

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

        <Section title={t('notifications.thisPhone')}>
          <RowGroup>
            {device.background && (
              <SwitchRow
                title={t('notifications.stayConnected.title')}
                hint={t('notifications.stayConnected.hint')}
                isOn={staysConnected}
                onChange={reachability.choose}
              />
            )}
            <ListRow
              title={t('notifications.neverMiss.title')}
              subtitle={t('notifications.neverMiss.hint')}
              trailing={<Icon name="chevron-right" color="secondary" />}
              onPress={() => navigation.navigate('NeverMiss', undefined, { pop: true })}
            />
          </RowGroup>
          {!device.background && <Note>{t('notifications.onlyWhileOpen')}</Note>}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
