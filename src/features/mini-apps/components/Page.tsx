import { useState, type ReactNode } from 'react';

import { useDevice } from '@shared/device/useDevice';
import type { WebViewProps } from '@shared/device/webView';

/** It keeps the address that it opened with, since a new one at each save would reload the page. */
export function Page({ url, ...props }: WebViewProps): ReactNode {
  const { WebView } = useDevice();
  const [firstUrl] = useState(url);

  return <WebView {...props} url={firstUrl} />;
}
