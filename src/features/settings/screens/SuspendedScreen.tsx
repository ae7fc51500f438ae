import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Suspension } from '@features/moderation';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

import { AccountRows } from '../components/AccountRows';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollBody>
        <Text role="heading" variant="display" className="pt-4">
          {t('settings.suspended.title')}
        </Text>
        <Text color="secondary">{t('settings.suspended.hint')}</Text>
        <Suspension />
        <AccountRows />
      </ScrollBody>
    </Screen>
  );
}
