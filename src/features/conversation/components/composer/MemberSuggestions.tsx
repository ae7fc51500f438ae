import type { ComponentProps, ReactNode } from 'react';

import { useMentionable } from '@features/messages';
import { MentionSuggestions } from '@shared/components/MentionSuggestions';
import { useSession } from '@shared/session/useSession';

interface Props extends Omit<ComponentProps<typeof MentionSuggestions>, 'people'> {
  chatId: string;
}

/** Offers a group's other members while an @ is being typed. */
export function MemberSuggestions({ chatId, ...typing }: Props): ReactNode {
  const { memberId } = useSession();
  const profiles = useMentionable(chatId);

  return <MentionSuggestions people={profiles.filter(({ id }) => id !== memberId)} {...typing} />;
}
