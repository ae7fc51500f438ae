import type { Ref } from 'react';

export interface WebViewHandle {
  goBack(): void;
  reload(): void;
}

export interface WebPage {
  url: string;
  canGoBack: boolean;
}

/** A page in it gets no token, no bridge to the app and no device permission. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  /** Asked before the page goes to an address. */
  mayOpen: (url: string) => boolean;
  onNavigate: (page: WebPage) => void;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onFail: () => void;
}
