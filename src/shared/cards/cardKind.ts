import type { Attachment, Card, CardOf, Message, NewMessage } from '@tapri/contract';
import type { TFunction } from 'i18next';
import { createContext, type ComponentType } from 'react';

import type { IconName } from '../components/Icon';
import type { LocalFile } from '../device/media';
import { useProvided } from '../hooks/useProvided';

/** Something in a few words, for the chat list or a quote. */
export interface Summary {
  text: string;
  icon?: IconName;
}

export interface CardProps<Shown> {
  chatId: string;
  card: Shown;
  /** Missing while the card is in the outbox. */
  message?: Message;
  /** The file that waits with it in the outbox: one to upload, one sent before, or a forward's. */
  unsent?: { file?: LocalFile; attachmentId?: string | null; forwarded?: Attachment | null };
  onLongPress?: () => void;
}

export interface CardFormProps {
  chatId: string;
  /** The card that the member started from, if they did. */
  source?: Card;
}

export interface TrayProps {
  onSend: (content: Pick<NewMessage, 'card' | 'attachment_id'>, files?: LocalFile[]) => void;
}

type CardWords = {
  /** A notification's line, such as "Sent a ride". */
  sent: string;
};

/** All that the app knows of one kind of card. */
export interface CardKind<Shown, Words extends CardWords = CardWords> {
  /** They are translated as `cards.<kind>`. */
  words: { en: Words; hi: Words };
  Bubble: ComponentType<CardProps<Shown>>;
  /** It has no bubble around it, and draws its message's file itself. */
  isBare?: boolean;
  /** Its rows in a chat's details, which lead to what would otherwise sink in the history. */
  ChatRows?: ComponentType<{ chatId: string }>;
  summarise(card: Shown, t: TFunction): Summary;
  /** What the chat picker says before it sends one. */
  shareNote?(t: TFunction, card: Shown): string;
  /** A ready-made card that the attach menu sends in one tap. */
  shortcut?: {
    icon: IconName;
    label(t: TFunction): string;
    make(t: TFunction, now: number): Shown;
  };
  /** Gives the kind a button in the composer, which opens a tray above it. */
  tray?: { icon: IconName; label(t: TFunction): string; Tray: ComponentType<TrayProps> };
  /** Puts the kind in a chat's attach menu. */
  form?: {
    icon: IconName;
    label(t: TFunction): string;
    /** Puts it in the menu of another card too, if it can start from that one. */
    labelOn?(source: Card, t: TFunction): string | undefined;
    Screen: ComponentType<CardFormProps>;
  };
}

export type CardKinds = { [Kind in Card['kind']]: CardKind<CardOf<Kind>> };

/** A card, typed so that it can be handed to its own kind's functions. */
export type CardOfKind<Kind extends Card['kind']> = CardOf<Kind> & { kind: Kind };

export const CardKindsContext = createContext<CardKinds | null>(null);

export function useCardKinds(): CardKinds {
  return useProvided(CardKindsContext);
}

export function summaryOfCard<Kind extends Card['kind']>(
  kinds: CardKinds,
  card: CardOfKind<Kind>,
  t: TFunction,
): Summary {
  const kind: CardKind<CardOf<Kind>> = kinds[card.kind];

  return kind.summarise(card, t);
}

export function shareNoteOf<Kind extends Card['kind']>(
  kinds: CardKinds,
  card: CardOfKind<Kind>,
  t: TFunction,
): string | undefined {
  const kind: CardKind<CardOf<Kind>> = kinds[card.kind];

  return kind.shareNote?.(t, card);
}
