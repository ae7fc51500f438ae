import type { postsEn } from './en';

export const postsHi: typeof postsEn = {
  kinds: { moment: 'मोमेंट', update: 'अपडेट', clip: 'क्लिप' },
  new: { moment: 'नया मोमेंट', update: 'नया अपडेट', clip: 'नई क्लिप' },
  audience: {
    moment: 'इसे सिर्फ़ आपके दोस्त देख सकते हैं।',
    update: 'आपके दोस्त इसे 24 घंटे तक देख सकते हैं।',
    clip: 'इसे सिर्फ़ आपके दोस्त देख सकते हैं।',
  },
  newPosts: 'नई पोस्ट',
  none: 'अभी यहाँ कुछ नहीं',
  noneHint: 'पोस्ट सिर्फ़ दोस्तों को दिखती हैं।',

  justNow: 'अभी-अभी',
  minutesAgo: '{{count}} मिनट पहले',
  hoursAgo_one: '{{count}} घंटा पहले',
  hoursAgo_other: '{{count}} घंटे पहले',
  edited: '{{when}} · एडिट किया',

  caption: 'कैप्शन लिखें',
  text: 'टेक्स्ट',
  chooseAnother: 'दूसरा चुनें',
  post: 'पोस्ट करें',
  uploading: 'अपलोड हो रहा है',
  waiting: {
    posting: 'पोस्ट हो रहा है…',
    offline: 'ऑनलाइन होते ही पोस्ट हो जाएगा',
    comment: 'भेजना बाकी',
    cancelTitle: 'यह पोस्ट हटा दें?',
    cancelMessage: 'यह पोस्ट नहीं होगी, और वापस नहीं आएगी।',
  },

  more: 'और विकल्प',
  edit: 'एडिट करें',
  save: 'सेव करें',
  delete: 'डिलीट करें',
  deleteTitle: {
    moment: 'यह मोमेंट डिलीट करें?',
    update: 'यह अपडेट डिलीट करें?',
    clip: 'यह क्लिप डिलीट करें?',
    comment: 'यह कमेंट डिलीट करें?',
  },
  deleteMessage: 'इसे सबके लिए हटा दिया जाएगा, और आप वापस नहीं ला पाएँगे।',

  like: 'लाइक करें',
  unlike: 'लाइक हटाएँ',
  likeCount_one: '{{count}} लाइक',
  likeCount_other: '{{count}} लाइक',
  likes: {
    open: 'देखें किसने लाइक किया',
    title: 'लाइक',
    empty: 'अभी कोई लाइक नहीं',
    hint: 'लाइक करने वाले यहाँ दिखेंगे।',
  },
  views: {
    title: 'किसने देखा',
    empty: 'अभी किसी ने नहीं देखा',
    hint: 'किसने देखा, यह सिर्फ़ आपको दिखता है।',
  },

  commentCount_one: '{{count}} कमेंट',
  commentCount_other: '{{count}} कमेंट',
  comments: {
    title: 'कमेंट',
    empty: 'अभी कोई कमेंट नहीं',
    hint: 'पहला कमेंट आप करें।',
    add: 'कमेंट लिखें',
    menu: '{{name}} का कमेंट',
  },
  send: 'भेजें',

  play: 'चलाएँ',
  pause: 'रोकें',
  inCall: 'कॉल खत्म होने पर वीडियो चलेंगे',
  unavailable: 'यह पोस्ट उपलब्ध नहीं है',
  unavailableHint: 'यह हट चुकी है, या आपके साथ शेयर नहीं की गई।',
};
