import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Text } from '@shared/components/Text';

import { useCallEngine } from '../hooks/useCallEngine';

/** A hold ends by itself, but neither system promises to say when, so the member can end it too. */
export function HoldNotice(): ReactNode {
  const { t } = useTranslation();
  const { setSwitches } = useCallEngine();

  return (
    <Card className="flex-row items-center gap-3">
      <Text role="alert" variant="detail" className="flex-1">
        {t('calls.holdReason')}
      </Text>
      <Button label={t('calls.resume')} onPress={() => setSwitches({ isOnHold: false })} />
    </Card>
  );
}
