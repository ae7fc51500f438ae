import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@shared/components/EmptyState';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useDevice } from '@shared/device/useDevice';
import type { ScreenProps } from '@shared/navigation/routes';

import { BrowserBar } from '../components/BrowserBar';
import { LoadingBar } from '../components/LoadingBar';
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
          <LoadingBar progress={progress} />
        </View>
      )}
    </Screen>
  );
}
