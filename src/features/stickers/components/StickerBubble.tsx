import type { Sticker } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { LocalPreview } from '@features/media';
import type { CardProps } from '@shared/cards/cardKind';
import { RemoteImage } from '@shared/components/RemoteImage';
import { Text } from '@shared/components/Text';

import { useOwnStickers } from '../hooks/useOwnStickers';
import { DRAWINGS, nameOf } from '../store/drawings';

export function StickerBubble({ card, message, unsent }: CardProps<Sticker>): ReactNode {
  const { t } = useTranslation();
  const picture = message?.attachment ?? unsent?.forwarded;

  return (
    <View
      accessible
      role="img"
      aria-label={nameOf(card, t)}
      className="h-32 w-32 items-center justify-center overflow-hidden rounded-card"
    >
      {card.emoji !== undefined && <Drawing emoji={card.emoji} />}
      {picture && <RemoteImage url={picture.url} fit="contain" />}
      {unsent?.file && <LocalPreview file={unsent.file} fit="contain" />}
      {unsent?.attachmentId && <SentBefore attachmentId={unsent.attachmentId} />}
    </View>
  );
}

/** It fills its parent. One that only a newer app has a drawing of shows as its emoji. */
export function Drawing({ emoji }: { emoji: string }): ReactNode {
  const source = DRAWINGS[emoji];
  if (!source) return <Text variant="hero">{emoji}</Text>;

  return <Image aria-hidden source={source} style={{ width: '100%', height: '100%' }} />;
}

function SentBefore({ attachmentId }: { attachmentId: string }): ReactNode {
  const picture = useOwnStickers().find(({ id }) => id === attachmentId);

  return picture && <RemoteImage url={picture.url} fit="contain" />;
}
