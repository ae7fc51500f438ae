import type { PostKind } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDialogs, type MenuAction } from '@shared/components/Dialogs';

/** A menu's Delete row, which asks first. */
export function useDeleteAction(what: PostKind | 'comment', onConfirm: () => void): MenuAction {
  const { t } = useTranslation();
  const dialogs = useDialogs();

  return {
    label: t('posts.delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: () =>
      dialogs.confirm({
        title: t(`posts.deleteTitle.${what}`),
        message: t('posts.deleteMessage'),
        confirmLabel: t('posts.delete'),
        onConfirm,
      }),
  };
}
