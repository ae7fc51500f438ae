import type { MiniApp } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@shared/components/Card';
import { Icon, isIconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';
import { tintFor } from '@shared/theme/tints';

export function MiniAppCard({ app }: { app: MiniApp }): ReactNode {
  const navigation = useAppNavigation();
  const { id, title, url, icon, description } = app;

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('MiniApp', { title, url })}
    >
      <IconBadge icon={isIconName(icon) ? icon : 'apps'} color={tintFor(id)} size={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="secondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Card>
  );
}
