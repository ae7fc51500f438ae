import type { Payment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameAs } from '@features/messages';
import type { CardProps } from '@shared/cards/cardKind';
import { BubbleCard } from '@shared/components/BubbleCard';
import { formatPaise } from '@shared/utils/money';

import { useEntrySheet } from '../../hooks/useEntrySheet';
import { ledgerEntryOf } from '../../store/ledger';

export function PaymentCard({ chatId, card, message, onLongPress }: CardProps<Payment>): ReactNode {
  const { t } = useTranslation();
  const actor = useNameAs('actor', chatId, card.from);
  const subject = useNameAs('subject', chatId, card.to);
  const { isCancelled, open } = useEntrySheet(
    chatId,
    message && ledgerEntryOf(message),
    message?.closed === true,
  );

  return (
    <BubbleCard
      icon={isCancelled ? 'undo' : 'task-alt'}
      color={isCancelled ? 'secondary' : 'success'}
      title={t('bills.paymentOf', { amount: formatPaise(card.paise) })}
      detail={isCancelled ? t('bills.cancel.payment.done') : t('bills.paidTo', { actor, subject })}
      onPress={message && open}
      onLongPress={onLongPress}
    />
  );
}
