import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from '@shared/device/webView';

// The library hands an address outside this list to the system without asking anyone.
const EVERY_ORIGIN = ['*'];

// iOS has no setting for location, and would offer a page the app's own permission.
const HIDE_LOCATION = 'delete Navigator.prototype.geolocation; true;';

/** On Android, the patch in `patches/` denies the camera and microphone and clears web storage. */
export function WebView({
  ref,
  url,
  mayOpen,
  onNavigate,
  onProgress,
  onFail,
  onSave,
}: WebViewProps): ReactNode {
  const view = useRef<NativeWebView>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => view.current?.goBack(),
    reload: () => view.current?.reload(),
  }));

  function openInPlace(target: string): void {
    if (mayOpen(target))
      view.current?.injectJavaScript(`location.assign(${JSON.stringify(target)});`);
  }

  return (
    <NativeWebView
      ref={view}
      source={{ uri: url }}
      startInLoadingState
      renderLoading={() => <View className="absolute inset-0 bg-ground" />}
      incognito
      mediaCapturePermissionGrantType="deny"
      geolocationEnabled={false}
      injectedJavaScriptBeforeContentLoaded={HIDE_LOCATION}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      originWhitelist={EVERY_ORIGIN}
      // iOS also asks about the frames inside a page, and only iOS sets `isTopFrame`.
      onShouldStartLoadWithRequest={request => request.isTopFrame === false || mayOpen(request.url)}
      onOpenWindow={({ nativeEvent }) => openInPlace(nativeEvent.targetUrl)}
      onNavigationStateChange={onNavigate}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onMessage={onSave && (({ nativeEvent }) => onSave(nativeEvent.data, nativeEvent.url))}
      onError={onFail}
      onHttpError={onFail}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
