import { plainFileName } from '@tapri/contract';
import { compact } from 'es-toolkit';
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
  // A long name is cut short, and its end is what says what the file is.
  const extension = /\.(\w{1,8})$/.exec(file.name)?.[1]?.toUpperCase();

  return (
    <View className="flex-row items-center gap-3 p-2">
      <IconBadge icon={file.mime.startsWith('audio/') ? 'headphones' : 'description'} size={44} />
      <View className="shrink">
        <Text variant="label" numberOfLines={2}>
          {plainFileName(file.name)}
        </Text>
        <Text variant="caption" color="secondary">
          {compact([extension, formatBytes(file.size_bytes)]).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
