import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useErrorText } from '../i18n/useErrorText';
import { codeOf } from '../services/apiError';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** It scrolls where it is short of room, so that Retry can always be reached. */
export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOffline = codeOf(error) === 'offline';

  if (codeOf(error) === 'not_found')
    return (
      <EmptyState icon="visibility-off" title={t('common.gone')} hint={t('common.goneHint')} />
    );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
      <EmptyState
        isFailure
        icon={isOffline ? 'cloud-off' : 'error-outline'}
        title={isOffline ? errorText(error) : t('common.failed')}
        hint={isOffline ? t('common.offlineHint') : errorText(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}
