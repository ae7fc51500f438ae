import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenCardRow, useOpenCards } from '@features/answers';

import { useTurnout } from '../hooks/useTurnout';

const MOST_ROWS = 3;

export function OpenPollRows({ chatId }: { chatId: string }): ReactNode {
  return useOpenCards('poll')
    .filter(message => message.conversation_id === chatId)
    .slice(0, MOST_ROWS)
    .map(message => <OpenPollRow key={message.id} message={message} />);
}

function OpenPollRow({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const turnout = useTurnout(message.conversation_id, message);

  return <OpenCardRow message={message} subtitle={t('cards.poll.turnout', turnout)} />;
}
