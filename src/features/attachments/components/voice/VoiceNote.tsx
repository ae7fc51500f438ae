import type { Attachment } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '@features/media';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useProvided } from '@shared/hooks/useProvided';

import { PlaybackContext } from './VoicePlayback';
import { Waveform, WAVEFORM_WIDTH } from './Waveform';

const STEP_SECONDS = 5;

interface Props {
  file: Attachment;
  bars: number[];
  onLongPress?: () => void;
}

export function VoiceNote({ file, bars, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const playback = useProvided(PlaybackContext);
  const loaded = useStore(playback, state => (state.note?.id === file.id ? state : null));
  const touchedShare = useRef(0);
  const { toggle, seek, changeSpeed } = playback.getState();
  const length = file.duration_s ?? 0;
  const seconds = loaded?.seconds ?? 0;
  const seekTo = (target: number): void => seek(file, clamp(target, 0, length));

  return (
    <View className="-mb-1 flex-row items-center gap-2 pl-1 pt-1">
      <IconButton
        variant="primary"
        icon={loaded?.isPlaying ? 'pause' : 'play-arrow'}
        label={t(loaded?.isPlaying ? 'messages.voice.pause' : 'messages.voice.play')}
        onPress={() => toggle(file)}
        onLongPress={onLongPress}
      />
      <Pressable
        role="slider"
        aria-label={t('messages.voice.position')}
        aria-valuetext={formatDuration(seconds)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(seconds + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS))
        }
        onPressIn={({ nativeEvent }) =>
          (touchedShare.current = nativeEvent.locationX / WAVEFORM_WIDTH)
        }
        onPress={() => seekTo(touchedShare.current * length)}
        onLongPress={onLongPress}
      >
        <Waveform bars={bars} played={seconds / length} />
      </Pressable>
      {loaded ? (
        <Touchable
          aria-label={t('messages.voice.speedLabel', { speed: loaded.speed })}
          className="h-11 w-11 items-center justify-center rounded-xl bg-ground/40"
          onPress={changeSpeed}
        >
          <Text variant="badge" color="accent" maxFontSizeMultiplier={1.2}>
            {loaded.speed}×
          </Text>
          <Clock seconds={seconds} />
        </Touchable>
      ) : (
        <View className="w-11 items-center">
          <Clock seconds={length} />
        </View>
      )}
    </View>
  );
}

function Clock({ seconds }: { seconds: number }): ReactNode {
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
      {formatDuration(seconds)}
    </Text>
  );
}
