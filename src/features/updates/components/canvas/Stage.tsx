import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const SHAPE = 9 / 16;

export interface StageSize {
  width: number;
  height: number;
}

/** The largest frame of 9 by 16 that fits, so that a piece covers the same spot on every phone. */
export function Stage({ children }: { children: (size: StageSize) => ReactNode }): ReactNode {
  const [room, setRoom] = useState<StageSize>(useWindowDimensions());
  const width = Math.min(room.width, room.height * SHAPE);
  const size = { width, height: width / SHAPE };

  return (
    <View
      pointerEvents="box-none"
      onLayout={event => setRoom(event.nativeEvent.layout)}
      className="absolute inset-0 items-center justify-center"
    >
      <View pointerEvents="box-none" className="overflow-hidden" style={size}>
        {children(size)}
      </View>
    </View>
  );
}
