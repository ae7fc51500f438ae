import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';

export function Unavailable(): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="visibility-off"
      title={t('posts.unavailable')}
      hint={t('posts.unavailableHint')}
    />
  );
}
