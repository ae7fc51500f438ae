import type { Card, Message } from '@tapri/contract';
import type { ReactNode } from 'react';

import { SharedPrice } from '@features/prices';
import { SharedRide } from '@features/rides';

import { SplitCard } from './SplitCard';

interface Props {
  chatId: string;
  card: Card;
  /** Missing while the card is in the outbox. */
  message?: Message;
  onLongPress?: () => void;
}

export function MessageCard({ chatId, card, message, onLongPress }: Props): ReactNode {
  if (card.kind === 'ride') return <SharedRide card={card} onLongPress={onLongPress} />;
  if (card.kind === 'price') return <SharedPrice card={card} onLongPress={onLongPress} />;

  return <SplitCard chatId={chatId} split={card} message={message} onLongPress={onLongPress} />;
}
