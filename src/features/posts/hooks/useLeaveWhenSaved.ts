import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';

interface Work {
  isStarted: boolean;
  isSaved: boolean;
}

/** Closes the screen once its work is saved, and asks before it closes any sooner. */
export function useLeaveWhenSaved({ isStarted, isSaved }: Work): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();

  usePreventRemove(isStarted && !isSaved, ({ data }) =>
    dialogs.confirm({
      title: t('posts.discardTitle'),
      message: t('posts.discardMessage'),
      confirmLabel: t('posts.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
