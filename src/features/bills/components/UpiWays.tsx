import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { QrCode } from '@shared/components/QrCode';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

interface Props {
  upiId: string;
  link: string;
  payeeName: string;
  onCopy: () => void;
}

/** UPI apps often refuse an unsigned link to a personal ID, so the code and Copy are always here. */
export function UpiWays({ upiId, link, payeeName, onCopy }: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const toast = useToast();

  function copy(): void {
    clipboard.copy(upiId);
    toast.show(t('bills.paying.copied'));
    onCopy();
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Text selectable variant="strong" className="flex-1">
          {upiId}
        </Text>
        <Button
          size="small"
          variant="secondary"
          icon="content-copy"
          label={t('bills.paying.copy')}
          onPress={copy}
        />
      </View>
      <QrCode value={link} label={t('bills.paying.qr', { name: payeeName })} />
      <Text variant="detail" color="secondary" className="text-center">
        {t('bills.paying.hint')}
      </Text>
    </Card>
  );
}
