import type { Transfer } from '@tapri/contract';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName, useNameAs } from '@features/messages';
import { Header } from '@shared/components/Header';
import { ListRow } from '@shared/components/ListRow';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';
import type { ScreenProps } from '@shared/navigation/routes';
import { formatPaise } from '@shared/utils/money';

import { AmountRow } from '../components/balances/AmountRow';
import { useAccounts } from '../hooks/useAccounts';
import { STANDING_COLORS, standingOf } from '../store/amounts';

export function EveryonesBalancesScreen({ route }: ScreenProps<'EveryonesBalances'>): ReactNode {
  const chatId = route.params.conversationId;
  const { t } = useTranslation();
  const query = useAccounts(chatId);

  return (
    <Screen>
      <Header title={t('bills.everyone')} />

      <QueryView query={query} skeleton="rows">
        {({ items, transfers }) => (
          <ScrollBody>
            <RowGroup>
              {orderBy(items, ['paise'], ['desc']).map(({ profile_id, paise }) => (
                <AmountRow
                  key={profile_id}
                  chatId={chatId}
                  profileId={profile_id}
                  amount={t(`bills.theirs.${standingOf(paise)}`, {
                    amount: formatPaise(Math.abs(paise)),
                  })}
                  color={STANDING_COLORS[standingOf(paise)]}
                />
              ))}
            </RowGroup>
            {transfers.length > 0 && (
              <Section title={t('bills.steps', { count: transfers.length })}>
                <RowGroup>
                  {transfers.map(transfer => (
                    <TransferRow key={transfer.from + transfer.to} chatId={chatId} {...transfer} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function TransferRow({ chatId, from, to, paise }: Transfer & { chatId: string }): ReactNode {
  const { t } = useTranslation();
  const payer = useMemberName(chatId, from);
  const subject = useNameAs('subject', chatId, to);

  return (
    <ListRow
      title={payer}
      subtitle={t('bills.toSomeone', { subject })}
      trailing={<Text variant="strong">{formatPaise(paise)}</Text>}
    />
  );
}
