import type { Share, Split } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { responseOf, useMemberName } from '@features/messages';
import type { CardProps } from '@shared/cards/cardKind';
import { BubbleCard } from '@shared/components/BubbleCard';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';

import { formatPaise, formatTotal } from '../store/splits';
import { PayButtons } from './PayButtons';

export function SplitCard({
  chatId,
  card: split,
  message,
  onLongPress,
}: CardProps<Split>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const payeeId = message?.sender_id ?? memberId;
  const detail = t('cards.split.ways', {
    count: split.shares.length,
    amount: formatTotal(split),
  });

  function isPaid({ profile_id }: Share): boolean {
    return profile_id === payeeId || responseOf(message ?? {}, profile_id).paid;
  }

  return (
    <BubbleCard icon="currency-rupee" color="success" title={split.title} detail={detail}>
      {split.shares.map(share => (
        <ShareLine key={share.profile_id} chatId={chatId} share={share} isPaid={isPaid(share)} />
      ))}
      {message && <PayButtons message={message} split={split} onLongPress={onLongPress} />}
      <View>
        <Text variant="badge">{t('cards.split.payTo', { upiId: split.upi_id })}</Text>
        <Text variant="caption" color="secondary">
          {t('cards.split.noMoneyMoved')}
        </Text>
      </View>
    </BubbleCard>
  );
}

interface LineProps {
  chatId: string;
  share: Share;
  isPaid: boolean;
}

function ShareLine({ chatId, share, isPaid }: LineProps): ReactNode {
  const { t } = useTranslation();
  const name = useMemberName(chatId, share.profile_id);

  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon
        name={isPaid ? 'check-circle' : 'schedule'}
        size={18}
        color={isPaid ? 'success' : 'secondary'}
        label={t(isPaid ? 'cards.split.paid' : 'cards.split.unpaid')}
      />
      <Text variant="detail" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text variant="label">{formatPaise(share.paise)}</Text>
    </View>
  );
}
