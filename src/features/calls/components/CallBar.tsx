import type { Call } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@shared/components/Icon';
import { TapArea } from '@shared/components/TapArea';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';

import { useCallStatus } from '../hooks/useCallStatus';
import type { CurrentCall } from '../store/callState';
import { faceOf } from '../store/selectors';
import { MEDIA_ICONS } from './icons';

export function CurrentCallBar({ current }: { current: CurrentCall }): ReactNode {
  const icon = current.isMuted ? 'mic-off' : MEDIA_ICONS[current.media];

  return <Bar icon={icon} call={current.call} status={useCallStatus(current)} />;
}

export function RingBar({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();

  return <Bar icon="ring-volume" call={call} status={t(`calls.incoming.${call.media}`)} />;
}

interface BarProps {
  icon: IconName;
  call: Call | null;
  status: string;
}

function Bar({ icon, call, status }: BarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  return (
    <TapArea
      role="button"
      aria-label={t('calls.returnToCall')}
      onPress={() => navigation.navigate('Call', undefined, { pop: true })}
      className="bg-raised active:bg-highest"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-11 flex-row items-center gap-2 px-4">
        <Icon name={icon} size={20} color="success" />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {call && faceOf(call).display_name}
        </Text>
        <Text variant="label" color="success" numberOfLines={1} className="shrink">
          {status}
        </Text>
      </View>
    </TapArea>
  );
}
