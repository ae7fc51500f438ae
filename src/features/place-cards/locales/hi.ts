import type { placeCardsEn } from './en';

export const placeCardsHi: typeof placeCardsEn = {
  sent: 'जगह भेजी',
  start: 'जगह या मेरी लोकेशन',
  new: 'जगह भेजें',
  preview: 'उन्हें यह मिलेगा',
  note: 'सिर्फ़ यह नाम और लोकेशन जाएगी, एक बार। Tapri आपको ट्रैक नहीं करता।',
  change: 'दूसरी जगह चुनें',
  send: 'यह जगह भेजें',
  map: 'मैप में खोलें',
  rides: 'राइड की तुलना करें',
};
