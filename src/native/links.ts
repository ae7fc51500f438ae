import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import type { Links } from '@shared/device/types';

async function open(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const links: Links = {
  open,

  openApp({ url, android_package }) {
    // iOS hands a site's address to its app when that is installed. On Android the Play Store
    // launches an installed package, and shows its listing otherwise.
    if (Platform.OS === 'ios' || !android_package) return open(url);

    return open(`market://launch?id=${encodeURIComponent(android_package)}`).catch(() => open(url));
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
