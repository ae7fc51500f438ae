import type { ReactNode } from 'react';

import { useUnsentSummary, type OutgoingMessage } from '@features/messages';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { EntryFailure } from '@shared/outbox/EntryFailure';
import { useWaiting } from '@shared/outbox/useOutbox';

import { refusedCardsIn } from '../../store/ledger';

export function RefusedCards({ chatId }: { chatId: string }): ReactNode {
  const refused = useWaiting(entries => refusedCardsIn(entries, chatId));

  return refused.map(message => <RefusedCard key={message.id} message={message} />);
}

function RefusedCard({ message }: { message: OutgoingMessage }): ReactNode {
  const { text } = useUnsentSummary(message);

  return (
    <RowGroup>
      <ListRow title={text} leading={<Icon name="error-outline" color="danger" />} />
      <EntryFailure entry={message} />
    </RowGroup>
  );
}
