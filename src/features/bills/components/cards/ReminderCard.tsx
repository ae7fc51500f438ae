import type { PaymentReminder } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameAs } from '@features/messages';
import type { CardProps } from '@shared/cards/cardKind';
import { BubbleCard } from '@shared/components/BubbleCard';
import { useSession } from '@shared/session/useSession';
import { formatPaise } from '@shared/utils/money';

import { BalancesButton } from './BalancesButton';

export function ReminderCard({ chatId, card, onLongPress }: CardProps<PaymentReminder>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const subject = useNameAs('subject', chatId, card.profile_id);

  return (
    <BubbleCard
      icon="notifications-active"
      color="accent"
      title={t('bills.reminderOf', { amount: formatPaise(card.paise) })}
      detail={t('bills.reminderFor', { subject })}
    >
      {card.profile_id === memberId && <BalancesButton chatId={chatId} onLongPress={onLongPress} />}
    </BubbleCard>
  );
}
