import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import { DeviceRow } from '../components/DeviceRow';
import { useDevices } from '../hooks/useDevices';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDevices();

  return (
    <Screen>
      <Header title={t('settings.devices.title')} />

      <QueryView query={query} skeleton="rows">
        {devices => (
          <ScrollBody>
            <RowGroup>
              {devices.map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
            <Note>{t('settings.devices.hint')}</Note>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
