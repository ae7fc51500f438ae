import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import type { Links } from '@shared/device/types';

const PLAY_LISTING = 'https://play.google.com/store/apps/details?id=';

async function open(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const links: Links = {
  open,

  openApp({ url, android_package }) {
    // iOS hands a site's address to its app. Android has no link that launches a package, so it
    // gets the app's Play listing, which offers Open or Install.
    if (Platform.OS === 'ios' || !android_package) return open(url);

    return open(PLAY_LISTING + encodeURIComponent(android_package));
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  onIncoming(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));

    void Linking.getInitialURL().then(url => url && listener(url));
    return () => subscription.remove();
  },
};
