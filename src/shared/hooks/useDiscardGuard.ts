import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../components/Dialogs';
import { useAppNavigation } from '../navigation/routes';

/** Asks whether changes that are not saved may be dropped. */
export function useAskToDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();

  return useCallback(
    onDiscard =>
      dialogs.confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        onConfirm: onDiscard,
      }),
    [t, dialogs],
  );
}

/** Asks before the member leaves a screen with changes that are not saved. */
export function useDiscardGuard(hasChanges: boolean): void {
  const askToDiscard = useAskToDiscard();
  const navigation = useAppNavigation();

  usePreventRemove(hasChanges, ({ data }) => askToDiscard(() => navigation.dispatch(data.action)));
}

/** Guards an editor's changes. The function that it returns closes the screen without asking. */
export function useEditorExit(hasChanges: boolean): () => void {
  const [isSaved, setIsSaved] = useState(false);

  useLeaveWhenSaved({ isStarted: hasChanges, isSaved });
  return () => setIsSaved(true);
}

interface Work {
  isStarted: boolean;
  isSaved: boolean;
}

/** Closes the screen once its work is saved, and asks before it closes any sooner. */
export function useLeaveWhenSaved({ isStarted, isSaved }: Work): void {
  const navigation = useAppNavigation();
  const isOnTop = useIsFocused();

  useDiscardGuard(isStarted && !isSaved);

  // Leaving waits for the render in which the guard is down. Going back closes whichever screen
  // is on top, so it also waits out a call.
  useEffect(() => {
    if (isSaved && isOnTop) navigation.goBack();
  }, [isSaved, isOnTop, navigation]);
}
