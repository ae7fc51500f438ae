import type { PriceCard } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BubbleButton, BubbleCard } from '@shared/components/BubbleCard';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';
import { formatRupees } from '@shared/utils/money';

import { describeAge } from '../age';
import { iconFor } from '../productIcons';
import { searchFor } from '../products';

interface Props {
  card: PriceCard;
  onLongPress?: () => void;
}

export function SharedPrice({ card, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const detail = t('prices.card.detail', {
    amount: formatRupees(card.price_inr),
    store: card.store,
  });

  return (
    <BubbleCard icon={iconFor(card.title)} color="blue" title={card.title} detail={detail}>
      <Text variant="caption" color="secondary">
        {describeAge(t, card.checked_at)}
      </Text>
      <BubbleButton
        label={t('prices.card.open')}
        onPress={() => navigation.navigate('Prices', { search: searchFor(card.title) })}
        onLongPress={onLongPress}
      />
    </BubbleCard>
  );
}
