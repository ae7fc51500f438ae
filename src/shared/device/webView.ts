import type { Ref } from 'react';

export interface WebViewHandle {
  goBack(): void;
  reload(): void;
}

export interface WebPage {
  url: string;
  canGoBack: boolean;
}

/** A page in it gets no token and no device permission. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  /** Asked before the page goes to an address. */
  mayOpen: (url: string) => boolean;
  onNavigate: (page: WebPage) => void;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onFail: () => void;
  /** Takes a string that the page at `sender` posts. Without it, a page has no bridge. */
  onSave?: (text: string, sender: string) => void;
}
