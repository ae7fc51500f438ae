import type { PriceResult } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { TapArea } from '@shared/components/TapArea';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { formatRupees } from '@shared/utils/money';

import { describeAge } from '../age';

interface Props {
  offer: PriceResult;
  /** Zero unless this offer is the cheapest. */
  saving: number;
}

export function OfferRow({ offer, saving }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();

  return (
    <TapArea
      role="link"
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-raised"
      onPress={() => void links.open(offer.url).catch(toast.showError)}
    >
      <View className="max-w-[50%]">
        <Text variant="strong">{offer.store}</Text>
        {offer.colour !== undefined && <Text variant="caption">{offer.colour}</Text>}
        <Text variant="caption" color="secondary">
          {describeAge(t, offer.checked_at)}
        </Text>
      </View>

      <View className="flex-1 flex-row flex-wrap-reverse items-center justify-end gap-x-2">
        {saving > 0 && (
          <View className="rounded-full bg-raised px-2 py-1">
            <Text variant="caption" color="success">
              {t('prices.less', { amount: formatRupees(saving) })}
            </Text>
          </View>
        )}
        <Text variant="strong" color={saving > 0 ? 'success' : 'text'}>
          {formatRupees(offer.price_inr)}
        </Text>
      </View>

      <Icon name="open-in-new" size={20} color="secondary" />
    </TapArea>
  );
}
