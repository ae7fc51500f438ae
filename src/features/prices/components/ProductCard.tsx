import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@shared/components/IconBadge';
import { IconButton } from '@shared/components/IconButton';
import { RowGroup } from '@shared/components/RowGroup';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';
import { tintFor } from '@shared/theme/tints';

import { iconFor } from '../productIcons';
import { toCard, type Product } from '../products';
import { OfferRow } from './OfferRow';

export function ProductCard({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [cheapest] = product.offers;

  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 pb-2 pl-4 pr-1 pt-3">
        <IconBadge icon={iconFor(product.title)} color={tintFor(product.id)} size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="strong" numberOfLines={3}>
            {product.title}
          </Text>
          <Text variant="caption" color="secondary">
            {t('prices.stores', { count: product.offers.length })}
          </Text>
        </View>
        {cheapest && (
          <IconButton
            icon="send"
            label={t('prices.card.send', { title: product.title })}
            onPress={() => navigation.navigate('Share', { card: toCard(cheapest) })}
          />
        )}
      </View>

      {product.offers.map(offer => (
        <OfferRow
          key={offer.store}
          offer={offer}
          saving={offer.price_inr === product.lowestPrice ? product.saving : 0}
        />
      ))}
    </RowGroup>
  );
}
