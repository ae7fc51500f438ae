import { debtOf, type Message, type Split } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { responseOf, useMemberName, useRespond } from '@features/messages';
import { BubbleButton } from '@shared/components/BubbleCard';
import { Button } from '@shared/components/Button';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

import { formatPaise, upiLinkFor } from '../store/splits';

interface Props {
  message: Message;
  split: Split;
  onLongPress?: () => void;
}

/** What the member can do about their own share, if they owe one. */
export function PayButtons({ message, split, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { links, clipboard } = useDevice();
  const toast = useToast();
  const respond = useRespond(message);
  const payeeName = useMemberName(message.conversation_id, message.sender_id);
  const debt = debtOf(message, memberId);
  const { paid } = responseOf(message, memberId);

  function pay(paise: number): void {
    links.open(upiLinkFor(split, payeeName, paise)).catch(() => {
      clipboard.copy(split.upi_id);
      toast.show(t('cards.split.noUpiApp'));
    });
  }

  if (!debt) return null;

  return (
    <>
      {!paid && (
        <Button
          label={t('cards.split.pay', { amount: formatPaise(debt.paise) })}
          onPress={() => pay(debt.paise)}
          onLongPress={onLongPress}
        />
      )}
      <BubbleButton
        label={t(paid ? 'cards.split.markUnpaid' : 'cards.split.markPaid')}
        onPress={() => respond({ paid: !paid })}
        onLongPress={onLongPress}
      />
    </>
  );
}
