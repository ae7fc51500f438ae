import type { moderationEn } from './en';

export const moderationHi: typeof moderationEn = {
  report: 'रिपोर्ट करें',
  question: {
    post: 'इस पोस्ट में क्या गलत है?',
    comment: 'इस कमेंट में क्या गलत है?',
    message: 'इस मैसेज में क्या गलत है?',
  },
  privacy: 'मॉडरेटर को सिर्फ़ रिपोर्ट की गई चीज़ दिखती है। उसे डालने वाले को आपका नाम पता नहीं चलेगा।',
  reasons: {
    spam: 'स्पैम',
    harassment: 'धमकाना या परेशान करना',
    hate: 'नफ़रत या हिंसा',
    sexual: 'नग्नता या अश्लील कंटेंट',
    scam: 'स्कैम या धोखाधड़ी',
    selfHarm: 'आत्महत्या या खुद को नुकसान',
    other: 'कुछ और',
  },
  send: 'रिपोर्ट भेजें',
  thanks: 'बताने के लिए शुक्रिया',
  thanksHint: 'मॉडरेटर इसे देखेंगे।',
  blocked: '{{name}} को ब्लॉक कर दिया',

  queue: 'मॉडरेशन लिस्ट',
  empty: 'जाँचने को कुछ नहीं',
  emptyHint: 'नई रिपोर्ट यहाँ दिखेंगी।',
  targets: { post: 'पोस्ट', comment: 'कमेंट', message: 'मैसेज' },
  reportCount_one: '{{count}} रिपोर्ट',
  reportCount_other: '{{count}} रिपोर्ट',
  blank: 'रिपोर्ट करने वाले को इसमें कोई टेक्स्ट या फ़ाइल नहीं दिखी थी।',
  open: '{{name}} खोलें',
  hide: 'छिपाएँ',
  hideTitle: 'इसे सबके लिए छिपाएँ?',
  hideMessage: 'इसकी सभी रिपोर्ट बंद हो जाएँगी, और यह फ़ैसला बदला नहीं जा सकेगा।',
  dismiss: 'खारिज करें',
};
