import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import type { VoiceRecorder } from '@features/media';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { useTapGuard } from '@shared/hooks/useTapGuard';

const LONGEST_TAP_MS = 350;
const CANCEL_DISTANCE = 96;

interface Props {
  recorder: VoiceRecorder;
  isHeld: boolean;
  onHeldChange: (isHeld: boolean) => void;
}

/** Hold to record, slide left to cancel, and lift to send. After a tap it records by itself. */
export function RecordButton({ recorder, isHeld, onHeldChange }: Props): ReactNode {
  const { t } = useTranslation();
  const tapGuard = useTapGuard();
  const touchedDown = useRef({ x: 0, at: 0 });
  const hasNote = recorder.phase !== 'idle';

  function hold({ nativeEvent }: GestureResponderEvent): void {
    if (!tapGuard.admits(nativeEvent)) return;

    touchedDown.current = { x: nativeEvent.pageX, at: nativeEvent.timestamp };
    onHeldChange(true);
    recorder.start();
  }

  function slide({ nativeEvent }: GestureResponderEvent): void {
    if (hasNote && touchedDown.current.x - nativeEvent.pageX >= CANCEL_DISTANCE) recorder.discard();
  }

  function lift({ nativeEvent }: GestureResponderEvent): void {
    onHeldChange(false);
    if (hasNote && nativeEvent.timestamp - touchedDown.current.at > LONGEST_TAP_MS) recorder.send();
  }

  if (hasNote && !isHeld) {
    return (
      <IconButton
        icon="send"
        label={t('messages.voice.send')}
        variant="primary"
        size="large"
        onPress={recorder.send}
      />
    );
  }

  // Pressable cannot tell a lifted thumb from a touch that the system took away, which must not send.
  return (
    <View
      accessible
      role="button"
      aria-label={t('messages.voice.record')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={recorder.start}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={hold}
      onResponderMove={slide}
      onResponderRelease={lift}
      onResponderTerminate={() => onHeldChange(false)}
      className={clsx(
        'h-[52px] w-[52px] items-center justify-center rounded-full',
        hasNote ? 'bg-danger' : 'bg-accent',
      )}
    >
      <Icon name="mic" color="on-accent" />
    </View>
  );
}
