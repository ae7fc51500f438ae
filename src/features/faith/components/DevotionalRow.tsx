import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';

interface Props {
  title: string;
  time: string;
  isPlaying: boolean;
  onPress: () => void;
}

export function DevotionalRow({ title, time, isPlaying, onPress }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={isPlaying ? 'pause' : 'play-arrow'}
        variant={isPlaying ? 'primary' : 'tonal'}
        label={t(isPlaying ? 'faith.pause' : 'faith.play', { title })}
        onPress={onPress}
      />
      <Text variant="strong" className="flex-1">
        {title}
      </Text>
      <Text variant="caption" color="secondary" style={{ fontVariant: ['tabular-nums'] }}>
        {time}
      </Text>
    </View>
  );
}
