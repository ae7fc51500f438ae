import { useTranslation } from 'react-i18next';

import { usePickFiles } from '@features/media';
import { useDialogs } from '@shared/components/Dialogs';
import type { LocalFile } from '@shared/device/media';
import { useAppNavigation } from '@shared/navigation/routes';

import { useConversationControls } from '../conversation/useConversation';
import { useJumpOnReturn } from '../conversation/useJumpOnReturn';

const MAX_FROM_GALLERY = 10;

interface AttachMenu {
  open: () => void;
  takePhoto: () => void;
}

export function useAttachMenu(conversationId: string, replyToId: string | undefined): AttachMenu {
  const { t } = useTranslation();
  const { clearTarget } = useConversationControls();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const jumpOnReturn = useJumpOnReturn();
  const pick = usePickFiles();

  function preview(files: LocalFile[]): void {
    if (files.length === 0) return;

    navigation.navigate('SendFiles', { conversationId, files, replyToId });
    clearTarget();
    jumpOnReturn();
  }

  function splitBill(): void {
    navigation.navigate('NewSplit', { conversationId });
    jumpOnReturn();
  }

  function takePhoto(): void {
    void pick.camera('photo').then(preview);
  }

  function open(): void {
    dialogs.showMenu({
      title: t('chats.attach'),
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
          onPress: () => void pick.gallery('mixed', MAX_FROM_GALLERY).then(preview),
        },
        {
          label: t('media.documents'),
          icon: 'description',
          onPress: () => void pick.documents().then(preview),
        },
        { label: t('chats.split.start'), icon: 'currency-rupee', onPress: splitBill },
      ],
    });
  }

  return { open, takePhoto };
}
