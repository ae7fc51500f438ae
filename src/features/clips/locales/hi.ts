import type { clipsEn } from './en';

export const clipsHi: typeof clipsEn = {
  title: 'क्लिप्स',
  empty: 'अभी कोई क्लिप नहीं',
  emptyHint: 'दोस्तों के लिए 60 सेकंड तक का वीडियो बनाएँ।',
  record: 'क्लिप रिकॉर्ड करें',
  browse: 'वीडियो चुनें',
  mute: 'म्यूट करें',
  unmute: 'अनम्यूट करें',
  share: 'शेयर',
};
