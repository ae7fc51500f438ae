import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';

import { formatBytes } from '../formats';

export function FileCard({
  file,
}: {
  file: { name: string; mime: string; size_bytes: number };
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3 p-2">
      <IconBadge icon={file.mime.startsWith('audio/') ? 'headphones' : 'description'} size={44} />
      <View className="shrink">
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="secondary">
          {formatBytes(file.size_bytes)}
        </Text>
      </View>
    </View>
  );
}
