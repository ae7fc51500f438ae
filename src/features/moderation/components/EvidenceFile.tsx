import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileCard, useFileActions } from '@features/media';
import { Icon } from '@shared/components/Icon';
import { RemoteImage } from '@shared/components/RemoteImage';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';

export function EvidenceFile({ file }: { file: Attachment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { open } = useFileActions();

  const isViewable = file.kind === 'image' || file.kind === 'video';
  const view = (): void => navigation.navigate('Viewer', { files: [file], index: 0 });

  return (
    <Touchable
      aria-label={t('moderation.open', { name: file.name })}
      onPress={isViewable ? view : () => open(file)}
      className="max-w-full overflow-hidden rounded-xl bg-raised"
    >
      {isViewable ? (
        <View className="h-20 w-20 items-center justify-center">
          {file.kind === 'image' ? (
            <RemoteImage url={file.url} />
          ) : (
            <Icon name="play-circle" size={32} />
          )}
        </View>
      ) : (
        <FileCard file={file} />
      )}
    </Touchable>
  );
}
