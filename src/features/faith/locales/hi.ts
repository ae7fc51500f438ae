import type { faithEn } from './en';

export const faithHi: typeof faithEn = {
  title: 'आस्था',
  choose: 'परंपराएँ चुनें',
  welcome: 'आप किस परंपरा से जुड़ना चाहेंगे?',
  privacy: 'एक या ज़्यादा चुनें। आपकी पसंद इसी फ़ोन पर रहती है।',
  traditions: {
    hindu: 'हिंदू',
    muslim: 'मुस्लिम',
    sikh: 'सिख',
    christian: 'ईसाई',
    buddhist: 'बौद्ध',
    jain: 'जैन',
  },

  verse: 'आज का वचन',
  reference: 'भावार्थ: {{reference}}',
  shareVerse: 'यह वचन शेयर करें',
  credit: 'यह भावार्थ एक लैंग्वेज मॉडल (AI) ने लिखा है। मूल शब्दों के लिए धर्मग्रंथ देखें।',

  comingUp: 'आने वाले पर्व',
  inDays_zero: 'आज',
  inDays_one: 'कल',
  inDays_other: '{{count}} दिन में',
  expected: 'संभावित',
  showFewer: 'कम देखें',
  noFestivals: 'अगली तारीखें अभी हमारे पास नहीं हैं।',

  listen: 'सुनें',
  play: '{{title}} चलाएँ',
  pause: '{{title}} रोकें',
  skipBack: '10 सेकंड पीछे',
  skipForward: '10 सेकंड आगे',
  played: 'कहाँ तक चला',
  playFailed: 'यह चल नहीं पाया। इंटरनेट चेक करके फिर कोशिश करें।',
  noDevotionals: 'अभी कोई रिकॉर्डिंग नहीं। बाद में फिर देखें।',
  tomorrow: 'कल',
};
