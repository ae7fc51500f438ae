import { BACKDROPS, MAX_CANVAS_PIECES, type Canvas, type Piece } from '@tapri/contract';
import { useState } from 'react';

import { HEIGHTS, nextOf } from '../store/choices';

const WORDS_SIZE = 0.08;
const EMOJI_SIZE = 0.2;

/** A piece, with a key that stays its own as others come and go. */
type Placed = Piece & { key: number };

export interface CanvasEditor {
  backdrop: Canvas['backdrop'];
  pieces: Placed[];
  selected: Placed | undefined;
  isFull: boolean;
  changeBackdrop: () => void;
  addWords: () => void;
  addEmoji: (emoji: string) => void;
  /** A piece that is left without words goes. */
  select: (piece: Placed | null) => void;
  change: (piece: Placed, changes: Partial<Piece>) => void;
  remove: (piece: Placed) => void;
}

function pieceAfter(last: Placed | undefined, fields?: Partial<Piece>): Placed {
  const y = nextOf(HEIGHTS, last?.y ?? 0);

  return {
    key: (last?.key ?? 0) + 1,
    text: '',
    x: 0.5,
    y,
    size: WORDS_SIZE,
    look: 'plain',
    ...fields,
  };
}

/** Without a file, it starts with words to type. Over one, words get a plate to be read on. */
export function useCanvasEditor(hasFile: boolean): CanvasEditor {
  const [backdrop, setBackdrop] = useState<Canvas['backdrop']>(BACKDROPS[0]);
  const [pieces, setPieces] = useState(hasFile ? [] : [pieceAfter(undefined)]);
  const [selectedKey, setSelectedKey] = useState(pieces[0]?.key);

  function select(piece: Placed | null): void {
    setPieces(all => all.filter(({ key, text }) => key === piece?.key || text.trim() !== ''));
    setSelectedKey(piece?.key);
  }

  function add(fields: Partial<Piece>): void {
    const piece = pieceAfter(pieces.at(-1), fields);

    setPieces([...pieces, piece]);
    select(piece);
  }

  return {
    backdrop,
    pieces,
    selected: pieces.find(piece => piece.key === selectedKey),
    isFull: pieces.length >= MAX_CANVAS_PIECES,
    changeBackdrop: () => setBackdrop(nextOf(BACKDROPS, backdrop)),
    addWords: () => add({ look: hasFile ? 'dark' : 'plain' }),
    addEmoji: text => add({ text, size: EMOJI_SIZE }),
    select,
    change: ({ key }, changes) =>
      setPieces(all => all.map(piece => (piece.key === key ? { ...piece, ...changes } : piece))),
    remove: ({ key }) => setPieces(all => all.filter(piece => piece.key !== key)),
  };
}
