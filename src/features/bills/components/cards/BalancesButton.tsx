import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BubbleButton } from '@shared/components/BubbleCard';
import { useAppNavigation } from '@shared/navigation/routes';

interface Props {
  chatId: string;
  onLongPress?: () => void;
}

export function BalancesButton({ chatId, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <BubbleButton
      label={t('bills.seeBalances')}
      onPress={() => navigation.navigate('Balances', { conversationId: chatId })}
      onLongPress={onLongPress}
    />
  );
}
