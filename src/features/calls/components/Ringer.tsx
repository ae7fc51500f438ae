import type { Call } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallEngine } from '../hooks/useCallEngine';
import { describeRing } from '../locales/describe';
import { CallPortrait } from './CallPortrait';
import { MEDIA_ICONS } from './icons';
import { RoundButton } from './RoundButton';

export function Ringer({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const engine = useCallEngine();

  return (
    <>
      <CallPortrait call={call} line={describeRing(call, t)} />
      <View className="flex-row py-6">
        <RoundButton
          isLarge
          icon="call-end"
          tone="danger"
          caption={t('calls.decline')}
          onPress={() => engine.decline(call.id)}
        />
        <RoundButton
          isLarge
          icon={MEDIA_ICONS[call.media]}
          tone="success"
          caption={t('calls.accept')}
          onPress={() => engine.enter(call)}
        />
      </View>
    </>
  );
}
