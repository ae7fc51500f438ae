import type { Accounts, Transfer } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar, memberOf, SEND, useChatState, useMemberName } from '@features/messages';
import { Button } from '@shared/components/Button';
import { ListRow } from '@shared/components/ListRow';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';
import { formatPaise } from '@shared/utils/money';

interface Props {
  chatId: string;
  accounts: Accounts;
  transfer: Transfer;
}

/** A transfer that the member is to make, or to receive. */
export function OwnTransferRow(props: Props): ReactNode {
  const { chatId, accounts, transfer } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPayer = transfer.from === useSession().memberId;
  const otherId = isPayer ? transfer.to : transfer.from;
  const name = useMemberName(chatId, otherId);
  const settle = (): void => navigation.navigate('Settle', { conversationId: chatId, ...transfer });

  return (
    <ListRow
      title={t(isPayer ? 'bills.to' : 'bills.from', { name, amount: formatPaise(transfer.paise) })}
      titleLines={2}
      subtitle={isPayer ? (accounts.upi_ids[otherId] ?? t('bills.noUpiId')) : t('bills.gotCash')}
      leading={<MemberAvatar chatId={chatId} profileId={otherId} />}
      actions={
        isPayer ? (
          <Button size="small" label={t('bills.pay')} onPress={settle} />
        ) : (
          <RemindButton {...props} />
        )
      }
      onPress={settle}
    />
  );
}

function RemindButton({ chatId, accounts, transfer: { from, paise } }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const isHere = useChatState(({ chats }) => memberOf(chats[chatId], from) !== undefined);
  const wasReminded = accounts.reminded_ids.includes(from);

  function remind(): void {
    outbox.add(SEND, { chatId, content: { card: { kind: 'reminder', profile_id: from, paise } } });
  }

  return (
    isHere && (
      <Button
        size="small"
        variant="secondary"
        label={t(wasReminded ? 'bills.reminded' : 'bills.remind')}
        disabled={wasReminded}
        onPress={remind}
      />
    )
  );
}
