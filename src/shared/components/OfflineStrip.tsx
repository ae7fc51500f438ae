import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '../device/useDevice';
import { createLink } from '../session/link';
import { SessionContext } from '../session/useSession';
import { Icon } from './Icon';
import { Text } from './Text';

const SIGNED_OUT_LINK = createLink();

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, lacksInternet = false } = useStore(useDevice().network);
  const link = use(SessionContext)?.link ?? SIGNED_OUT_LINK;
  // A live socket overrules a system that finds no internet.
  const isOffline = useStore(link, ({ status }) => !isOnline || (lacksInternet && status !== 'up'));
  const isLost = useStore(link, ({ status }) => status === 'lost');
  if (!isOffline && !isLost) return null;

  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-highest px-4 py-1.5"
    >
      <Icon name={isOffline ? 'cloud-off' : 'sync'} size={16} />
      <Text variant="badge">{t(isOffline ? 'errors.offline' : 'common.connecting')}</Text>
    </View>
  );
}
