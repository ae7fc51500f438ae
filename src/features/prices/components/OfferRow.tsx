import type { PriceResult } from '@tapri/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { formatRupees } from '@shared/utils/money';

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
    <Pressable
      role="link"
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-raised"
      onPress={() => void links.open(offer.url).catch(toast.showError)}
    >
      <View className="max-w-[50%]">
        <Text variant="strong">{offer.store}</Text>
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
    </Pressable>
  );
}

function describeAge(t: TFunction, checkedAt: string): string {
  const now = new Date();
  const minutes = differenceInMinutes(now, checkedAt);
  const hours = differenceInHours(now, checkedAt);

  if (minutes < 1) return t('prices.checkedJustNow');
  if (hours < 1) return t('prices.checkedMinutesAgo', { count: minutes });
  if (hours < 24) return t('prices.checkedHoursAgo', { count: hours });
  return t('prices.checkedDaysAgo', { count: differenceInCalendarDays(now, checkedAt) });
}
