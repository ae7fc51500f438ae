import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';

import type { Check } from '../hooks/useChecks';

const BADGES = {
  good: { icon: 'check', color: 'success' },
  bad: { icon: 'priority-high', color: 'danger' },
  unknown: { icon: 'question-mark', color: 'accent' },
} as const;

/** Says how one setting stands, and leads to where it is changed. */
export function CheckRow({ name, state }: Check): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { background, permissions } = useDevice();

  function openSetting(): void {
    if (name === 'service') navigation.navigate('NotificationSettings', undefined, { pop: true });
    else void (background ? background.openSetting(name) : permissions.openSettings());
  }

  return (
    <ListRow
      title={t(`notifications.checks.${name}.title`)}
      titleLines={2}
      subtitle={
        <Text variant="detail" color="secondary">
          {name === 'autostart' || state === 'unknown'
            ? t('notifications.checks.autostart.unknown')
            : t(`notifications.checks.${name}.${state}`)}
        </Text>
      }
      leading={<IconBadge {...BADGES[state]} />}
      trailing={<Icon name="chevron-right" color="secondary" />}
      onPress={openSetting}
    />
  );
}
