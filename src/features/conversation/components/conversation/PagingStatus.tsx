import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@shared/components/Button';
import { colors } from '@shared/theme/tokens';

import type { Paging } from '../../hooks/conversation/useHistoryPaging';

/** Keeps its height when it is empty, so that the last page does not shift the list. */
export function PagingStatus({ hasMore, hasFailed, load }: Paging): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="min-h-14 items-center justify-center">
      {hasFailed && <Button variant="quiet" label={t('conversation.pageFailed')} onPress={load} />}
      {hasMore && !hasFailed && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.secondary} />
      )}
    </View>
  );
}
