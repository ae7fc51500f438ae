import { totalOf, type LedgerEntry } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameAs } from '@features/messages';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { formatPaise } from '@shared/utils/money';

import { AmountRow } from './AmountRow';

export function EntryDetails({ chatId, entry }: { chatId: string; entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const payer = useNameAs('actor', chatId, entry.payer_id);
  const author = useNameAs('actor', chatId, entry.author_id);

  return (
    <>
      <Text color="secondary" className="px-4 pb-2">
        {t('bills.paid', { actor: payer, amount: formatPaise(totalOf(entry.shares)) })}
      </Text>
      {entry.shares.map(({ profile_id, paise }) => (
        <AmountRow
          key={profile_id}
          chatId={chatId}
          profileId={profile_id}
          amount={formatPaise(paise)}
        />
      ))}
      <Text variant="caption" color="secondary" className="px-4 py-2">
        {t('bills.addedBy', { actor: author, date: dates.date(entry.created_at) })}
      </Text>
    </>
  );
}
