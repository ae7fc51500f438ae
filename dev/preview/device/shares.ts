import type { IncomingShare, Shares } from '@shared/device/shares';

/** Dropping text or files on the phone stands in for sharing them from another app. */
export function createShares(): Shares {
  let waiting: IncomingShare | null = null;

  document.addEventListener('dragover', event => event.preventDefault());
  document.addEventListener('drop', event => {
    event.preventDefault();
    waiting = {
      text: event.dataTransfer?.getData('text/plain') ?? null,
      files: [...(event.dataTransfer?.files ?? [])].map(file => ({
        uri: URL.createObjectURL(file),
        provider: 'browser',
        mime: file.type,
        name: file.name,
        size: file.size,
      })),
    };
    document.dispatchEvent(new Event('visibilitychange'));
  });

  return {
    async take() {
      const share = waiting;
      waiting = null;
      return share;
    },
  };
}
