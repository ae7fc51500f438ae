import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDialogs } from '@shared/components/Dialogs';
import { Footer } from '@shared/components/Footer';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { Text } from '@shared/components/Text';
import type { ScreenProps } from '@shared/navigation/routes';

import { ViewerPage } from '../components/ViewerPage';
import { useFileActions } from '../hooks/useFileActions';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactNode {
  const { t } = useTranslation();
  const { files, index } = route.params;
  const file = files[index];
  const dialogs = useDialogs();
  const { share, saveToGallery, isSaving } = useFileActions();

  function move(step: number): void {
    if (files[index + step]) navigation.setParams({ index: index + step });
  }

  function save(shown: Attachment): void {
    const album = files.filter(({ album_id }) => album_id && album_id === shown.album_id);
    if (album.length < 2) return saveToGallery([shown]);

    dialogs.showMenu({
      title: t('media.save'),
      actions: [
        { label: t('media.saveOne'), icon: 'image', onPress: () => saveToGallery([shown]) },
        {
          label: t('media.saveAll', { count: album.length }),
          icon: 'photo-library',
          onPress: () => saveToGallery(album),
        },
      ],
    });
  }

  return (
    <Screen>
      {file && (
        <ViewerPage key={file.id} file={file} onSwipe={move}>
          <IconButton
            icon="download"
            label={t('media.save')}
            disabled={isSaving}
            onPress={() => save(file)}
          />
          <IconButton icon="share" label={t('media.share')} onPress={() => share(file)} />
        </ViewerPage>
      )}

      <Footer>
        {files.length > 1 && (
          <View className="flex-row items-center justify-between">
            <IconButton
              isRepeatable
              icon="chevron-left"
              variant="tonal"
              label={t('media.previous')}
              disabled={index === 0}
              onPress={() => move(-1)}
            />
            <Text variant="label">
              {t('media.position', { number: index + 1, count: files.length })}
            </Text>
            <IconButton
              isRepeatable
              icon="chevron-right"
              variant="tonal"
              label={t('media.next')}
              disabled={index === files.length - 1}
              onPress={() => move(1)}
            />
          </View>
        )}
      </Footer>
    </Screen>
  );
}
