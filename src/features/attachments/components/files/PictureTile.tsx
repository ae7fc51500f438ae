import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@features/media';
import { Touchable } from '@shared/components/Touchable';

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
      <View className="flex-1 overflow-hidden rounded-xl bg-raised">
        <Thumbnail file={file} />
      </View>
    </Touchable>
  );
}
