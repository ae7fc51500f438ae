import { DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

export const KEPT = `${DocumentDirectoryPath}/kept`;

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** iOS moves the app's folder at each update, so a kept file is found again by its name. */
export function pathOf(uri: string): string {
  // The library reads one of Android's content:// addresses as it is.
  if (!uri.startsWith('file:')) return uri;

  return decodeURIComponent(new URL(uri).pathname).replace(/^.*\/kept(?=\/[^/]+$)/, KEPT);
}

/** Where a file is now, given the address that was saved for it. */
export function currentUriOf(uri: string): string {
  return uri.startsWith('file:') ? uriOf(pathOf(uri)) : uri;
}

export async function remove(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
