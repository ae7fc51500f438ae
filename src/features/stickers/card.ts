import type { Sticker } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { StickerBubble } from './components/StickerBubble';
import { StickerTray } from './components/StickerTray';
import { stickersEn } from './locales/en';
import { stickersHi } from './locales/hi';
import { nameOf } from './store/drawings';

export const stickerCard: CardKind<Sticker, typeof stickersEn> = {
  words: { en: stickersEn, hi: stickersHi },
  Bubble: StickerBubble,
  isBare: true,
  summarise: (card, t) => ({ text: nameOf(card, t), icon: 'emoji-emotions' }),
  tray: { icon: 'emoji-emotions', label: t => t('cards.sticker.tray'), Tray: StickerTray },
};
