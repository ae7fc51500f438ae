import { useQuery } from '@tanstack/react-query';
import type { OwnBalance } from '@tapri/contract';
import { partition, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';
import { formatPaise } from '@shared/utils/money';

import { billService } from '../services/billService';
import { standingOf } from '../store/amounts';
import { OWN_BALANCES_KEY } from '../store/keys';

export function useOwnBalances(): OwnBalance[] {
  const { api } = useSession();
  const { data = [] } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: OWN_BALANCES_KEY,
    queryFn: () => billService.ownBalances(api),
  });

  return data;
}

/** Returns the function that words the member's own balance: "You owe ₹1,350". */
export function useStandingText(): (paise: number) => string {
  const { t } = useTranslation();

  return paise =>
    t(`bills.standing.${standingOf(paise)}`, { amount: formatPaise(Math.abs(paise)) });
}

/** Undefined where the member is square. */
export function useStandingIn(chatId: string): string | undefined {
  const standingText = useStandingText();
  const balance = useOwnBalances().find(({ conversation_id }) => conversation_id === chatId);

  return balance && standingText(balance.paise);
}

/** Over all chats: "You owe ₹1,350 · You get ₹200". It is empty where the member is square. */
export function useOverallStanding(): string {
  const standingText = useStandingText();

  return partition(useOwnBalances(), ({ paise }) => paise < 0)
    .filter(balances => balances.length > 0)
    .map(balances => standingText(sumBy(balances, ({ paise }) => paise)))
    .join(' · ');
}
