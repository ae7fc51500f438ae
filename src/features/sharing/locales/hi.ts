import type { sharingEn } from './en';

export const sharingHi: typeof sharingEn = {
  title: 'चैट में भेजें',
  forwardTitle: 'किसे फ़ॉरवर्ड करें',
  search: 'दोस्त और ग्रुप खोजें',
  group: 'ग्रुप',
  clipNote: 'जिसने क्लिप बनाई है, सिर्फ़ उसके दोस्त इसे देख सकते हैं।',
  limit: 'ज़्यादा से ज़्यादा {{count}} चैट चुनें।',
  files_one: '{{count}} फ़ाइल',
  files_other: '{{count}} फ़ाइलें',
  problems: {
    unreadable: 'जो शेयर किया गया, उसे Tapri पढ़ नहीं सका।',
    tooMany: 'एक बार में ज़्यादा से ज़्यादा {{limit}} फ़ाइलें शेयर करें।',
    tooLarge: 'फ़ाइल बहुत बड़ी है',
    tooLong: 'यह टेक्स्ट एक मैसेज के लिए बहुत लंबा है।',
  },
  send_zero: 'कोई चैट चुनें',
  send_one: '{{count}} चैट में भेजें',
  send_other: '{{count}} चैट में भेजें',
  waits: 'अभी गया नहीं है। ऑनलाइन होते ही चला जाएगा।',
  sending_one: '{{count}} चैट में भेज रहे हैं',
  sending_other: '{{count}} चैट में भेज रहे हैं',
};
