import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useDialogs } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import type { WebPage, WebViewHandle, WebViewProps } from '@shared/device/webView';
import type { Routes } from '@shared/navigation/routes';

import { destinationOf } from '../destinations';

interface Browser {
  webViewProps: WebViewProps;
  progress: number;
  hasFailed: boolean;
  canGoBack: boolean;
  goBack: () => void;
  reload: () => void;
}

/** Keeps a web view within the origin where its mini-app starts. */
export function useBrowser({ title, url }: Routes['MiniApp']): Browser {
  const { t } = useTranslation();
  const { links } = useDevice();
  const dialogs = useDialogs();
  const toast = useToast();

  const ref = useRef<WebViewHandle>(null);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button goes through the mini-app's own pages before it closes the screen.
  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return;

      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        ref.current?.goBack();
        return true;
      });
      return () => listener.remove();
    }, [canGoBack]),
  );

  function askToLeave(link: string, message: string): void {
    dialogs.confirm({
      title: t('miniApps.leave', { title }),
      message,
      confirmLabel: t('miniApps.openLink'),
      variant: 'primary',
      onConfirm: () => void links.open(link).catch(toast.showError),
    });
  }

  function mayOpen(link: string): boolean {
    const destination = destinationOf(link, url);

    if (destination.kind === 'site') askToLeave(link, t('miniApps.leaveForSite', destination));
    if (destination.kind === 'app') askToLeave(link, t('miniApps.leaveForApp'));
    return destination.kind === 'inside';
  }

  function onNavigate(page: WebPage): void {
    setCanGoBack(page.canGoBack);

    // Android follows a posted form without asking, and any link if the app is slow to answer.
    if (destinationOf(page.url, url).kind === 'site') onFail();
  }

  function onFail(): void {
    setHasFailed(true);
    setCanGoBack(false);
    setProgress(0);
  }

  return {
    webViewProps: { ref, url, mayOpen, onNavigate, onProgress: setProgress, onFail },
    progress,
    hasFailed,
    canGoBack,
    goBack: () => ref.current?.goBack(),
    reload: () => (hasFailed ? setHasFailed(false) : ref.current?.reload()),
  };
}
