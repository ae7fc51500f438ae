import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@features/media';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

import { Photo } from './Photo';

/** A video shows no frame here, because a grid holds more of them than a phone has decoders. */
export function PictureTile({
  file,
  onPress,
}: {
  file: Attachment;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t(`media.kinds.${file.kind}`)}
      className="aspect-square w-full p-0.5"
      onPress={onPress}
    >
      <View className="flex-1 items-center justify-center gap-1 overflow-hidden rounded-xl bg-raised">
        {file.kind === 'image' ? (
          <Photo url={file.url} />
        ) : (
          <>
            <Icon name="play-circle" size={32} color="accent" />
            <Text variant="badge">{formatDuration(file.duration_s ?? 0)}</Text>
          </>
        )}
      </View>
    </Touchable>
  );
}
