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
  react: 'झटपट रिएक्शन',
  editor: {
    write: 'रंग पर टेक्स्ट',
    words: 'कुछ लिखें',
    addWords: 'टेक्स्ट जोड़ें',
    addEmoji: 'इमोजी जोड़ें',
    backdrop: 'रंग बदलें',
    look: 'स्टाइल बदलें',
    smaller: 'छोटा करें',
    larger: 'बड़ा करें',
    move: 'खिसकाएँ',
    remove: 'हटाएँ',
    done: 'हो गया',
  },
};
