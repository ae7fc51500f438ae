import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useChatTitle } from '@features/messages';
import { IconBadge } from '@shared/components/IconBadge';
import { useAppNavigation } from '@shared/navigation/routes';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { useOwnBalances, useStandingText } from './useOwnBalances';

/** The member's largest debt or, with none, the most that they are owed. */
export function useMoneyRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const standingText = useStandingText();
  const [balance, ...others] = sortBy(useOwnBalances(), [
    ({ paise }) => Math.sign(paise),
    ({ paise }) => -Math.abs(paise),
  ]);
  const chat = useChatTitle(balance?.conversation_id);
  if (!balance) return null;

  const open = (): void =>
    navigation.navigate('Balances', { conversationId: balance.conversation_id });

  return {
    id: 'money',
    leading: <IconBadge icon="receipt-long" color="success" />,
    title: standingText(balance.paise),
    subtitle: others.length > 0 ? t('bills.andMore', { chat, count: others.length }) : chat,
    onPress: open,
    button: <TodayButton label={t('bills.settle')} onPress={open} />,
  };
}
