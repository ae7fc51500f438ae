import { attempt } from 'es-toolkit';

const SITE_PROTOCOLS = ['https:', 'http:'];
const APP_PROTOCOLS = ['mailto:', 'tel:'];

export type Destination = { kind: 'inside' | 'app' | 'forbidden' } | { kind: 'site'; host: string };

/** Where a link leads from the mini-app that started at `startUrl`. */
export function destinationOf(link: string, startUrl: string): Destination {
  const [, address] = attempt(() => new URL(link));

  if (!address) return { kind: 'forbidden' };
  if (APP_PROTOCOLS.includes(address.protocol)) return { kind: 'app' };
  if (!SITE_PROTOCOLS.includes(address.protocol)) return { kind: 'forbidden' };
  if (address.origin === new URL(startUrl).origin) return { kind: 'inside' };

  return { kind: 'site', host: address.host };
}

/** The path of the mini-app at an address, if it is in our own server's folder of them. */
export function ownAppAt(url: string, folderUrl: string): string | null {
  const { origin, pathname } = new URL(url);
  const folder = new URL(folderUrl);

  return origin === folder.origin && pathname.startsWith(folder.pathname) ? pathname : null;
}
