import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { useAppNavigation } from '@shared/navigation/routes';

import { useStandingIn } from '../../hooks/useOwnBalances';

export function BalancesRow({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={t('bills.balances')}
      subtitle={useStandingIn(chatId)}
      leading={<Icon name="receipt-long" color="success" />}
      onPress={() => navigation.navigate('Balances', { conversationId: chatId })}
    />
  );
}
