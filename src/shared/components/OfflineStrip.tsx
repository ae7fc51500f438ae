import { noop } from 'es-toolkit';
import { use, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '../device/useDevice';
import { SessionContext } from '../session/useSession';
import { Icon } from './Icon';
import { Text } from './Text';

const NO_SOCKET = { onConnect: () => noop, isConnected: () => false };

/** A live socket overrules a system that finds no internet. */
function useIsCutOff(): boolean {
  const { isOnline, lacksInternet = false } = useStore(useDevice().network);
  const socket = use(SessionContext)?.socket ?? NO_SOCKET;

  return useSyncExternalStore(
    socket.onConnect,
    () => !isOnline || (lacksInternet && !socket.isConnected()),
  );
}

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  if (!useIsCutOff()) return null;

  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-highest px-4 py-1.5"
    >
      <Icon name="cloud-off" size={16} />
      <Text variant="badge">{t('errors.offline')}</Text>
    </View>
  );
}
