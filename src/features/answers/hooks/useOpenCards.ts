import { useQuery } from '@tanstack/react-query';
import type { Card, Message } from '@tapri/contract';

import { useAppNavigation } from '@shared/navigation/routes';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { isClosing } from '../store/kinds';
import { entriesChanging, openCardsQuery, stillOpen, type WithCard } from '../store/openCards';

/** Plans come soonest first, and polls newest first. */
export function useOpenCards<Kind extends Card['kind']>(kind: Kind): WithCard<Kind>[] {
  const { api, memberId } = useSession();
  const { data = [] } = useQuery(openCardsQuery(api));
  const entries = useWaiting(all => entriesChanging(data, all, memberId));

  return stillOpen(kind, data, entries, memberId);
}

export function useIsClosed(message: Message | undefined): boolean {
  return useWaiting(entries => isClosing(entries, message?.id)) || message?.closed === true;
}

export function useShowMessage(): (message: Message) => void {
  const navigation = useAppNavigation();

  return ({ id, conversation_id }) =>
    navigation.navigate(
      'Conversation',
      { conversationId: conversation_id, messageId: id },
      { pop: true },
    );
}
