import type { ReactNode } from 'react';

import { useCardKinds } from '@shared/cards/cardKind';
import type { ScreenProps } from '@shared/navigation/routes';

/** The form of whichever kind of card is being made. */
export function NewCardScreen({ route: { params } }: ScreenProps<'NewCard'>): ReactNode {
  const { form } = useCardKinds()[params.kind];

  return form && <form.Screen chatId={params.conversationId} source={params.source} />;
}
