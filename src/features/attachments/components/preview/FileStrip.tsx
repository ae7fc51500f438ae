import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LocalPreview } from '@features/media';
import { Icon } from '@shared/components/Icon';
import { Touchable } from '@shared/components/Touchable';
import type { LocalFile } from '@shared/device/media';

interface Props {
  files: LocalFile[];
  chosen: LocalFile;
  onChoose: (index: number) => void;
}

export function FileStrip({ files, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {files.map((file, index) => (
          <Touchable
            key={file.uri}
            role="radio"
            aria-checked={file === chosen}
            aria-label={t('media.oneOf', {
              name: file.name,
              number: index + 1,
              count: files.length,
            })}
            className={clsx(
              'h-14 w-14 items-center justify-center overflow-hidden rounded-xl border-2 bg-raised',
              file === chosen ? 'border-accent' : 'border-ground',
            )}
            onPress={() => onChoose(index)}
          >
            {file.width ? <LocalPreview file={file} isBare /> : <Icon name="description" />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
