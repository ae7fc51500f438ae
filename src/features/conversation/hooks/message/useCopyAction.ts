import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

export function useCopyAction(body: string | null | undefined): MenuAction {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const toast = useToast();

  function copy(): void {
    clipboard.copy(body ?? '');
    toast.show(t('conversation.copied'));
  }

  return { label: t('conversation.copy'), icon: 'content-copy', onPress: copy };
}
