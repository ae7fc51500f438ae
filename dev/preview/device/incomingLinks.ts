/** The address's fragment stands in for a link that opens the app: `phone.html#tapri://invite/…`. */
export function onIncomingLink(listener: (url: string) => void): () => void {
  function report(): void {
    if (!location.hash) return;

    listener(location.hash.slice(1));
    history.replaceState(null, '', location.pathname + location.search);
  }

  report();
  addEventListener('hashchange', report);
  return () => removeEventListener('hashchange', report);
}
