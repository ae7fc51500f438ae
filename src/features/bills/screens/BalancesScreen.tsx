import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatScreenFrame, useWhyClosed, type Chat } from '@features/messages';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { PagedListView } from '@shared/components/PagedListView';
import { QueryView } from '@shared/components/QueryView';
import { Text } from '@shared/components/Text';
import { useAppNavigation, type ScreenProps } from '@shared/navigation/routes';

import { LedgerRow } from '../components/balances/LedgerRow';
import { OwnStanding } from '../components/balances/OwnStanding';
import { RefusedCards } from '../components/balances/RefusedCards';
import { useAccounts, useLedger } from '../hooks/useAccounts';

export function BalancesScreen({ route }: ScreenProps<'Balances'>): ReactNode {
  return (
    <ChatScreenFrame chatId={route.params.conversationId}>
      {chat => <Balances chat={chat} />}
    </ChatScreenFrame>
  );
}

function Balances({ chat }: { chat: Chat }): ReactNode {
  const chatId = chat.id;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useAccounts(chatId);
  const ledger = useLedger(chatId);
  const whyClosed = useWhyClosed(chat)?.text;
  const count = ledger.data?.length ?? 0;

  const addBill = {
    label: t('bills.form.start'),
    onPress: () => navigation.navigate('NewCard', { kind: 'split', conversationId: chatId }),
  };

  return (
    <>
      <Header title={t('bills.balances')}>
        {!whyClosed && <IconButton {...addBill} icon="add" variant="primary" className="mr-2" />}
      </Header>

      <QueryView query={query} skeleton="rows">
        {accounts => (
          <PagedListView
            list={ledger}
            ListHeaderComponent={
              <View className="gap-4 px-4 pb-3">
                <OwnStanding chatId={chatId} accounts={accounts} whyClosed={whyClosed} />
                <RefusedCards chatId={chatId} />
                {chat.kind === 'group' && accounts.transfers.length > 0 && (
                  <Button
                    variant="secondary"
                    icon="groups"
                    label={t('bills.everyone')}
                    onPress={() =>
                      navigation.navigate('EveryonesBalances', { conversationId: chatId })
                    }
                  />
                )}
                {count > 0 && (
                  <Text role="heading" variant="overline" color="secondary">
                    {t('bills.history')}
                  </Text>
                )}
              </View>
            }
            renderItem={({ item, index }) => (
              <View
                className={clsx(
                  'mx-4 overflow-hidden bg-surface',
                  index === 0 && 'rounded-t-card pt-1',
                  index === count - 1 && 'rounded-b-card pb-1',
                )}
              >
                <LedgerRow chatId={chatId} entry={item} />
              </View>
            )}
            empty={
              <EmptyState
                icon="receipt-long"
                title={t('bills.empty')}
                hint={t(accounts.bill_count > 0 ? 'bills.earlier' : 'bills.emptyHint')}
                action={whyClosed ? undefined : addBill}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
