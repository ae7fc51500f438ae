import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';

import { useAskForBluetooth } from '../hooks/useAskForBluetooth';
import { RoundButton } from './RoundButton';

const ICONS = {
  earpiece: 'phone-in-talk',
  speaker: 'volume-up',
  bluetooth: 'bluetooth-audio',
  wired: 'headset',
} as const;

/** Shows where the sound goes, and offers the routes that the phone has now. */
export function RouteButton(): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { callAudio } = useDevice();
  const askForBluetooth = useAskForBluetooth();
  const { available, selected, lacksBluetoothAccess } = useStore(callAudio.routes);
  const caption = t(`calls.routes.${selected}`);

  function pickRoute(): void {
    const routes = available.map((route): MenuAction => ({
      label: t(`calls.routes.${route}`),
      icon: route === selected ? 'check' : ICONS[route],
      onPress: () => callAudio.chooseRoute(route),
    }));
    const findHeadset: MenuAction = {
      label: t('calls.routes.bluetooth'),
      icon: ICONS.bluetooth,
      onPress: askForBluetooth,
    };

    dialogs.showMenu({
      title: t('calls.audioRoute'),
      actions: lacksBluetoothAccess ? [...routes, findHeadset] : routes,
    });
  }

  return (
    <RoundButton
      icon={ICONS[selected]}
      caption={caption}
      label={t('calls.audioRouteIs', { route: caption })}
      tone={selected === 'earpiece' ? 'off' : 'on'}
      onPress={pickRoute}
    />
  );
}
