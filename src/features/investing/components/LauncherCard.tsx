import type { Launcher } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Card } from '@shared/components/Card';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

export function LauncherCard({ launcher }: { launcher: Launcher }): ReactNode {
  const { links } = useDevice();
  const toast = useToast();

  return (
    <Card
      role="link"
      className="flex-row items-center gap-3"
      onPress={() => void links.openApp(launcher).catch(toast.showError)}
    >
      <Avatar of={{ id: launcher.name, display_name: launcher.name }} size="small" />
      <View className="flex-1">
        <Text variant="strong">{launcher.name}</Text>
        <Text variant="caption" color="secondary">
          {new URL(launcher.url).host}
        </Text>
      </View>
      <Icon name="open-in-new" size={20} color="secondary" />
    </Card>
  );
}
