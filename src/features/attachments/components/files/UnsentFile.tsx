import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FileCard, formatDuration } from '@features/media';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';
import type { LocalFile } from '@shared/device/media';

import { Waveform } from '../voice/Waveform';

/** A document or a voice note that waits in the outbox. */
export function UnsentFile({ file }: { file: LocalFile }): ReactNode {
  if (!file.waveform) return <FileCard file={file} />;

  return (
    <View className="flex-row items-center gap-2 pl-1 pr-2 pt-1">
      <IconBadge icon="mic" size={44} />
      <Waveform bars={file.waveform} />
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        {formatDuration(file.duration_s ?? 0)}
      </Text>
    </View>
  );
}
