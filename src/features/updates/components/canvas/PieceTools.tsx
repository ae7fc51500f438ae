import { MAX_PIECE_LENGTH, PIECE_LOOKS, PIECE_SIZES, type Piece } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Input } from '@shared/components/Input';

import { HEIGHTS, nextOf } from '../../store/choices';

const SIZE_STEP = 1.25;

interface Props {
  piece: Piece;
  onChange: (changes: Partial<Piece>) => void;
  onRemove: () => void;
  onDone: () => void;
}

/** Edits the selected piece, which follows on the canvas. */
export function PieceTools({ piece, onChange, onRemove, onDone }: Props): ReactNode {
  const { t } = useTranslation();

  function resize(by: number): void {
    onChange({ size: clamp(piece.size * by, PIECE_SIZES.least, PIECE_SIZES.most) });
  }

  const tools = [
    {
      name: 'look',
      icon: 'format-color-fill',
      onPress: () => onChange({ look: nextOf(PIECE_LOOKS, piece.look) }),
    },
    { name: 'smaller', icon: 'text-decrease', onPress: () => resize(1 / SIZE_STEP) },
    { name: 'larger', icon: 'text-increase', onPress: () => resize(SIZE_STEP) },
    { name: 'move', icon: 'open-with', onPress: () => onChange({ y: nextOf(HEIGHTS, piece.y) }) },
  ] as const;

  return (
    <>
      <View className="flex-row justify-center gap-3">
        {tools.map(({ name, ...tool }) => (
          <IconButton
            key={name}
            {...tool}
            isRepeatable
            variant="tonal"
            label={t(`updates.editor.${name}`)}
          />
        ))}
        <IconButton
          icon="delete"
          variant="tonal"
          label={t('updates.editor.remove')}
          onPress={onRemove}
        />
      </View>

      <View className="flex-row items-end gap-2 rounded-[26px] bg-raised p-1 pl-5">
        <Input
          multiline
          autoFocus={piece.text === ''}
          maxLength={MAX_PIECE_LENGTH}
          aria-label={t('updates.editor.words')}
          placeholder={t('updates.editor.words')}
          value={piece.text}
          onChangeText={text => onChange({ text })}
          className="max-h-24"
        />
        <IconButton
          icon="check"
          variant="primary"
          label={t('updates.editor.done')}
          onPress={onDone}
        />
      </View>
    </>
  );
}
