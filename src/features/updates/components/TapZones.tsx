import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View, type PressableProps } from 'react-native';

const HOLD_MS = 200;

interface Props {
  onPrevious: () => void;
  onNext: () => void;
  onHold: (isHeld: boolean) => void;
}

/** Tap the left third to go back and the rest to go on. Hold anywhere to pause. */
export function TapZones({ onPrevious, onNext, onHold }: Props): ReactNode {
  const { t } = useTranslation();

  function zone(label: string, onTap: () => void): PressableProps {
    return {
      role: 'button',
      'aria-label': label,
      delayLongPress: HOLD_MS,
      // A tap beside the keyboard puts it away, and leaves the half-written reply.
      onPress: () => (Keyboard.isVisible() ? Keyboard.dismiss() : onTap()),
      onLongPress: () => onHold(true),
      onPressOut: () => onHold(false),
    };
  }

  return (
    <View className="absolute inset-0 flex-row">
      <Pressable {...zone(t('media.previous'), onPrevious)} className="w-1/3" />
      <Pressable {...zone(t('media.next'), onNext)} className="flex-1" />
    </View>
  );
}
