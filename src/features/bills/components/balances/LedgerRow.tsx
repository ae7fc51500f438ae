import { totalOf, type LedgerEntry } from '@tapri/contract';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameAs } from '@features/messages';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';
import { formatPaise } from '@shared/utils/money';

import { useEntrySheet } from '../../hooks/useEntrySheet';
import { effectOn } from '../../store/accounts';
import { STANDING_COLORS, standingOf } from '../../store/amounts';

const LOOKS = {
  bill: { icon: 'receipt-long', color: 'violet' },
  payment: { icon: 'task-alt', color: 'success' },
} as const;

export const LedgerRow = memo(function LedgerRow({
  chatId,
  entry,
}: {
  chatId: string;
  entry: LedgerEntry;
}): ReactNode {
  const { t } = useTranslation();
  const actor = useNameAs('actor', chatId, entry.payer_id);
  const isBill = entry.kind === 'bill';
  const subject = useNameAs('subject', chatId, isBill ? undefined : entry.shares[0]?.profile_id);
  const { isCancelled, open } = useEntrySheet(chatId, entry, entry.cancelled_at !== null);
  const isUnsent = useWaiting(entries => entries.some(({ id }) => id === entry.id));
  const effect = effectOn(useSession().memberId, entry);
  const amount = formatPaise(totalOf(entry.shares));

  function describe(): string {
    if (isCancelled) return t(`bills.cancel.${entry.kind}.done`);
    if (isUnsent) return t('bills.waiting');
    return isBill ? t('bills.paid', { actor, amount }) : t('bills.paidTo', { actor, subject });
  }

  return (
    <ListRow
      title={isBill ? (entry.title ?? t('bills.untitled.bill')) : t('bills.paymentOf', { amount })}
      titleColor={isCancelled ? 'secondary' : 'text'}
      subtitle={
        // With no limit on its lines, so that a long name cannot push the amount out.
        <Text variant="detail" color="secondary">
          {describe()}
        </Text>
      }
      leading={<IconBadge {...LOOKS[entry.kind]} />}
      trailing={
        isBill &&
        effect !== 0 && (
          <Text
            variant="strong"
            color={isCancelled ? 'secondary' : STANDING_COLORS[standingOf(effect)]}
            className={clsx(isCancelled && 'line-through')}
          >
            {(effect > 0 ? '+' : '−') + formatPaise(Math.abs(effect))}
          </Text>
        )
      }
      onPress={isUnsent ? undefined : open}
    />
  );
});
