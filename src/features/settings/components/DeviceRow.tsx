import type { SignedInDevice } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { IconBadge } from '@shared/components/IconBadge';
import { IconButton } from '@shared/components/IconButton';
import { ListRow } from '@shared/components/ListRow';
import { useDates } from '@shared/i18n/useDates';

import { useAskToSignOut } from '../hooks/useAskToSignOut';
import { useSignOutDevice } from '../hooks/useDevices';

export function DeviceRow({ device }: { device: SignedInDevice }): ReactNode {
  const { id, device_name, created_at, is_current } = device;
  const { t } = useTranslation();
  const dates = useDates();
  const dialogs = useDialogs();
  const signOutDevice = useSignOutDevice();
  const askToSignOutHere = useAskToSignOut();

  const name = device_name ?? t('settings.devices.unnamed');
  const since = t('settings.devices.since', {
    date: dates.date(created_at),
    time: dates.time(created_at),
  });

  function askToSignOutThere(): void {
    dialogs.confirm({
      title: t('settings.devices.askTitle', { name }),
      message: t('settings.devices.askMessage'),
      confirmLabel: t('settings.signOut'),
      onConfirm: () => signOutDevice(id),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={is_current ? t('settings.devices.current') : since}
      leading={<IconBadge icon="smartphone" color={is_current ? 'success' : 'secondary'} />}
      actions={
        <IconButton
          icon="logout"
          variant="tonal"
          label={t('settings.devices.signOut', { name })}
          onPress={is_current ? askToSignOutHere : askToSignOutThere}
        />
      }
    />
  );
}
