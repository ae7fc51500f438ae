import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@shared/components/EmptyState';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useDevice } from '@shared/device/useDevice';
import type { ScreenProps } from '@shared/navigation/routes';

import { BrowserBar } from '../components/BrowserBar';
import { useBrowser } from '../hooks/useBrowser';

export function MiniAppScreen({ route }: ScreenProps<'MiniApp'>): ReactNode {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const insets = useSafeAreaInsets();
  const { webViewProps, progress, hasFailed, canGoBack, goBack, reload } = useBrowser(route.params);

  return (
    <Screen>
      <BrowserBar {...route.params} canGoBack={canGoBack} onBack={goBack} onReload={reload} />

      {hasFailed ? (
        <ScrollBody>
          <EmptyState
            icon="public-off"
            title={t('miniApps.failed')}
            hint={t('common.offlineHint')}
            action={{ label: t('common.retry'), onPress: reload }}
          />
        </ScrollBody>
      ) : (
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          <WebView {...webViewProps} />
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
