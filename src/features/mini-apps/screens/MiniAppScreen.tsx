import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@shared/components/EmptyState';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { BrowserBar } from '../components/BrowserBar';
import { Page } from '../components/Page';
import { useBrowser } from '../hooks/useBrowser';
import { usePageMemory } from '../hooks/usePageMemory';

export function MiniAppScreen({ route }: ScreenProps<'MiniApp'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { webViewProps, progress, hasFailed, canGoBack, goBack, ...browser } = useBrowser(
    route.params,
  );
  const memory = usePageMemory(route.params.url);
  const [visit, setVisit] = useState(0);

  // One of our own pages is opened anew, so that it starts from what it saved last.
  function reload(): void {
    if (memory?.onSave && !hasFailed) setVisit(visit + 1);
    else browser.reload();
  }

  return (
    <Screen>
      <BrowserBar {...route.params} canGoBack={canGoBack} onBack={goBack} onReload={reload} />

      {hasFailed ? (
        <ScrollBody>
          <EmptyState
            isFailure
            icon="public-off"
            title={t('miniApps.failed')}
            hint={t('common.offlineHint')}
            action={{ label: t('common.retry'), onPress: reload }}
          />
        </ScrollBody>
      ) : (
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {memory && <Page key={visit} {...webViewProps} {...memory} />}
          {progress < 1 && (
            <View className="absolute inset-x-0 top-0">
              <ProgressBar share={progress} label={t('common.loading')} />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}
