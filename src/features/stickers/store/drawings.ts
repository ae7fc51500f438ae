import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import cricket from '@lobehub/fluent-emoji-3d/assets/1f3cf.webp';
import eyes from '@lobehub/fluent-emoji-3d/assets/1f440.webp';
import thumbsUp from '@lobehub/fluent-emoji-3d/assets/1f44d.webp';
import skull from '@lobehub/fluent-emoji-3d/assets/1f480.webp';
import books from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import laughing from '@lobehub/fluent-emoji-3d/assets/1f602.webp';
import smitten from '@lobehub/fluent-emoji-3d/assets/1f60d.webp';
import cool from '@lobehub/fluent-emoji-3d/assets/1f60e.webp';
import angry from '@lobehub/fluent-emoji-3d/assets/1f621.webp';
import crying from '@lobehub/fluent-emoji-3d/assets/1f62d.webp';
import sleeping from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import eyeRoll from '@lobehub/fluent-emoji-3d/assets/1f644.webp';
import foldedHands from '@lobehub/fluent-emoji-3d/assets/1f64f.webp';
import autoRickshaw from '@lobehub/fluent-emoji-3d/assets/1f6fa.webp';
import thinking from '@lobehub/fluent-emoji-3d/assets/1f914.webp';
import mindBlown from '@lobehub/fluent-emoji-3d/assets/1f92f.webp';
import partying from '@lobehub/fluent-emoji-3d/assets/1f973.webp';
import pleading from '@lobehub/fluent-emoji-3d/assets/1f97a.webp';
import diya from '@lobehub/fluent-emoji-3d/assets/1fa94.webp';
import chai from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import type { Sticker } from '@tapri/contract';
import type { TFunction } from 'i18next';

/** The app's own stickers. They ship with it, so sending one costs no download. */
export const DRAWINGS: Record<string, number> = {
  '☕': chai,
  '😂': laughing,
  '😍': smitten,
  '🥳': partying,
  '😎': cool,
  '😭': crying,
  '🥺': pleading,
  '😴': sleeping,
  '🤯': mindBlown,
  '🤔': thinking,
  '🙄': eyeRoll,
  '😡': angry,
  '💀': skull,
  '👀': eyes,
  '🙏': foldedHands,
  '👍': thumbsUp,
  '❤️': heart,
  '🔥': fire,
  '🎂': cake,
  '🍜': noodles,
  '🏏': cricket,
  '📚': books,
  '🛺': autoRickshaw,
  '🪔': diya,
};

export function nameOf({ emoji = '' }: Sticker, t: TFunction): string {
  return t('cards.sticker.name', { emoji }).trim();
}
