import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallEngine } from '../hooks/useCallEngine';
import { useTurnCameraOn } from '../hooks/useTurnCameraOn';
import type { CurrentCall } from '../store/callState';
import { RoundButton } from './RoundButton';
import { RouteButton } from './RouteButton';

export function CallControls({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const { setSwitches, hangUp } = useCallEngine();
  const turnCameraOn = useTurnCameraOn();
  const { camera, isMuted, isCameraOn, isFrontCamera } = current;

  return (
    <View className="flex-row rounded-3xl bg-raised px-1 py-3">
      <RouteButton />
      <RoundButton
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        caption={t('calls.camera')}
        label={t(isCameraOn ? 'calls.turnCameraOff' : 'calls.turnCameraOn')}
        tone={isCameraOn ? 'on' : 'off'}
        onPress={() => (isCameraOn ? setSwitches({ isCameraOn: false }) : void turnCameraOn())}
      />
      {camera && (
        <RoundButton
          icon="cameraswitch"
          caption={t('calls.flip')}
          disabled={!isCameraOn}
          onPress={() => setSwitches({ isFrontCamera: !isFrontCamera })}
        />
      )}
      <RoundButton
        icon={isMuted ? 'mic-off' : 'mic'}
        caption={t(isMuted ? 'calls.unmute' : 'calls.mute')}
        tone={isMuted ? 'on' : 'off'}
        onPress={() => setSwitches({ isMuted: !isMuted })}
      />
      <RoundButton icon="call-end" caption={t('calls.end')} tone="danger" onPress={hangUp} />
    </View>
  );
}
