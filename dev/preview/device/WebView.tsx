import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';

import type { WebViewProps } from '@shared/device/webView';

/** A browser hides where another origin's frame goes, so this reports no links and no history. */
export function WebView({ ref, url, onProgress, onSave }: WebViewProps): ReactNode {
  const [loadCount, setLoadCount] = useState(0);

  useImperativeHandle(ref, () => ({
    goBack: () => history.back(),
    reload: () => setLoadCount(count => count + 1),
  }));

  useEffect(() => {
    const hear = ({ data, origin }: MessageEvent): void => {
      if (typeof data === 'string') onSave?.(data, origin);
    };

    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  }, [onSave]);

  return (
    <iframe
      key={loadCount}
      title="Mini-app"
      src={url}
      sandbox="allow-scripts allow-same-origin allow-forms"
      style={{ flex: 1, border: 0 }}
      onLoad={() => onProgress(1)}
    />
  );
}
