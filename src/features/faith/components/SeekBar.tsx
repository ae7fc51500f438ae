import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { IconButton } from '@shared/components/IconButton';
import { ProgressBar } from '@shared/components/ProgressBar';

const SKIP_SECONDS = 10;
// A drag has to go sideways first, so that the screen still scrolls from here.
const DRAG_START = 6;

interface Props {
  position: number;
  duration: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ position, duration, onSeek }: Props): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [dragged, setDragged] = useState<number | null>(null);

  const share = clamp((dragged ?? position) / duration, 0, 1);
  const secondsAt = (x: number): number => clamp(x / width, 0, 1) * duration;

  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => onSeek(secondsAt(x)) });
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_START, DRAG_START],
    onUpdate: ({ x }) => setDragged(secondsAt(x)),
    onDeactivate: ({ x }) => {
      onSeek(secondsAt(x));
      setDragged(null);
    },
  });
  const gestures = useCompetingGestures(drag, tap);

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        isRepeatable
        icon="replay-10"
        label={t('faith.skipBack')}
        onPress={() => onSeek(position - SKIP_SECONDS)}
      />

      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          className="h-11 flex-1 justify-center"
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <ProgressBar share={share} label={t('faith.played')} />
          <View
            className="absolute -ml-2 h-4 w-4 rounded-full bg-accent"
            style={{ left: share * width }}
          />
        </View>
      </GestureDetector>

      <IconButton
        isRepeatable
        icon="forward-10"
        label={t('faith.skipForward')}
        onPress={() => onSeek(position + SKIP_SECONDS)}
      />
    </View>
  );
}
