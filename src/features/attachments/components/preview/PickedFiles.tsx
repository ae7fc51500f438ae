import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileCard, LocalPreview } from '@features/media';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import type { LocalFile } from '@shared/device/media';

import { FileStrip } from './FileStrip';

interface Props {
  files: LocalFile[];
  onChange: (files: LocalFile[]) => void;
}

/** Shows picked files one at a time, to be put in order or taken out before they are sent. */
export function PickedFiles({ files, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosenIndex, choose] = useState(0);
  const index = Math.min(chosenIndex, files.length - 1);
  const shown = files[index];
  if (!shown) return null;

  const others = files.filter(file => file !== shown);
  const moveTo = (place: number): void => {
    onChange([...others.slice(0, place), shown, ...others.slice(place)]);
    choose(place);
  };

  return (
    <View className="flex-1 gap-1">
      <View className="mx-4 flex-1 items-center justify-center overflow-hidden rounded-card bg-surface">
        {shown.width ? <LocalPreview file={shown} fit="contain" /> : <FileCard file={shown} />}
      </View>

      {others.length > 0 && (
        <>
          <View className="flex-row items-center pl-4 pr-2">
            <Text variant="label" color="secondary" className="flex-1">
              {t('media.position', { number: index + 1, count: files.length })}
            </Text>
            <IconButton
              isRepeatable
              icon="west"
              label={t('media.moveEarlier')}
              disabled={index === 0}
              onPress={() => moveTo(index - 1)}
            />
            <IconButton
              isRepeatable
              icon="east"
              label={t('media.moveLater')}
              disabled={index === others.length}
              onPress={() => moveTo(index + 1)}
            />
            <IconButton icon="delete" label={t('media.remove')} onPress={() => onChange(others)} />
          </View>
          <FileStrip files={files} chosen={shown} onChoose={choose} />
        </>
      )}
    </View>
  );
}
