import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration, type VoiceRecorder } from '@features/media';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';

interface Props {
  recorder: VoiceRecorder;
  isHeld: boolean;
}

export function RecordingPill({ recorder, isHeld }: Props): ReactNode {
  const { t } = useTranslation();
  const isStopped = recorder.phase === 'stopped';
  const status = t(isStopped ? 'messages.voice.stopped' : 'messages.voice.recording');

  return (
    <View className="absolute inset-0 flex-row items-center gap-2 rounded-[26px] bg-raised pl-4 pr-1">
      <Icon
        name={isStopped ? 'mic-off' : 'mic'}
        size={20}
        color={isStopped ? 'secondary' : 'danger'}
      />
      <Text role="timer" variant="strong" className="grow" maxFontSizeMultiplier={1.4}>
        {formatDuration(recorder.seconds)}
      </Text>
      {isHeld && <Icon name="chevron-left" size={20} color="secondary" />}
      <Text variant="detail" color="secondary" numberOfLines={1} className="shrink pr-2">
        {isHeld ? t('messages.voice.slide') : status}
      </Text>
      {!isHeld && (
        <IconButton icon="delete" label={t('messages.voice.discard')} onPress={recorder.discard} />
      )}
    </View>
  );
}
