import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@shared/components/Footer';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { Text } from '@shared/components/Text';
import type { ScreenProps } from '@shared/navigation/routes';

import { ViewerPage } from '../components/ViewerPage';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactNode {
  const { t } = useTranslation();
  const { files, index } = route.params;
  const file = files[index];

  function move(step: number): void {
    if (files[index + step]) navigation.setParams({ index: index + step });
  }

  return (
    <Screen>
      {file && <ViewerPage key={file.id} file={file} onSwipe={move} />}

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
