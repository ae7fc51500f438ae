import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { SwitchRow } from '@shared/components/SwitchRow';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/useDevice';

import {
  useChangePreferences,
  useIsBlockedBySystem,
  usePreferences,
  useStayConnected,
} from '../hooks/usePreferences';

const PREFERENCES = ['messages', 'show_previews', 'calls'] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { foregroundService, permissions } = useDevice();
  const query = usePreferences();
  const change = useChangePreferences();
  const stayConnected = useStayConnected();
  const isBlocked = useIsBlockedBySystem();

  return (
    <Screen>
      <Header title={t('notifications.title')} />

      <ScrollBody>
        {isBlocked && (
          <Card className="items-start gap-3">
            <Text>{t('notifications.blocked')}</Text>
            <Button
              label={t('common.openSettings')}
              onPress={() => void permissions.openSettings()}
            />
          </Card>
        )}

        <Section title={t('notifications.allPhones')}>
          <QueryView query={query} skeleton="rows">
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
                isOn={stayConnected.isOn ?? false}
                onChange={stayConnected.choose}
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
