import type { Card, CardOf } from '@tapri/contract';
import type { ReactNode } from 'react';

import {
  useCardKinds,
  type CardKind,
  type CardOfKind,
  type CardProps,
} from '@shared/cards/cardKind';

export function MessageCard<Kind extends Card['kind']>(
  props: CardProps<CardOfKind<Kind>>,
): ReactNode {
  const kinds = useCardKinds();
  const { Bubble }: CardKind<CardOf<Kind>> = kinds[props.card.kind];

  return <Bubble {...props} />;
}
