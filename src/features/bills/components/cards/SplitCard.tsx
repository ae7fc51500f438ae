import { amountOf, totalOf, type Split } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameAs } from '@features/messages';
import type { CardProps } from '@shared/cards/cardKind';
import { BubbleCard } from '@shared/components/BubbleCard';
import { useSession } from '@shared/session/useSession';
import { formatPaise } from '@shared/utils/money';

import { useEntrySheet } from '../../hooks/useEntrySheet';
import { ledgerEntryOf } from '../../store/ledger';
import { BalancesButton } from './BalancesButton';

export function SplitCard({
  chatId,
  card: bill,
  message,
  onLongPress,
}: CardProps<Split>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const actor = useNameAs('actor', chatId, bill.paid_by);
  const { isCancelled, open } = useEntrySheet(
    chatId,
    message && ledgerEntryOf(message),
    message?.closed === true,
  );
  const amount = formatPaise(totalOf(bill.shares));
  const share = amountOf(bill.shares, memberId);

  const lines = [
    share > 0 ? t('bills.yourShare', { amount: formatPaise(share) }) : t('bills.noShare'),
  ];
  if (bill.paid_by) lines.unshift(t('bills.paid', { actor, amount }));

  return (
    <BubbleCard
      icon="receipt-long"
      color={isCancelled ? 'secondary' : 'success'}
      title={`${amount} · ${bill.title}`}
      detail={isCancelled ? t('bills.cancel.bill.done') : lines.join('\n')}
      onPress={message && open}
      onLongPress={onLongPress}
    >
      {!isCancelled && <BalancesButton chatId={chatId} onLongPress={onLongPress} />}
    </BubbleCard>
  );
}
