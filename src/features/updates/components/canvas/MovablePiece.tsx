import type { Piece } from '@tapri/contract';
import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, Pressable, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PieceText } from './PieceText';
import type { StageSize } from './Stage';

// A piece's centre stays clear of the viewer's header and reply box.
const REACH = { left: 0.08, right: 0.92, top: 0.16, bottom: 0.78 };
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

interface Props {
  piece: Piece;
  stage: StageSize;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (to: Pick<Piece, 'x' | 'y'>) => void;
}

export function MovablePiece({ piece, stage, isSelected, onSelect, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const { x, y } = piece;
  const { width, height } = stage;
  const centre = useSharedValue({ x, y });

  useEffect(() => centre.set({ x, y }), [centre, x, y]);

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: (centre.get().x - 0.5) * width },
      { translateY: (centre.get().y - 0.5) * height },
    ],
  }));

  const drag = usePanGesture({
    onUpdate: event => {
      'worklet';
      centre.set({
        x: clamp(x + event.translationX / width, REACH.left, REACH.right),
        y: clamp(y + event.translationY / height, REACH.top, REACH.bottom),
      });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onMove, centre.get());
    },
  });

  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, CENTRED, placed]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <Pressable role="button" onPress={onSelect}>
            <View
              className={clsx(
                'rounded-card border border-dashed p-1',
                isSelected ? 'border-text' : 'border-transparent',
              )}
            >
              <PieceText
                piece={{ ...piece, text: piece.text || t('updates.editor.words') }}
                stage={stage}
              />
            </View>
          </Pressable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
