import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Text } from '@shared/components/Text';

/** Says why a full-screen picture or video is not showing. It is small, to clear the controls. */
export function Hitch({ text, onRetry }: { text: string; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="mx-20 items-center gap-3">
      <Text variant="strong" className="text-center">
        {text}
      </Text>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}
