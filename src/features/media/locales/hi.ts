import type { mediaEn } from './en';

export const mediaHi: typeof mediaEn = {
  takePhoto: 'फ़ोटो लें',
  recordVideo: 'वीडियो बनाएँ',
  gallery: 'गैलरी',
  documents: 'फ़ाइलें',
  kinds: { image: 'फ़ोटो', video: 'वीडियो', audio: 'ऑडियो', file: 'फ़ाइल' },
  denied: {
    camera: {
      title: 'Tapri को कैमरे की अनुमति नहीं है',
      message: 'फ़ोटो लेने और वीडियो बनाने के लिए सेटिंग में कैमरे की अनुमति दें।',
    },
    microphone: {
      title: 'Tapri को माइक की अनुमति नहीं है',
      message: 'वॉइस नोट और वीडियो रिकॉर्ड करने के लिए सेटिंग में माइक की अनुमति दें।',
    },
  },
  voice: {
    inCall: 'कॉल के दौरान रिकॉर्ड नहीं कर सकते।',
    tooShort: 'यह बहुत छोटा था। बोलते समय माइक दबाए रखें।',
  },
  downloading: 'डाउनलोड हो रहा है',
  share: 'खोलें या शेयर करें',
  position: '{{number}} / {{count}}',
  previous: 'पिछला',
  next: 'अगला',
  zoom: 'ज़ूम करें',
};
