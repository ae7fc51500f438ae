import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalPreview, usePickFiles } from '@features/media';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { RemoteImage } from '@shared/components/RemoteImage';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import type { LocalFile } from '@shared/device/media';

/** A file that was just picked, or the address of the avatar that the server has. */
export type Photo = LocalFile | string | null;

interface Props {
  /** Of its menu, for a photo that is not the member's own. */
  title?: string;
  photo: Photo;
  onChange: (photo: LocalFile | null) => void;
}

export function AvatarPicker({ title, photo, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const pick = usePickFiles();

  function take([picked]: LocalFile[]): void {
    if (picked) onChange(picked);
  }

  function showChoices(): void {
    const actions: MenuAction[] = [
      {
        label: t('media.takePhoto'),
        icon: 'photo-camera',
        onPress: () => void pick.camera('photo').then(take),
      },
      {
        label: t('media.gallery'),
        icon: 'image',
        onPress: () => void pick.gallery('photo', 1).then(take),
      },
    ];
    if (photo)
      actions.push({
        label: t('profile.removePhoto'),
        icon: 'delete',
        isDestructive: true,
        onPress: () => onChange(null),
      });

    dialogs.showMenu({ title: title ?? t('profile.photo'), actions });
  }

  return (
    <Touchable className="items-center gap-2 self-center" onPress={showChoices}>
      <View className="h-24 w-24 items-center justify-center overflow-hidden rounded-full bg-raised">
        <Preview photo={photo} />
      </View>
      <Text variant="label" color="accent">
        {t(photo ? 'profile.changePhoto' : 'profile.addPhoto')}
      </Text>
    </Touchable>
  );
}

function Preview({ photo }: { photo: Photo }): ReactNode {
  if (!photo) return <Icon name="add-a-photo" size={32} color="secondary" />;

  return typeof photo === 'string' ? <RemoteImage url={photo} /> : <LocalPreview file={photo} />;
}
