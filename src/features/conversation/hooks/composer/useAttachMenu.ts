import { useTranslation } from 'react-i18next';

import { usePickFiles } from '@features/media';
import { MAX_FILES_AT_ONCE } from '@features/messages';
import { useDialogs } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import type { LocalFile } from '@shared/device/media';
import { useAppNavigation } from '@shared/navigation/routes';

import { useJumpOnReturn } from '../conversation/useJumpOnReturn';
import { useCardForms } from './useCardForms';

interface AttachMenu {
  open: () => void;
  takePhoto: () => void;
}

export function useAttachMenu(conversationId: string): AttachMenu {
  const { t } = useTranslation();
  const cardForms = useCardForms(conversationId);
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const jumpOnReturn = useJumpOnReturn();
  const toast = useToast();
  const pick = usePickFiles();

  function preview(files: LocalFile[]): void {
    if (files.length === 0) return;
    // Older Androids' pickers take no limit.
    if (files.length > MAX_FILES_AT_ONCE)
      toast.show(t('conversation.tooManyFiles', { count: MAX_FILES_AT_ONCE }));

    navigation.navigate('SendFiles', { conversationId, files: files.slice(0, MAX_FILES_AT_ONCE) });
    jumpOnReturn();
  }

  function takePhoto(): void {
    void pick.camera('photo').then(preview);
  }

  function open(): void {
    dialogs.showMenu({
      title: t('conversation.attach'),
      actions: [
        { label: t('media.takePhoto'), icon: 'photo-camera', onPress: takePhoto },
        {
          label: t('media.recordVideo'),
          icon: 'videocam',
          onPress: () => void pick.camera('video').then(preview),
        },
        {
          label: t('media.gallery'),
          icon: 'image',
          onPress: () => void pick.gallery('mixed', MAX_FILES_AT_ONCE).then(preview),
        },
        {
          label: t('media.documents'),
          icon: 'description',
          onPress: () => void pick.documents().then(preview),
        },
        ...cardForms(),
      ],
    });
  }

  return { open, takePhoto };
}
