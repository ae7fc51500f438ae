import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';

/** Says how old the quotes are, for as long as newer ones have been asked for and have not come. */
export function QuoteAge({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { isError, isFetching, dataUpdatedAt } = query;
  if (!isError && !isFetching) return null;

  const time = dates.timeOrDay(new Date(dataUpdatedAt));

  return (
    <View role="alert" className="flex-row items-center gap-3">
      <Text variant="detail" color="accent" className="flex-1">
        {t(isFetching ? 'rides.refreshing' : 'rides.notRefreshed', { time })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('common.retry')}
        isBusy={isFetching}
        onPress={() => void query.refetch()}
      />
    </View>
  );
}
