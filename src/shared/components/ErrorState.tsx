import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../i18n/useErrorText';
import { codeOf } from '../services/apiError';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const retry = { label: t('common.retry'), onPress: onRetry };

  if (codeOf(error) === 'offline') {
    return (
      <EmptyState
        icon="cloud-off"
        title={errorText(error)}
        hint={t('common.offlineHint')}
        action={retry}
      />
    );
  }

  return (
    <EmptyState
      icon="error-outline"
      title={t('common.failed')}
      hint={errorText(error)}
      action={retry}
    />
  );
}
