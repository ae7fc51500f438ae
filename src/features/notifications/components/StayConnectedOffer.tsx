import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';

import { useStayConnected } from '../hooks/usePreferences';

/** Asks once after sign-in. */
export function StayConnectedOffer(): ReactNode {
  const { t } = useTranslation();
  const { isOn, choose } = useStayConnected();

  return (
    <Sheet
      isOpen={isOn === null}
      title={t('notifications.offer.title')}
      onClose={() => choose(false)}
    >
      <View className="gap-3 px-4">
        <Text color="secondary" className="pb-2">
          {t('notifications.offer.message')}
        </Text>
        <Button
          size="large"
          label={t('notifications.stayConnected.title')}
          onPress={() => choose(true)}
        />
        <Button
          size="large"
          variant="secondary"
          label={t('notifications.offer.refuse')}
          onPress={() => choose(false)}
        />
      </View>
    </Sheet>
  );
}
