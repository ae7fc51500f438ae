import type { Canvas } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PieceText } from './PieceText';
import { Stage } from './Stage';

/** The words and emoji of an Update that is being watched. Taps go through them. */
export function Pieces({ canvas }: { canvas: Canvas }): ReactNode {
  return (
    <Stage>
      {stage =>
        canvas.pieces.map((piece, index) => (
          <View
            key={index}
            pointerEvents="none"
            className="absolute items-center justify-center"
            style={{
              ...stage,
              left: (piece.x - 0.5) * stage.width,
              top: (piece.y - 0.5) * stage.height,
            }}
          >
            <PieceText piece={piece} stage={stage} />
          </View>
        ))
      }
    </Stage>
  );
}
