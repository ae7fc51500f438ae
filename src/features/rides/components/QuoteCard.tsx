import type { RideQuote } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

import { fareRangeOf } from '../fares';

interface Props {
  quote: RideQuote;
  isLowest: boolean;
  onPress: () => void;
}

export function QuoteCard({ quote, isLowest, onPress }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      role="link"
      className={clsx(
        'flex-row items-center gap-3 rounded-card border bg-surface p-3',
        isLowest ? 'border-accent' : 'border-surface',
      )}
      onPress={onPress}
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
        {quote.report_count !== undefined && (
          <Text variant="caption" color="success" className="pt-0.5">
            {t('rides.reported', { count: quote.report_count })}
          </Text>
        )}
        {quote.android_package !== null && (
          <Text variant="caption" color="secondary" className="pt-0.5">
            {t('rides.enterTrip')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
