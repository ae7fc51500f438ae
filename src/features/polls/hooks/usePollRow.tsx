import { useTranslation } from 'react-i18next';

import { useOpenCards, useShowMessage } from '@features/answers';
import { responseOf, useChatTitle } from '@features/messages';
import { IconBadge } from '@shared/components/IconBadge';
import { useSession } from '@shared/session/useSession';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

/** The newest poll that waits for the member's vote. */
export function usePollRow(): TodayRow | null {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const show = useShowMessage();
  const poll = useOpenCards('poll').find(message => !responseOf(message, memberId).choices);
  const chatTitle = useChatTitle(poll?.conversation_id);
  if (!poll) return null;

  return {
    id: 'poll',
    leading: <IconBadge icon="poll" color="blue" />,
    title: poll.card.question,
    subtitle: chatTitle,
    onPress: () => show(poll),
    button: <TodayButton label={t('cards.poll.vote')} onPress={() => show(poll)} />,
  };
}
