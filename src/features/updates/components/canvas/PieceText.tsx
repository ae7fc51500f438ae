import type { Piece } from '@tapri/contract';
import type { ReactNode } from 'react';

import { Text } from '@shared/components/Text';
import { colors, type Color } from '@shared/theme/tokens';

import type { StageSize } from './Stage';

const LOOKS: Record<Piece['look'], { color: Color; plate?: Color }> = {
  plain: { color: 'text' },
  dark: { color: 'text', plate: 'ground' },
  light: { color: 'ground', plate: 'text' },
  amber: { color: 'on-accent', plate: 'accent' },
  pink: { color: 'ground', plate: 'pink' },
};

export function PieceText({ piece, stage }: { piece: Piece; stage: StageSize }): ReactNode {
  const { color, plate } = LOOKS[piece.look];
  const fontSize = piece.size * stage.width;

  return (
    <Text
      variant="display"
      color={color}
      allowFontScaling={false}
      className="overflow-hidden text-center"
      style={{
        fontSize,
        lineHeight: fontSize * 1.35,
        maxWidth: stage.width * 0.9,
        paddingHorizontal: fontSize * 0.4,
        paddingVertical: fontSize * 0.1,
        borderRadius: fontSize * 0.4,
        backgroundColor: plate && colors[plate],
      }}
    >
      {piece.text}
    </Text>
  );
}
