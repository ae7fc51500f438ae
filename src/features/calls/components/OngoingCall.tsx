import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';

import { useCallStatus } from '../hooks/useCallStatus';
import type { CurrentCall } from '../store/callState';
import { faceOf } from '../store/selectors';
import { CallControls } from './CallControls';
import { CallGrid } from './CallGrid';
import { HoldNotice } from './HoldNotice';
import { RungPeople } from './RungPeople';

export function OngoingCall({ current }: { current: CurrentCall }): ReactNode {
  return (
    <>
      <CallHeader current={current} />
      <CallGrid current={current} />
      {current.call?.kind === 'group' && <RungPeople call={current.call} />}
      {current.isOnHold && <HoldNotice />}
      <CallControls current={current} />
    </>
  );
}

function CallHeader({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useCallStatus(current);

  return (
    <View className="-ml-3 flex-row items-center pr-8">
      <IconButton
        icon="expand-more"
        label={t('calls.minimise')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text role="heading" variant="strong" numberOfLines={1} className="text-center">
          {current.call ? faceOf(current.call).display_name : t(`calls.media.${current.media}`)}
        </Text>
        <Text variant="detail" color="secondary" className="text-center">
          {status}
        </Text>
      </View>
    </View>
  );
}
