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
  birthDateHint: 'यह सिर्फ़ आपको दिखती है।',
  save: 'सेव करें',
  startOver: 'दूसरा नंबर या ईमेल डालें',
  message: 'मैसेज',
};
