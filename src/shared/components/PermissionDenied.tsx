import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/useDevice';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What the permission is for. */
  hint: string;
}

export function PermissionDenied(props: Props): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDevice();

  return (
    <EmptyState
      {...props}
      action={{ label: t('common.openSettings'), onPress: () => void permissions.openSettings() }}
    />
  );
}
