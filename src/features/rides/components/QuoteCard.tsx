import type { RideQuote } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { Touchable } from '@shared/components/Touchable';
import { useDevice } from '@shared/device/useDevice';

import { fareRangeOf } from '../fares';

interface Props {
  quote: RideQuote;
  isLowest: boolean;
}

export function QuoteCard({ quote, isLowest }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  const app = { url: quote.deep_link, android_package: quote.android_package };

  return (
    <Touchable
      role="link"
      className={clsx(
        'flex-row items-center gap-3 rounded-card border bg-surface p-3',
        isLowest ? 'border-accent' : 'border-surface',
      )}
      onPress={() => void links.openApp(app).catch(toast.showError)}
    >
      <Avatar of={{ id: quote.provider, display_name: quote.provider }} size="small" />

      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Text
            variant="strong"
            className="grow basis-20"
          >{`${quote.provider} ${quote.product}`}</Text>
          <Text variant="strong">{fareRangeOf(quote)}</Text>
        </View>
        <View className="flex-row flex-wrap gap-x-2 pt-0.5">
          <Text variant="caption" color="secondary">
            {t('rides.times', { eta: quote.eta_min, trip: quote.trip_min })}
          </Text>
          <View className="ml-auto flex-row gap-2">
            {quote.is_night_rate && (
              <Text variant="caption" color="violet">
                {t('rides.nightRate')}
              </Text>
            )}
            {isLowest && (
              <Text variant="caption" color="accent">
                {t('rides.lowest')}
              </Text>
            )}
          </View>
        </View>
      </View>
    </Touchable>
  );
}
