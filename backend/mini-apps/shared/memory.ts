declare global {
  interface Window {
    /** Missing in an ordinary browser, where a page remembers nothing. */
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

/** What the page last asked Tapri to remember, which Tapri hands back in the address. */
export function recall<State>(atFirst: State): State {
  const saved = new URLSearchParams(location.hash.slice(1)).get('saved');

  return saved ? (JSON.parse(saved) as State) : atFirst;
}

/** Tapri keeps up to 4,096 characters of JSON for each page. */
export function remember(state: unknown): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(state));
}
