import type { profileEn } from './en';

export const profileHi: typeof profileEn = {
  setupTitle: 'प्रोफ़ाइल बनाएँ',
  setupHint: 'दोस्त आपको इसी से ढूँढेंगे।',
  edit: 'प्रोफ़ाइल एडिट करें',
  photo: 'प्रोफ़ाइल फ़ोटो',
  addPhoto: 'फ़ोटो लगाएँ',
  changePhoto: 'फ़ोटो बदलें',
  removePhoto: 'फ़ोटो हटाएँ',
  name: 'आपका नाम',
  handle: 'हैंडल',
  handleHint: '3 से 20 अंग्रेज़ी अक्षर, अंक, डॉट या अंडरस्कोर।',
  handleAvailable: 'यह हैंडल उपलब्ध है',
  birthDate: 'जन्म की तारीख',
  birthDatePlaceholder: 'तारीख चुनें',
  birthDateHint: 'यह सिर्फ़ आपको दिखती है। इसे बाद में बदल नहीं सकेंगे।',
  consent: {
    text: 'सेव करके आप हमारी शर्तें और प्राइवेसी पॉलिसी मानते हैं।',
    underAge:
      'सेव करके आप हमारी शर्तें और प्राइवेसी पॉलिसी मानते हैं। 18 से कम उम्र में माता-पिता या अभिभावक की इजाज़त ज़रूरी है।',
    terms: 'शर्तें',
    privacy: 'प्राइवेसी पॉलिसी',
  },
  save: 'सेव करें',
  startOver: 'दूसरा नंबर या ईमेल डालें',
  message: 'मैसेज',
  page: {
    bio: 'बायो',
    bioHint: '120 अक्षरों तक। इसे Tapri पर कोई भी देख सकता है।',
    call: 'कॉल',
    menu: 'विकल्प',
    sharedGroups: 'आप दोनों के ग्रुप',
    code: 'आपका QR कोड',
    codeHint: 'दोस्त इस पर कैमरा रखकर आपको जोड़ सकते हैं।',
  },
};
