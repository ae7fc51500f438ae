import { amountOf, type Accounts } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChatTitle } from '@features/messages';
import { HeroCard } from '@shared/components/HeroCard';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';

import { useStandingText } from '../../hooks/useOwnBalances';
import { OwnTransferRow } from './OwnTransferRow';
import { UpiIdRow } from './UpiIdRow';

interface Props {
  chatId: string;
  accounts: Accounts;
  /** A payment and a reminder are messages, so a closed chat takes neither. */
  whyClosed: string | undefined;
}

/** What the member owes or is owed, and the transfers that settle it. */
export function OwnStanding({ chatId, accounts, whyClosed }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const chat = useChatTitle(chatId);
  const standingText = useStandingText();
  const paise = amountOf(accounts.items, memberId);
  const upiId = accounts.upi_ids[memberId];
  const transfers = accounts.transfers.filter(({ from, to }) => [from, to].includes(memberId));

  return (
    <>
      <HeroCard gradient="money">
        <View accessible className="gap-1">
          <Text variant="overline" color="secondary">
            {t('bills.kicker', { chat, count: accounts.bill_count })}
          </Text>
          <Text variant="display">{standingText(paise)}</Text>
          <Text variant="detail" color="secondary">
            {whyClosed
              ? t('bills.closed', { why: whyClosed })
              : t('bills.steps', { count: transfers.length })}
          </Text>
        </View>
      </HeroCard>

      {!whyClosed && (paise !== 0 || upiId !== undefined) && (
        <Section title={t('bills.settleUp')}>
          <RowGroup>
            {transfers.map(transfer => (
              <OwnTransferRow
                key={transfer.from + transfer.to}
                chatId={chatId}
                accounts={accounts}
                transfer={transfer}
              />
            ))}
            {paise >= 0 && <UpiIdRow chatId={chatId} upiId={upiId} />}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
