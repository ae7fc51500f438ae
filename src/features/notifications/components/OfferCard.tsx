import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import type { IconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';

interface Props {
  icon: IconName;
  title: string;
  reason: string;
  action: { label: string; onPress: () => void };
  onRefuse?: () => void;
}

export function OfferCard({ icon, title, reason, action, onRefuse }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconBadge icon={icon} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" color="secondary">
            {reason}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-1">
        {onRefuse && (
          <Button variant="quiet" label={t('notifications.notNow')} onPress={onRefuse} />
        )}
        <Button {...action} />
      </View>
    </Card>
  );
}
