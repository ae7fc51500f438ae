import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/components/IconButton';
import { useAppNavigation } from '@shared/navigation/routes';

import { useUnseenActivityCount } from '../hooks/useActivity';

export function ActivityButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unseen = useUnseenActivityCount();

  return (
    <IconButton
      icon="favorite-border"
      variant="tonal"
      label={t('activity.title')}
      count={unseen}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
