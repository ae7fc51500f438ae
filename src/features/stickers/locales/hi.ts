import type { stickersEn } from './en';

export const stickersHi: typeof stickersEn = {
  sent: 'स्टिकर भेजा',
  name: '{{emoji}} स्टिकर',
  tray: 'स्टिकर',
  fromPicture: 'फ़ोटो को स्टिकर बनाकर भेजें',
  own: 'आपका स्टिकर {{number}}',
};
