import type { momentsEn } from './en';

export const momentsHi: typeof momentsEn = {
  title: 'मोमेंट्स',
  empty: 'अभी कोई मोमेंट नहीं',
  emptyHint: 'आपकी और दोस्तों की पोस्ट यहाँ दिखेंगी।',
  share: 'मोमेंट शेयर करें',
  prompt: 'क्या चल रहा है?',
  addPhotos: 'फ़ोटो जोड़ें',
  photoCount: 'फ़ोटो · {{most}} में से {{count}}',
  removePhoto: '{{name}} हटाएँ',
  photo: '{{count}} में से फ़ोटो {{number}}',
};
