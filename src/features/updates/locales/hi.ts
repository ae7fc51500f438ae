import type { updatesEn } from './en';

export const updatesHi: typeof updatesEn = {
  you: 'आप',
  add: 'जोड़ें',
  own: 'आपके अपडेट',
  unseen: '{{name}} के नए अपडेट',
  seen: '{{name}} के अपडेट',
  position: '{{count}} में से अपडेट {{number}}',
  viewCount_one: '{{count}} व्यू',
  viewCount_other: '{{count}} व्यू',
  reply: 'जवाब भेजें',
  replied: 'जवाब भेज रहे हैं',
  replyWaits: 'जवाब अभी गया नहीं है। ऑनलाइन होते ही चला जाएगा।',
};
