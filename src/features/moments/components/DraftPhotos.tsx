import { MAX_MOMENT_PHOTOS } from '@tapri/contract';
import { unionBy, without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalPreview } from '@features/media';
import { useChooseFiles, type Draft } from '@features/posts';
import { Icon } from '@shared/components/Icon';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

export function DraftPhotos({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { files, setFiles, isPosting } = draft;
  const choose = useChooseFiles(
    'moment',
    chosen => setFiles(unionBy(files, chosen, file => file.uri)),
    MAX_MOMENT_PHOTOS - files.length,
  );

  return (
    <Section title={t('moments.photoCount', { count: files.length, most: MAX_MOMENT_PHOTOS })}>
      <View className="-m-1 flex-row flex-wrap">
        {files.map(file => (
          <Cell key={file.uri}>
            <LocalPreview file={file} />
            <Touchable
              aria-label={t('moments.removePhoto', { name: file.name })}
              disabled={isPosting}
              onPress={() => setFiles(without(files, file))}
              className="h-11 w-11 items-center justify-center self-end"
            >
              <View className="rounded-full bg-ground/80 p-1">
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          </Cell>
        ))}
        <Cell>
          <Touchable
            disabled={isPosting}
            onPress={() => choose.ask()}
            className="flex-1 items-center justify-center gap-1"
          >
            <Icon name="add-photo-alternate" color="accent" />
            <Text variant="badge" className="text-center">
              {t('moments.addPhotos')}
            </Text>
          </Touchable>
        </Cell>
      </View>
    </Section>
  );
}

function Cell({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="aspect-square w-1/3 p-1">
      <View className="flex-1 overflow-hidden rounded-card bg-raised">{children}</View>
    </View>
  );
}
